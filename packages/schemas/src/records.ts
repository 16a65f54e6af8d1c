/** Lists, shifts and requests as they are stored. Each role's view adds to these. */

import { z } from "zod";
import { count, flag, id, instant, version } from "./primitives";
import {
  CONFIRM_REFUSALS,
  INSTANT_BOOKING,
  LIST_STATUSES,
  REQUEST_CAUSES,
  REQUEST_STATUSES,
  SHIFT_STATUSES,
} from "./states";

export const shiftList = z.object({
  id,
  posting_id: id,
  hospital_id: id,
  title: z.string(),
  deadline: instant,
  status: z.enum(LIST_STATUSES),
  wider_wave_at: instant.nullable(),
  instant_booking: z.enum(INSTANT_BOOKING),
  created_by: id,
  published_at: instant.nullable(),
  version,
  seq: count.describe("The last live event that this record includes."),
});
export type ShiftList = z.output<typeof shiftList>;

/** What someone agrees to when they request a shift. */
export const terms = z.object({
  starts_at: instant,
  ends_at: instant,
  ward: z.string(),
  rate_note: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Terms = z.output<typeof terms>;

export const shift = terms.extend({
  id,
  list_id: id,
  skill_id: id,
  slots: count,
  filled: count,
  status: z.enum(SHIFT_STATUSES),
  version,
  created_at: instant,
  changed_at: instant.nullable().describe("When its terms last changed after publishing."),
});
export type Shift = z.output<typeof shift>;

export const shiftRequest = z.object({
  id,
  shift_id: id,
  user_id: id,
  status: z.enum(REQUEST_STATUSES),
  created_at: instant,
  confirmed_at: instant.nullable(),
  decided_at: instant.nullable(),
  note: z.string().nullable(),
  cause: z.enum(REQUEST_CAUSES).nullable(),
  reason: z.string().nullable().describe("An administrator's words on a decline or release."),
  unacknowledged: flag.describe("It is active, and the terms differ from those last agreed to."),
  blocked_by: z
    .enum(CONFIRM_REFUSALS)
    .nullable()
    .describe("While it is pending, the refusal that a confirm would get."),
});
export type ShiftRequest = z.output<typeof shiftRequest>;
