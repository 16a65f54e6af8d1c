/** An invitation: one posting's shifts, several of which can be requested at once. */

import { isStillOpen, listed, standingOf } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import { Column, EmptyState, LoadingState, Notice, Text } from "@wardwave/ui";
import { type ReactNode, useMemo } from "react";
import { Page } from "../../components/page";
import { useNow } from "../../lib/use-now";
import type { ScreenProps } from "../../navigation/routes";
import { OpenInApp } from "../../platform/open-in-app";
import { closingLabel } from "../offered-shifts/closing-label";
import { ShiftsByDay } from "../offered-shifts/shifts-by-day";
import { PASSED, usePass } from "../offered-shifts/use-pass";
import { useSeeOpenShifts } from "../offered-shifts/use-see-open-shifts";
import { useFeed } from "../offered-shifts/use-shifts";
import { PostingActions } from "./posting-actions";
import { RequestResults } from "./request-results";
import { usePickedShifts } from "./use-picked-shifts";

/** One line, unless the hospitals' deadlines read differently. Then each says whose it is. */
function closingLines(shifts: readonly OfferedShift[], now: number): string[] {
  const hospitals = new Map<string, string[]>();
  for (const { list, hospital } of new Map(shifts.map((each) => [each.list_id, each])).values()) {
    const line = closingLabel(list.deadline, hospital.timezone, now);
    hospitals.set(line, [...(hospitals.get(line) ?? []), hospital.name]);
  }
  return [...hospitals].map(([line, names]) =>
    hospitals.size > 1 ? `${line} at ${listed(names)}` : line,
  );
}

export function PostingShiftsScreen({ route }: ScreenProps<"Posting">): ReactNode {
  const { postingId } = route.params;
  const seeOpenShifts = useSeeOpenShifts();
  const now = useNow();
  const { query, shifts } = useFeed({ posting: postingId });
  const picking = usePickedShifts();
  const { picked, pick } = picking;

  // A ticked shift that fills stays in its place and says so.
  const shown = useMemo(
    () => shifts.filter((shift) => isStillOpen(shift, now) || picked.has(shift.id)),
    [shifts, now, picked],
  );
  const requestable = shown.filter((shift) => standingOf(shift, now) === "open");
  const pass = usePass(requestable);

  return (
    <Page
      back
      live
      overline="Invitation"
      title={shifts[0]?.list.title ?? "Shifts for you"}
      query={query}
      scroll={false}
      footer={
        requestable.length + picked.size > 0 && (
          <PostingActions requestable={requestable} picking={picking} pass={pass} />
        )
      }
    >
      <ShiftsByDay
        query={query}
        shifts={shown}
        rowProps={({ id }) => ({ picked: picked.has(id), onPick: pick })}
        intro={
          <Column>
            <OpenInApp target={{ posting_id: postingId }} />
            {closingLines(shown, now).map((line) => (
              <Text key={line} color="muted">
                {line}
              </Text>
            ))}
            {pass.hasPassed && <Notice {...PASSED} />}
          </Column>
        }
        empty={
          query.isFetching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="calendar-check-outline"
              title="Nothing on this list is open to you now"
              message="Its shifts may have been filled, cancelled or closed. Any that you requested are in My shifts."
              action={seeOpenShifts}
            />
          )
        }
      />
      <RequestResults results={picking.results} onClose={picking.closeResults} />
    </Page>
  );
}
