/** Shifts and requests as a professional sees them. Nothing here names another professional. */

import { z } from "zod";
import { hospital, skill } from "./catalogue";
import { flag, id, instant } from "./primitives";
import { shift, shiftList, shiftRequest, terms } from "./records";
import { REQUEST_REFUSALS } from "./states";
import { invite } from "./waves";

export const offeredShift = shift.extend({
  hospital,
  skill,
  list: shiftList,
  invite: invite.pick({ wave: true, seen_at: true, passed_at: true }).nullable(),
  my_request: shiftRequest.nullable().describe("Their latest request."),
  blocked_by: z.enum(REQUEST_REFUSALS).nullable().describe("The refusal that a request would get."),
  clash_shift_id: id.nullable().describe("Another confirmed shift of theirs that overlaps."),
  instant: flag.describe("A request would be confirmed at once."),
  is_new: flag.describe("Offered in the last day, and not yet opened or requested."),
  was: terms.nullable().describe("The terms that they last saw, where those differ from today's."),
});
export type OfferedShift = z.output<typeof offeredShift>;

export const ownRequest = shiftRequest.extend({ shift: offeredShift });
export type OwnRequest = z.output<typeof ownRequest>;

/** One active request, as small as a timeline needs it. */
export const commitment = z.object({
  shift_id: id,
  status: z.enum(["pending", "confirmed"]),
  starts_at: instant,
  ends_at: instant,
  ward: z.string(),
  hospital_name: z.string(),
  timezone: z.string(),
});
export type Commitment = z.output<typeof commitment>;
