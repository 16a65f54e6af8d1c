/** How dates and times are written, on screens and in messages alike. */

import { durationLabel, MINUTE, type Moment, type Span } from "./durations";
import { daysBetween, formatDate, localDate, localTime, offsetMinutes } from "./hospital-time";

/** "Thu 7 Jan" for a calendar date. */
export function dateLabel(date: string): string {
  return formatDate(date, "ddd D MMM");
}

/** "Thu 7 Jan" for an instant. */
export function dayLabel(moment: Moment, zone: string): string {
  return dateLabel(localDate(moment, zone));
}

/** "Sun 10 Jan, 18:00" */
export function momentLabel(moment: Moment, zone: string): string {
  return `${dayLabel(moment, zone)}, ${localTime(moment, zone)}`;
}

const NEAR_DAYS: Record<string, string> = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

/** "yesterday", "today" or "tomorrow", and null for any other date. */
export function nearDay(date: string, today: string): string | null {
  return NEAR_DAYS[daysBetween(today, date)] ?? null;
}

/** "today at 17:00", or "Sun 10 Jan, 18:00" when it is further off. */
export function relativeMomentLabel(moment: Moment, zone: string, now: Moment): string {
  const day = nearDay(localDate(moment, zone), localDate(now, zone));
  return day ? `${day} at ${localTime(moment, zone)}` : momentLabel(moment, zone);
}

/** How many midnights a shift reaches. */
export function nightsOf(span: Span, zone: string): number {
  return daysBetween(localDate(span.starts_at, zone), localDate(span.ends_at, zone));
}

/** "08:00–13:00", or "20:00–08:00 +1" when it ends on a later day. */
export function hoursLabel(span: Span, zone: string): string {
  const nights = nightsOf(span, zone);
  const hours = `${localTime(span.starts_at, zone)}–${localTime(span.ends_at, zone)}`;
  return nights > 0 ? `${hours} +${nights}` : hours;
}

/** "Mon 11 Jan, 08:00–13:00" */
export function spanLabel(span: Span, zone: string, separator = ", "): string {
  return `${dayLabel(span.starts_at, zone)}${separator}${hoursLabel(span, zone)}`;
}

/** "Chicago time" */
export function zoneLabel(zone: string): string {
  return `${zone.slice(zone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}

/** The zone's name where its clock differs from this device's at that moment, or else null. */
export function foreignZoneLabel(moment: Moment, zone: string): string | null {
  const deviceOffset = -new Date(moment).getTimezoneOffset();
  return offsetMinutes(moment, zone) === deviceOffset ? null : zoneLabel(zone);
}

export function clockChangeNote(span: Span, zone: string): string | null {
  const jump = offsetMinutes(span.ends_at, zone) - offsetMinutes(span.starts_at, zone);
  if (jump === 0) return null;
  const direction = jump > 0 ? "forward" : "back";
  return `The clocks go ${direction} ${durationLabel(Math.abs(jump) * MINUTE)} during this shift.`;
}
