/** Lengths of time, and how they are written. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO text with an offset, a Date, or milliseconds since 1970. */
export type Moment = string | number | Date;

export interface Span {
  starts_at: string;
  ends_at: string;
}

export function millis(moment: Moment): number {
  return new Date(moment).getTime();
}

export function iso(moment: Moment): string {
  return new Date(moment).toISOString();
}

/** Elapsed time, so a night on which the clocks change is an hour longer or shorter. */
export function lengthOf(span: Span): number {
  return millis(span.ends_at) - millis(span.starts_at);
}

/** "12 h", "7 h 30 min" or "45 min". */
export function durationLabel(length: number): string {
  const total = Math.round(length / MINUTE);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** A wait, as roughly as people say it: "24 min", "1 h 20 min", "3 h" or "2 days". */
export function countdownLabel(wait: number): string {
  if (wait < 2 * HOUR) return durationLabel(Math.max(wait, MINUTE));
  return wait < 2 * DAY ? `${Math.floor(wait / HOUR)} h` : `${Math.floor(wait / DAY)} days`;
}
