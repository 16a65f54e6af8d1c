/** What counts as urgent, and the defaults of urgent cover. */

import { LIMITS } from "@wardwave/schemas";
import { DAY, HOUR, iso, MINUTE, type Moment, millis, type Span } from "./durations";

/** A shift that starts within this long stands out. */
export const URGENT_WITHIN = DAY;

/** Less rest than this between two shifts is a warning, and never a refusal. */
export const MINIMUM_REST = 11 * HOUR;

const TIME_TO_ANSWER = 30 * MINUTE;
const ROUND_TO = 5 * MINUTE;

/** What can still be covered of a shift that has started, or null when too little is left. */
export function restOfShift(shift: Span, now: Moment): Span | null {
  const soonest = Math.ceil((millis(now) + TIME_TO_ANSWER) / ROUND_TO) * ROUND_TO;
  const start = Math.max(soonest, millis(shift.starts_at));
  return start < millis(shift.ends_at) ? { starts_at: iso(start), ends_at: shift.ends_at } : null;
}

export function urgentTitle(ward: string): string {
  const title = `Urgent cover: ${ward}`;
  return title.length <= LIMITS.title ? title : "Urgent cover";
}
