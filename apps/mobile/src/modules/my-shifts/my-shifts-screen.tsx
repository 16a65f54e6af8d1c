/** A professional's own shifts: requested, confirmed and past. */

import { millis } from "@wardwave/core";
import { type Commitment, type OfferedShift, SEGMENTS, type Segment } from "@wardwave/schemas";
import { EmptyState, type EmptyStateProps, Segmented } from "@wardwave/ui";
import { type ReactNode, useMemo } from "react";
import { Page } from "../../components/page";
import { useNow } from "../../lib/use-now";
import type { TabProps } from "../../navigation/routes";
import { ShiftsByDay } from "../offered-shifts/shifts-by-day";
import { useSeeOpenShifts } from "../offered-shifts/use-see-open-shifts";
import { useCommitments, useOwnRequests } from "../offered-shifts/use-shifts";

const OPTIONS = [
  { value: "requested", label: "Requested" },
  { value: "confirmed", label: "Confirmed" },
  { value: "past", label: "Past" },
] as const;

const EMPTY: Record<Segment, EmptyStateProps> = {
  requested: {
    icon: "timer-sand",
    title: "No requests are waiting",
    message: "A shift that you request stays here until the hospital decides.",
  },
  confirmed: {
    icon: "calendar-check-outline",
    title: "No confirmed shifts ahead",
    message: "Once a hospital confirms you, the shift is here, ready for your calendar.",
  },
  past: {
    icon: "history",
    title: "Nothing here yet",
    message: "Shifts that you have worked and requests that have ended are kept here.",
  },
};

/** "3 confirmed · 1 requested" */
function summary(commitments: readonly Commitment[], now: number): string {
  const ahead = commitments.filter(({ ends_at }) => millis(ends_at) > now);
  const confirmed = ahead.filter(({ status }) => status === "confirmed").length;
  return `${confirmed} confirmed · ${ahead.length - confirmed} requested`;
}

export function MyShiftsScreen({ route, navigation }: TabProps<"MyShifts">): ReactNode {
  const segment = SEGMENTS.find((each) => each === route.params?.segment) ?? "requested";
  const query = useOwnRequests(segment);
  const commitments = useCommitments();
  const now = useNow();
  const seeOpenShifts = useSeeOpenShifts();

  const { shifts, superseded } = useMemo(
    () => ({
      shifts: query.items.map(
        ({ shift, ...request }): OfferedShift => ({ ...shift, my_request: request }),
      ),
      // Only their latest request for a shift says whether it belongs in their calendar.
      superseded: new Set<string | undefined>(
        query.items.filter(({ id, shift }) => id !== shift.my_request?.id).map(({ id }) => id),
      ),
    }),
    [query.items],
  );

  return (
    <Page
      live
      title="My shifts"
      overline={commitments && summary(commitments, now)}
      query={query}
      scroll={false}
      header={
        <Segmented
          label="Shifts to show"
          options={OPTIONS}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
        />
      }
    >
      <ShiftsByDay
        key={segment}
        query={query}
        shifts={shifts}
        latestFirst={segment === "past"}
        rowProps={({ my_request }) => ({
          asRequest: true,
          withCalendar: !superseded.has(my_request?.id),
        })}
        empty={<EmptyState {...EMPTY[segment]} action={seeOpenShifts} />}
      />
    </Page>
  );
}
