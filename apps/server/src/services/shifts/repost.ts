/** Posts the remaining hours of a shift that has started as urgent cover. */

import { randomUUID } from "node:crypto";
import { restOfShift, WIDE_OUTLINE } from "@wardwave/core";
import { preferredGroups, shifts } from "@wardwave/db";
import { type PlanOutline, shiftFields } from "@wardwave/schemas";
import { desc, sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import { type Act, onShift, record, touchRequests } from "../change/change";
import { requireNotCancelled, type Saved } from "../change/edits";
import type { LockedList } from "../change/locks";
import { postUrgentCover } from "../lists/urgent-cover";
import { lastUrgentPlans } from "../lists/urgent-options";
import { shiftName } from "../messages/shift-notices";
import { cancelShift } from "./cancel-shifts";
import { editShift } from "./edit-shift";
import { type ListedShift, lockManagedShift, type ShiftRow } from "./stored-shift";

/** The hospital's urgent plan, starting with at least everyone whom the first list had reached. */
async function repostPlan({ tx }: Act, list: LockedList): Promise<PlanOutline> {
  const usual = (await lastUrgentPlans(tx, [list.hospital_id]))[list.hospital_id];
  if (list.opened_at || usual?.groups.length === 0) return WIDE_OUTLINE;
  const reached = await tx
    .select({ id: preferredGroups.id })
    .from(preferredGroups)
    .where(sql`id in (
      select unnest(group_ids) from wave_steps where list_id = ${list.id} and sent_at is not null
    )`);
  const groups = [...new Set([...reached.map(({ id }) => id), ...(usual?.groups ?? [])])];
  if (groups.length === 0) {
    throw new Refusal(
      "not_open",
      "This list's groups have been deleted. Open it to the wider pool instead.",
    );
  }
  return { later: [], wider: null, ...usual, groups };
}

/** A shift's reposts, newest first, and how many of its open slots they leave over. */
async function readReposts(
  { tx }: Act,
  shift: ShiftRow,
): Promise<{ earlier: ShiftRow[]; slots: number }> {
  const earlier = await tx
    .select()
    .from(shifts)
    .where(sql`rest_of_id = ${shift.id} and status <> 'cancelled'`)
    .orderBy(desc(shifts.created_at));
  const slots = earlier.reduce((gap, repost) => gap - repost.slots, shift.slots - shift.filled);
  return { earlier, slots };
}

/** Locks the lists of a shift's reposts together with its own, to keep the order of locks. */
export function lockWithReposts(change: Act, shiftId: string): Promise<ListedShift> {
  return lockManagedShift(
    change,
    shiftId,
    sql`shift_lists.id = any(array(
      select list_id from shifts kin where kin.id = ${shiftId} or kin.rest_of_id = ${shiftId}
    ))`,
  );
}

/** Once a reposted slot is filled on the first shift after all, nobody else is sought for it. */
export async function withdrawRepostedSlot(change: Act, shift: ShiftRow): Promise<void> {
  const { earlier, slots } = await readReposts(change, shift);
  const spare = earlier.find(({ status }) => status === "open");
  if (slots >= 0 || !spare) return;
  await (spare.slots > 1
    ? editShift(change, spare.id, { slots: spare.slots - 1 })
    : cancelShift(change, spare.id, "Cover has been found"));
}

/** Gives the new shift. Slots that were reposted before are not posted twice. */
export async function repostRest(
  change: Act,
  { list, shift }: ListedShift,
  wide: boolean,
): Promise<Saved> {
  const { earlier, slots } = await readReposts(change, shift);
  if (slots <= 0 && earlier[0]) return { id: earlier[0].id, isNew: false };

  requireNotCancelled(shift, "shift");
  if (slots <= 0) throw new Refusal("full", "This shift has no slot to repost.");
  if (list.status === "draft" || shift.starts_at > change.now) {
    throw new Refusal("not_open", "Only a published shift that has started can be reposted.");
  }
  const rest = restOfShift(shift, change.now);
  if (!rest)
    throw new Refusal("not_open", "Too little of this shift is left to find cover for it.");

  const id = randomUUID();
  await postUrgentCover(change, {
    hospital_id: list.hospital_id,
    instant_booking: list.instant_booking,
    plan: wide ? WIDE_OUTLINE : await repostPlan(change, list),
    shift: { ...shiftFields.parse(shift), id, slots, ...rest, rest_of_id: shift.id },
  });
  touchRequests(change, list.id);
  record(
    change,
    onShift(shift),
    "reposted",
    `Reposted the rest of ${shiftName(shift, list.timezone)}`,
  );
  return { id, isNew: true };
}

export async function repostShift(change: Act, shiftId: string, wide: boolean): Promise<Saved> {
  return repostRest(change, await lockManagedShift(change, shiftId), wide);
}
