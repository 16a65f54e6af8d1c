/** When urgent cover that is like an earlier shift could run. No choice starts in the past. */

import { HOUR, iso, lengthOf, MINUTE, type Moment, millis, type Span } from "./durations";
import { daysBetween, localDate } from "./hospital-time";
import { moveLocalSpan, readLocalSpan, toLocalSpan } from "./shift-times";
import { restOfShift } from "./urgency";

const QUARTER_HOUR = 15 * MINUTE;

export interface UrgentTime {
  label: "Rest of shift" | "Today" | "Tomorrow" | "In 1 h";
  span: Span;
}

/** Starts at the quarter hour nearest to an hour from now. */
export function spanInAnHour(length: number, now: Moment): Span {
  const start = Math.round((millis(now) + HOUR) / QUARTER_HOUR) * QUARTER_HOUR;
  return { starts_at: iso(start), ends_at: iso(start + length) };
}

/** The likeliest comes first. A day on which the clocks skip or repeat its times is left out. */
export function urgentTimes(like: Span, zone: string, now: Moment): UrgentTime[] {
  const local = toLocalSpan(like, zone);
  const toToday = daysBetween(local.date, localDate(now, zone));
  const [yesterday, today, tomorrow] = [-1, 0, 1].map((days) => {
    const reading = readLocalSpan(moveLocalSpan(local, toToday + days), zone);
    return reading.ok ? reading.value : null;
  });
  const hasStarted = (span: Span): boolean => millis(span.starts_at) <= millis(now);

  const times: UrgentTime[] = [];
  if (today && !hasStarted(today)) times.push({ label: "Today", span: today });
  if (tomorrow) times.push({ label: "Tomorrow", span: tomorrow });
  times.push({ label: "In 1 h", span: spanInAnHour(lengthOf(like), now) });

  const underWay = today && hasStarted(today) ? today : yesterday;
  const rest = underWay && restOfShift(underWay, now);
  if (!rest) return times;
  const restTime: UrgentTime = { label: "Rest of shift", span: rest };
  return lengthOf(rest) >= lengthOf(like) / 2 ? [restTime, ...times] : [...times, restTime];
}
