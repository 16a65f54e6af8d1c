/** Cancels shifts with their requests. Nothing cancelled ever reopens. */

import { shifts } from "@wardwave/db";
import { eq, type SQL, sql } from "drizzle-orm";
import { type Act, onShift, record, touchShift } from "../change/change";
import type { LockedList } from "../change/locks";
import { reviseIfDraft, settleStatuses } from "../lists/list-state";
import { shiftName } from "../messages/shift-notices";
import { endRequests, withReason } from "../requests/end-requests";
import { isActive } from "../rules/booking";
import { inLists, lockManagedShift } from "./stored-shift";

/** Gives the list id of each shift that it cancelled. */
export async function cancelShifts(
  change: Act,
  lists: readonly LockedList[],
  which: SQL,
  reason: string | null,
): Promise<string[]> {
  await endRequests(change, lists, sql`${which} and ${isActive}`, "shift_cancelled", reason);
  const cancelled = await change.tx
    .update(shifts)
    .set({ status: "cancelled", filled: 0, awaiting_start: false })
    .where(sql`${inLists(lists)} and ${which} and shifts.status <> 'cancelled'`)
    .returning({ id: shifts.id, list_id: shifts.list_id, skill_id: shifts.skill_id });
  for (const shift of cancelled) touchShift(change, shift);
  return cancelled.map((shift) => shift.list_id);
}

export async function cancelShift(
  change: Act,
  shiftId: string,
  reason: string | null,
): Promise<void> {
  const { list, shift } = await lockManagedShift(change, shiftId);
  if (shift.status === "cancelled") return;
  record(
    change,
    onShift(shift),
    "shift_cancelled",
    withReason(`Cancelled ${shiftName(shift, list.timezone)}`, reason),
  );
  await cancelShifts(change, [list], eq(shifts.id, shift.id), reason);
  await reviseIfDraft(change, list);
  await settleStatuses(change, [list]);
}
