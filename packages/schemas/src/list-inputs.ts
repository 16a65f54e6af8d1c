/** What an administrator sends to write and change lists. */

import { z } from "zod";
import { LIMITS } from "./limits";
import { flag, id, instant, line, optionalText, paragraph, version } from "./primitives";
import { INSTANT_BOOKING } from "./states";
import { plan, planOutline } from "./waves";

const HOUR_MS = 3_600_000;

/** Why these cannot be a shift's times, or null when they can. */
export function spanProblem(span: { starts_at: string; ends_at: string }): string | null {
  const length = Date.parse(span.ends_at) - Date.parse(span.starts_at);
  if (length <= 0) return "A shift must end after it starts";
  return length > LIMITS.shiftHours * HOUR_MS
    ? `A shift lasts at most ${LIMITS.shiftHours} hours`
    : null;
}

export const TOO_MANY_SHIFTS = `At most ${LIMITS.shiftsPerPosting.toLocaleString("en")} shifts in one list`;

export const remark = optionalText(paragraph(LIMITS.notes));

export const shiftFields = z.object({
  ward: line(LIMITS.ward).min(1, "Enter the ward"),
  skill_id: id,
  starts_at: instant,
  ends_at: instant,
  slots: z
    .int("Slots must be a whole number")
    .min(1, "At least 1 slot")
    .max(LIMITS.slots, `At most ${LIMITS.slots} slots`),
  rate_note: optionalText(line(LIMITS.rateNote)),
  notes: remark,
});
export type ShiftFields = z.output<typeof shiftFields>;
export const SHIFT_FIELD_NAMES = shiftFields.keyof().options;

// Not strict, so that the rows of an import preview can be posted as they are.
export const newShift = shiftFields.extend({ id: id.optional() }).superRefine((shift, context) => {
  const message = spanProblem(shift);
  if (message) context.addIssue({ code: "custom", path: ["ends_at"], message });
});
export type NewShift = z.output<typeof newShift>;

export const shiftChanges = z.strictObject({ ...shiftFields.shape, version }).partial();
export type ShiftChanges = z.output<typeof shiftChanges>;

export const listTitle = line(LIMITS.title).min(1, "Give the list a title");
const instantBooking = z.enum(INSTANT_BOOKING, "Choose off, preferred or everyone");
const newShifts = z.array(newShift).max(LIMITS.shiftsPerPosting, TOO_MANY_SHIFTS).default([]);

const heading = z.strictObject({
  title: listTitle,
  deadline: instant,
  instant_booking: instantBooking.optional(),
});

export const newList = heading.extend({ id: id.optional(), hospital_id: id, shifts: newShifts });
export type NewList = z.output<typeof newList>;

function perHospital<Item extends z.ZodType>(item: Item) {
  return z
    .array(item)
    .min(1, "Add at least one hospital")
    .max(LIMITS.hospitalsPerPosting, `At most ${LIMITS.hospitalsPerPosting} hospitals in one list`);
}

const sections = perHospital(
  z.strictObject({
    id: id.optional(),
    hospital_id: id,
    shifts: newShifts,
    plan: planOutline.nullish(),
  }),
)
  .refine(
    (lists) => lists.flatMap((list) => list.shifts).length <= LIMITS.shiftsPerPosting,
    TOO_MANY_SHIFTS,
  )
  .refine(
    (lists) => new Set(lists.map((list) => list.hospital_id)).size === lists.length,
    "Each hospital can appear only once",
  );

export const newPosting = heading.extend({ id: id.optional(), lists: sections });
export type NewPosting = z.output<typeof newPosting>;

const versions = z
  .record(id, version)
  .optional()
  .describe("The version of each list as last seen, by list id.");

export const draftPosting = heading.extend({ lists: sections, versions });
export type DraftPosting = z.output<typeof draftPosting>;

const headingChanges = heading.extend({ wider_wave_at: instant.nullable() }).partial();

export const listChanges = headingChanges.extend({ version: version.optional() });
export type ListChanges = z.output<typeof listChanges>;

export const postingChanges = headingChanges.extend({ versions });
export type PostingChanges = z.output<typeof postingChanges>;

export const postingPlan = z.strictObject({
  lists: perHospital(plan.safeExtend({ id })).refine(
    (lists) => new Set(lists.map((list) => list.id)).size === lists.length,
    "Each list can appear only once",
  ),
});
export type PostingPlan = z.output<typeof postingPlan>;

export const cancellation = z.strictObject({
  reason: remark,
  remaining: flag.optional().describe("Cancel only the shifts that have not started."),
});
export type Cancellation = z.output<typeof cancellation>;

export const release = z.strictObject({
  reason: remark,
  replace: flag.optional().describe("Offer the slot to every invitee who could take it."),
  wide: flag.optional().describe("Open the list to the wider pool too."),
});
export type Release = z.output<typeof release>;

export const urgentCover = heading.partial().extend({
  id: id.optional(),
  hospital_id: id,
  shift: newShift,
  plan: planOutline.optional().describe("By default, the hospital's last urgent plan."),
});
export type UrgentCover = z.output<typeof urgentCover>;

function action<Name extends string, Body extends z.ZodType>(name: Name, body: Body) {
  return z.strictObject({ action: z.literal(name), id, body });
}

/** A call to try without saving: its endpoint's name, the id in its path, and its body. */
export const rehearsal = z.discriminatedUnion("action", [
  action("addShift", newShift),
  action("editShift", shiftChanges),
  action("offerShift", z.strictObject({})),
  action("cancelShift", z.strictObject({})),
  action("editList", listChanges),
  action("cancelList", cancellation),
  action("editPosting", postingChanges),
  action("cancelPosting", cancellation),
  action("releaseRequest", release),
]);
export type Rehearsal = z.output<typeof rehearsal>;
