/** Which cached shifts Open shifts shows, and how they fall into days. */

import type { OfferedShift, OpenShiftsQuery } from "@wardwave/schemas";
import { type Moment, millis } from "./durations";
import { addDays, localDate, weekdayOf } from "./hospital-time";
import { isInviting } from "./shift-standing";

export type FeedFilters = Omit<OpenShiftsQuery, "limit" | "cursor">;

export interface FeedDay {
  date: string;
  shifts: OfferedShift[];
}

export interface NamedDates {
  label: string;
  from: string;
  to: string;
}

// Reading a clock through Intl is slow, and a live change leaves every other record as it was.
const startDates = new WeakMap<OfferedShift, string>();

function startDate(shift: OfferedShift): string {
  const date = startDates.get(shift) ?? localDate(shift.starts_at, shift.hospital.timezone);
  startDates.set(shift, date);
  return date;
}

/** False once a shift that was read as open has filled, closed, been cancelled or started. */
export function isStillOpen(shift: OfferedShift, now: Moment): boolean {
  return (
    shift.status === "open" &&
    isInviting(shift.list.status) &&
    millis(shift.starts_at) > millis(now)
  );
}

/** Filters what is on the device, until the server answers or while it cannot. */
export function matchesFilters(shift: OfferedShift, filters: FeedFilters): boolean {
  const { hospital, skill, posting, from, to } = filters;
  return (
    (!hospital || shift.hospital.id === hospital) &&
    (!skill || shift.skill_id === skill) &&
    (!posting || shift.list.posting_id === posting) &&
    (!from || startDate(shift) >= from) &&
    (!to || startDate(shift) <= to)
  );
}

/** Each shift falls on its own hospital's date, so two timezones never repeat a day. */
export function groupByDay(shifts: readonly OfferedShift[]): FeedDay[] {
  const days = new Map<string, FeedDay>();
  for (const shift of shifts) {
    const date = startDate(shift);
    const day = days.get(date) ?? { date, shifts: [] };
    day.shifts.push(shift);
    days.set(date, day);
  }
  return [...days.values()].sort((one, other) => (one.date < other.date ? -1 : 1));
}

export function namedDates(today: string): NamedDates[] {
  const tomorrow = addDays(today, 1);
  const sunday = addDays(today, 6 - weekdayOf(today));
  return [
    { label: "Today", from: today, to: today },
    { label: "Tomorrow", from: tomorrow, to: tomorrow },
    { label: "This weekend", from: addDays(sunday, -1), to: sunday },
    { label: "Next 7 days", from: today, to: addDays(today, 6) },
    { label: "Next 30 days", from: today, to: addDays(today, 29) },
  ];
}
