/** Less typing: copies of a shift, and a new list made from an earlier one. All keep clock times. */

import type { Hospital, Posting } from "@wardwave/schemas";
import { HOUR, type Moment, millis } from "../durations";
import {
  addDays,
  daysBetween,
  isRealDate,
  localDate,
  localTime,
  weekdayOf,
} from "../hospital-time";
import { reusableOutline, WIDE_OUTLINE } from "../plans";
import { readLocalMoment, toLocalSpan } from "../shift-times";
import { blankDraft, type Draft } from "./draft";
import type { IdSource, PlacedShift } from "./draft-edits";
import {
  clockTimesOf,
  draftShiftOf,
  inStartOrder,
  isFlagged,
  timesMoved,
  workKey,
} from "./draft-shift";

export const DAYS_IN_WEEK = 7;
const LONGEST_REPEAT_DAYS = 366;
const USUAL_DEADLINE = "18:00";

/** Why a repeat cannot run between these dates, or null when it can. */
export function repeatProblem(from: string, until: string): string | null {
  if (!isRealDate(until)) return "Choose the last day";
  const days = daysBetween(from, until);
  if (days < 0) return "Choose a day after the shift";
  return days > LONGEST_REPEAT_DAYS ? "A shift repeats for at most a year" : null;
}

/** The dates on these weekdays (0 is Monday), with both ends included. */
export function repeatDates(from: string, until: string, weekdays: readonly number[]): string[] {
  if (repeatProblem(from, until)) return [];
  return Array.from({ length: daysBetween(from, until) + 1 }, (_, day) =>
    addDays(from, day),
  ).filter((date) => weekdays.includes(weekdayOf(date)));
}

/** One copy for each date at each hospital, except where the draft already has that work. */
export function copiesOf(
  draft: Draft,
  source: PlacedShift,
  to: { dates: string[]; hospitals: Hospital[] },
  newId: IdSource,
): PlacedShift[] {
  const local = clockTimesOf(source.shift, source.hospital.timezone);
  return to.hospitals.flatMap((hospital) => {
    const section = draft.sections.find((each) => each.hospital.id === hospital.id);
    const present = new Set(section?.shifts.map(workKey));
    return to.dates
      .map((date) => timesMoved(local, daysBetween(local.date, date), hospital.timezone))
      .filter((_, index) => hospital.id !== source.hospital.id || to.dates[index] !== local.date)
      .map((times) => ({ hospital, shift: { ...source.shift, id: newId(), times } }))
      .filter(({ shift }) => !present.has(workKey(shift)));
  });
}

/** The fewest whole weeks, and at least one, that take a moment past today. */
export function weeksToPassToday(moment: Moment, zone: string, now: Moment): number {
  const behind = daysBetween(localDate(moment, zone), localDate(now, zone));
  return Math.max(1, Math.floor(behind / DAYS_IN_WEEK) + 1);
}

function instantOrNull(date: string, time: string, zone: string): string | null {
  const reading = readLocalMoment(date, time, zone);
  return reading.ok ? reading.value : null;
}

/** Shifts that were cancelled one by one are left behind; a list cancelled whole is copied whole. */
export function draftFromEarlier(
  id: string,
  { lists }: Posting,
  weeks: number,
  newId: IdSource,
): Draft {
  const [first] = lists;
  if (!first) return blankDraft(id);
  const days = weeks * DAYS_IN_WEEK;
  const sections = lists.map(({ hospital, plan, published_at, shifts, status }) => ({
    id: newId(),
    hospital,
    plan: plan && published_at ? reusableOutline(plan, published_at) : (plan ?? WIDE_OUTLINE),
    shifts: inStartOrder(
      shifts
        .filter((shift) => shift.status !== "cancelled" || status === "cancelled")
        .map((shift) => ({
          ...draftShiftOf(newId(), shift),
          times: timesMoved(toLocalSpan(shift, hospital.timezone), days, hospital.timezone),
        })),
    ),
  }));
  const zone = first.hospital.timezone;
  const closingDay = addDays(localDate(first.deadline, zone), days);
  const deadline = instantOrNull(closingDay, localTime(first.deadline, zone), zone);
  return { id, title: first.title, deadline, instant_booking: first.instant_booking, sections };
}

/** The evening before the first shift, or its start where that evening leaves too little time. */
export function suggestedDeadline({ sections }: Draft, now: Moment): string | null {
  const zone = sections[0]?.hospital.timezone;
  const [start] = sections
    .flatMap(({ shifts }) => shifts)
    .flatMap(({ times }) => (isFlagged(times) ? [] : times.starts_at))
    .filter((startsAt) => millis(startsAt) > millis(now))
    .sort();
  if (!zone || !start) return null;
  const evening = instantOrNull(addDays(localDate(start, zone), -1), USUAL_DEADLINE, zone);
  return evening && millis(evening) > millis(now) + 12 * HOUR ? evening : start;
}

/** After an edit to the shifts: a deadline that nobody has chosen follows the first of them. */
export function withDeadlineFollowing(before: Draft, after: Draft, now: Moment): Draft {
  if (before.deadline && before.deadline !== suggestedDeadline(before, now)) return after;
  return { ...after, deadline: suggestedDeadline(after, now) ?? after.deadline };
}

/** A deadline that was moved on with its list may still have passed. */
export function withUsableDeadline(draft: Draft, now: Moment): Draft {
  const ahead = draft.deadline && millis(draft.deadline) > millis(now);
  return ahead ? draft : { ...draft, deadline: suggestedDeadline(draft, now) };
}
