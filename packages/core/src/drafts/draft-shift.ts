/** A shift in a draft. A copy can land on a time that the clocks skip or repeat, and is flagged. */

import type { ShiftFields } from "@wardwave/schemas";
import { iso, type Span } from "../durations";
import { type LocalSpan, moveLocalSpan, readLocalSpan, toLocalSpan } from "../shift-times";
import { dateLabel, spanLabel } from "../time-labels";

/** Clock times that name no single instant, kept until somebody settles them. */
export interface FlaggedTimes {
  local: LocalSpan;
  problem: string;
}

export interface DraftShift extends Required<Omit<ShiftFields, keyof Span>> {
  id: string;
  times: Span | FlaggedTimes;
}

export function isFlagged(times: Span | FlaggedTimes): times is FlaggedTimes {
  return "problem" in times;
}

export function draftShiftOf(id: string, fields: ShiftFields): DraftShift {
  return {
    id,
    ward: fields.ward,
    skill_id: fields.skill_id,
    slots: fields.slots,
    rate_note: fields.rate_note ?? null,
    notes: fields.notes ?? null,
    times: { starts_at: iso(fields.starts_at), ends_at: iso(fields.ends_at) },
  };
}

export function clockTimesOf({ times }: DraftShift, zone: string): LocalSpan {
  return isFlagged(times) ? times.local : toLocalSpan(times, zone);
}

/** The same clock times, some days on, at a hospital in the given zone. */
export function timesMoved(from: LocalSpan, days: number, zone: string): Span | FlaggedTimes {
  const local = moveLocalSpan(from, days);
  const reading = readLocalSpan(local, zone);
  return reading.ok ? reading.value : { local, problem: reading.problem.message };
}

/** "Mon 18 Jan · 08:00–13:00" */
export function draftTimesLabel({ times }: DraftShift, zone: string): string {
  if (!isFlagged(times)) return spanLabel(times, zone, " · ");
  return `${dateLabel(times.local.date)} · ${times.local.start}–${times.local.end}`;
}

/** Equal for two shifts that ask for the same work at the same times. It sorts by start. */
export function workKey({ times, ward, skill_id }: DraftShift): string {
  const when = isFlagged(times)
    ? `${times.local.date}T${times.local.start} ${times.local.end}`
    : `${times.starts_at} ${times.ends_at}`;
  return `${when} ${ward} ${skill_id}`;
}

export function inStartOrder(shifts: readonly DraftShift[]): DraftShift[] {
  return shifts
    .map((shift) => ({ shift, key: `${workKey(shift)} ${shift.id}` }))
    .sort((one, other) => (one.key < other.key ? -1 : 1))
    .map(({ shift }) => shift);
}
