/** Urgent cover as it is being filled in. What is left out takes the server's default. */

import { isFlagged, timesMoved, toLocalSpan, type UrgentTime, urgentTimes } from "@wardwave/core";
import type {
  Hospital,
  InstantBooking,
  PlanOutline,
  ShiftFields,
  UrgentOptions,
} from "@wardwave/schemas";
import { newId } from "../../lib/new-id";

export type RecentShift = UrgentOptions["recent"][number];

export interface UrgentDraft {
  /** Stays the same across retries, so that a lost reply cannot publish it twice. */
  id: string;
  hospital: Hospital;
  shift: ShiftFields;
  /** Worked out once, so that a choice never changes its meaning while the sheet is open. */
  times: UrgentTime[];
  plan?: PlanOutline;
  title?: string;
  /** Null while it is half typed. */
  deadline?: string | null;
  instant_booking?: InstantBooking;
}

export function urgentDraftOf(hospital: Hospital, shift: ShiftFields): UrgentDraft {
  return { id: newId(), hospital, shift, times: urgentTimes(shift, hospital.timezone, Date.now()) };
}

/** One slot, at the likeliest of its times. */
export function urgentDraftLike(hospital: Hospital, recent: RecentShift): UrgentDraft {
  const { ward, skill, starts_at, ends_at, rate_note, notes } = recent;
  const shift = { ward, skill_id: skill.id, starts_at, ends_at, rate_note, notes, slots: 1 };
  const draft = urgentDraftOf(hospital, shift);
  return { ...draft, shift: { ...shift, ...draft.times[0]?.span } };
}

export function withUrgentShift(draft: UrgentDraft, shift: ShiftFields): UrgentDraft {
  const retimed =
    shift.starts_at !== draft.shift.starts_at || shift.ends_at !== draft.shift.ends_at;
  return {
    ...draft,
    shift,
    times: retimed ? urgentDraftOf(draft.hospital, shift).times : draft.times,
  };
}

/** It keeps its clock times, and takes that hospital's own plan. */
export function withUrgentHospital(draft: UrgentDraft, hospital: Hospital): UrgentDraft {
  const moved = timesMoved(toLocalSpan(draft.shift, draft.hospital.timezone), 0, hospital.timezone);
  const shift = isFlagged(moved) ? draft.shift : { ...draft.shift, ...moved };
  return { ...draft, ...urgentDraftOf(hospital, shift), plan: undefined };
}
