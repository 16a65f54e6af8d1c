/** Shifts under a heading for each day. Only the rows in view are mounted. */

import {
  dateLabel,
  deviceZone,
  groupByDay,
  localDate,
  nearDay,
  restLabel,
  shortRests,
  standingOf,
} from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import { SectionLabel } from "@wardwave/ui";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { PageList, type PageListProps } from "../../components/page-list";
import { useNow } from "../../lib/use-now";
import { ShiftRow, type ShiftRowProps } from "./shift-row";
import { useSeenLists } from "./use-seen-lists";
import { useCommitments } from "./use-shifts";

/** A date, or a shift on it. */
type Entry = string | OfferedShift;

export interface ShiftsByDayProps extends Pick<PageListProps<Entry>, "query" | "empty"> {
  shifts: readonly OfferedShift[];
  latestFirst?: boolean;
  /** Scrolls with the rows, above them. */
  intro?: ReactElement | null;
  rowProps?: (shift: OfferedShift) => Partial<ShiftRowProps>;
}

function dayHeading(date: string, today: string): string {
  const year = date.slice(0, 4);
  const day = today.startsWith(year) ? dateLabel(date) : `${dateLabel(date)} ${year}`;
  return [nearDay(date, today), day].filter(Boolean).join(" · ");
}

function keyOf(entry: Entry): string {
  // One shift can be among past requests several times.
  return typeof entry === "string" ? entry : (entry.my_request?.id ?? entry.id);
}

function kindOf(entry: Entry): string {
  return typeof entry;
}

export function ShiftsByDay({
  shifts,
  latestFirst,
  intro,
  rowProps,
  ...list
}: ShiftsByDayProps): ReactNode {
  const now = useNow();
  const today = localDate(now, deviceZone());
  const commitments = useCommitments();
  const noteSeen = useSeenLists();
  const entries = useMemo(() => {
    const days = groupByDay(shifts);
    if (latestFirst) days.reverse();
    return days.flatMap((day): Entry[] => [day.date, ...day.shifts]);
  }, [shifts, latestFirst]);

  function draw({ item }: { item: Entry }): ReactElement {
    if (typeof item === "string") return <SectionLabel label={dayHeading(item, today)} />;
    const [rest] = shortRests(item, commitments ?? []);
    return (
      <ShiftRow
        shift={item}
        standing={standingOf(item, now)}
        shortRest={rest && restLabel(rest)}
        {...rowProps?.(item)}
      />
    );
  }

  return (
    <PageList
      {...list}
      data={entries}
      renderItem={draw}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={intro}
      onViewableItemsChanged={({ viewableItems }) =>
        noteSeen(viewableItems.flatMap(({ item }) => (typeof item === "object" ? item : [])))
      }
    />
  );
}
