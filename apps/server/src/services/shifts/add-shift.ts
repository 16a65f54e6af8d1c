/** Adds one shift to a draft or a published list. */

import { randomUUID } from "node:crypto";
import { shiftLists, shifts } from "@wardwave/db";
import { LIMITS, type NewShift, TOO_MANY_SHIFTS } from "@wardwave/schemas";
import { count, eq, sql } from "drizzle-orm";
import { found, invalid } from "../../refusal";
import { type Act, type Change, onShift, record, touchShift } from "../change/change";
import { requireNotCancelled, type Saved } from "../change/edits";
import { type LockedList, lockManagedList } from "../change/locks";
import { reviseIfDraft } from "../lists/list-state";
import { shiftName } from "../messages/shift-notices";
import { offerNewWork } from "./offer";
import { insertShifts, readShifts, requireSkills } from "./stored-shift";

/** A draft may be in the past; a published list may not be given a start there. */
export function requireFutureStart(change: Change, list: LockedList, startsAt: string): void {
  if (list.status !== "draft" && startsAt <= change.now) {
    throw invalid("starts_at", "This start time has already passed");
  }
}

async function requireRoom({ tx }: Change, postingId: string): Promise<void> {
  const [posted] = await tx
    .select({ total: count() })
    .from(shifts)
    .innerJoin(shiftLists, eq(shiftLists.id, shifts.list_id))
    .where(sql`shift_lists.posting_id = ${postingId} and shifts.status <> 'cancelled'`);
  if (posted && posted.total >= LIMITS.shiftsPerPosting) throw invalid("shifts", TOO_MANY_SHIFTS);
}

export async function addShift(change: Act, listId: string, input: NewShift): Promise<Saved> {
  const list = await lockManagedList(change, listId);
  const id = input.id ?? randomUUID();
  const read = async () => (await readShifts(change, [list], eq(shifts.id, id)))[0];
  if (await read()) return { id, isNew: false };

  requireNotCancelled(list, "list");
  requireFutureStart(change, list, input.starts_at);
  await requireSkills(change, [["skill_id", input.skill_id]]);
  await requireRoom(change, list.posting_id);

  await insertShifts(change, [{ list, shifts: [{ ...input, id }] }]);
  await reviseIfDraft(change, list);
  const listed = found(await read(), "shift");
  touchShift(change, listed.shift);
  record(change, onShift(listed.shift), "shift_added", `Added ${shiftName(input, list.timezone)}`);
  if (list.status !== "draft") await offerNewWork(change, listed);
  return { id, isNew: true };
}
