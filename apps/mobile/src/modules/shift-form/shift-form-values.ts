/** What the shift form holds while it is typed, and how that becomes the API's fields. */

import { type LocalSpan, readLocalSpan, toLocalSpan } from "@wardwave/core";
import { type ShiftFields, shiftFields } from "@wardwave/schemas";
import { z } from "zod";

export interface ShiftFormValues {
  times: LocalSpan;
  ward: string;
  skill_id: string;
  slots: number;
  rate_note?: string | null;
  notes?: string | null;
}

/** `local` stands in for times that are not yet instants, such as those of a flagged copy. */
export type ShiftFormStart = Partial<ShiftFields> & { local?: LocalSpan };

const NO_TIMES: LocalSpan = { date: "", start: "", end: "" };

export function shiftFormSchema(zone: string): z.ZodType<ShiftFields, ShiftFormValues> {
  const times = z.custom<LocalSpan>().transform((local, context) => {
    const reading = readLocalSpan(local, zone);
    if (reading.ok) return reading.value;
    context.addIssue(reading.problem.message);
    return z.NEVER;
  });
  return shiftFields
    .omit({ starts_at: true, ends_at: true })
    .extend({ times })
    .transform(({ times: span, ...rest }) => ({ ...rest, ...span }));
}

export function shiftFormValues(start: ShiftFormStart, zone: string): ShiftFormValues {
  const { starts_at, ends_at, local = NO_TIMES } = start;
  return {
    times: starts_at && ends_at ? toLocalSpan({ starts_at, ends_at }, zone) : local,
    ward: start.ward ?? "",
    skill_id: start.skill_id ?? "",
    slots: start.slots ?? 1,
    rate_note: start.rate_note ?? "",
    notes: start.notes ?? "",
  };
}

/** Where the server's message about each of its fields is shown. */
export const FORM_FIELD_OF: Record<keyof ShiftFields, keyof ShiftFormValues> = {
  starts_at: "times",
  ends_at: "times",
  ward: "ward",
  skill_id: "skill_id",
  slots: "slots",
  rate_note: "rate_note",
  notes: "notes",
};
