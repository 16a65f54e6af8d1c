/** A shift as its hospital's administrators see it, with every request on it. */

import type { ManagedShift, ShiftReview } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { repostedSlots } from "./gaps";
import { type Fields, jsonArray, jsonObject } from "./query/json";
import { prepared } from "./query/prepared";
import { nowOf } from "./query/time";
import { placedShiftFields, shiftFields } from "./records";
import { reviewedRequestFields } from "./reviewed-requests";

/** Needs `shifts`. */
export function managedShiftFields(now: SQL): Fields<ManagedShift> {
  return {
    ...shiftFields,
    skill: placedShiftFields.skill,
    reposted: repostedSlots,
    requests: jsonArray(
      jsonObject(reviewedRequestFields(now)),
      sql`from shift_requests where shift_requests.shift_id = shifts.id order by shift_requests.seq`,
    ),
  };
}

/** Needs `shifts` and `shift_lists`. */
export function shiftReviewJson(now: SQL): SQL<ShiftReview> {
  return jsonObject<ShiftReview>({ ...placedShiftFields, ...managedShiftFields(now) });
}

const byId = prepared<{ id: string; now: string }, ShiftReview>(({ id, now }) => ({
  item: shiftReviewJson(now),
  rows: sql`from shifts join shift_lists on shift_lists.id = shifts.list_id where shifts.id = ${id}`,
}));

export async function readShiftReview(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<ShiftReview> {
  const [row] = await byId(context.db, { id, now: nowOf(context) });
  const shift = found(row, "shift");
  requireHospital(caller, shift.hospital.id);
  return shift;
}
