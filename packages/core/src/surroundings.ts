/** How a shift sits among a professional's other work: clashes, rest and the week's hours. */

import type { Commitment } from "@wardwave/schemas";
import { durationLabel, lengthOf, millis, type Span } from "./durations";
import { addDays, localDate, weekdayOf } from "./hospital-time";
import { MINIMUM_REST } from "./urgency";

export interface ShortRest {
  side: "before" | "after";
  length: number;
}

/** Back to back is no overlap. */
export function overlaps(one: Span, other: Span): boolean {
  return (
    millis(one.starts_at) < millis(other.ends_at) && millis(other.starts_at) < millis(one.ends_at)
  );
}

function confirmedOf(commitments: readonly Commitment[]): Commitment[] {
  return commitments.filter(({ status }) => status === "confirmed");
}

/** The sides on which the nearest confirmed shift leaves too little rest. */
export function shortRests(shift: Span, others: readonly Commitment[]): ShortRest[] {
  const nearest = (gapTo: (other: Span) => number): number =>
    Math.min(
      ...confirmedOf(others)
        .map(gapTo)
        .filter((gap) => gap >= 0),
    );
  const rests: ShortRest[] = [
    { side: "before", length: nearest((other) => millis(shift.starts_at) - millis(other.ends_at)) },
    { side: "after", length: nearest((other) => millis(other.starts_at) - millis(shift.ends_at)) },
  ];
  return rests.filter(({ length }) => length < MINIMUM_REST);
}

/** "6 h rest after", or "No rest before". */
export function restLabel({ side, length }: ShortRest): string {
  return `${length === 0 ? "No" : durationLabel(length)} rest ${side}`;
}

/** Weeks run from Monday on the hospital's clock, and a shift counts in the week that it starts. */
export function confirmedInWeekOf(
  shift: Span,
  others: readonly Commitment[],
  zone: string,
): number {
  const mondayOf = (span: Span): string => {
    const date = localDate(span.starts_at, zone);
    return addDays(date, -weekdayOf(date));
  };
  const monday = mondayOf(shift);
  return confirmedOf(others)
    .filter((other) => mondayOf(other) === monday)
    .reduce((total, other) => total + lengthOf(other), 0);
}
