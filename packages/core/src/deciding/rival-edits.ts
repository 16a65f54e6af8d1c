/** Two administrators editing one record: what each of them changed. */

import type { InstantBooking, ShiftFields, ShiftList } from "@wardwave/schemas";
import { momentLabel, spanLabel } from "../time-labels";

/** Only what the editor touched, so that saving never puts back what someone else changed. */
export function touchedFields<Fields extends object>(
  opened: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const touched = Object.entries(edited).filter(
    ([field, value]) => (value ?? null) !== (opened[field as keyof Fields] ?? null),
  );
  return Object.fromEntries(
    touched.map(([field, value]) => [field, value ?? null]),
  ) as Partial<Fields>;
}

/** A record's values as people read them, by label. */
export type Readout = Record<string, string>;

export interface RivalEdit {
  label: string;
  theirs: string;
  /** Null where this editor left the value alone, so theirs is kept. */
  yours: string | null;
}

export function rivalEdits(opened: Readout, yours: Readout, theirs: Readout): RivalEdit[] {
  return Object.entries(theirs)
    .filter(([label, value]) => value !== opened[label])
    .map(([label, value]) => ({
      label,
      theirs: value,
      yours: yours[label] === opened[label] ? null : (yours[label] ?? null),
    }));
}

export function shiftReadout(shift: ShiftFields, skillName: string, zone: string): Readout {
  return {
    Times: spanLabel(shift, zone),
    Ward: shift.ward,
    Skill: skillName,
    Slots: String(shift.slots),
    Rate: shift.rate_note ?? "None",
    Notes: shift.notes ?? "None",
  };
}

export type ListHeading = Pick<ShiftList, "title" | "deadline" | "instant_booking">;

const BOOKS_INSTANTLY: Record<InstantBooking, string> = {
  off: "Off",
  preferred: "Preferred groups",
  everyone: "Everyone",
};

export function listReadout(list: ListHeading, zone: string): Readout {
  return {
    Title: list.title,
    Deadline: momentLabel(list.deadline, zone),
    "Instant booking": BOOKS_INSTANTLY[list.instant_booking],
  };
}
