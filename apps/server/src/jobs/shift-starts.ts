/** When a shift starts, its pending requests lapse, and a gap is reported while it can be covered. */

import { shifts, uuids } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { type Change, touchShift } from "../services/change/change";
import type { LockedList } from "../services/change/locks";
import { remindOnce } from "../services/messages/remind-once";
import { startedUnfilled } from "../services/messages/shift-notices";
import { lapseRequests } from "../services/requests/end-requests";
import { inLists, readShifts } from "../services/shifts/stored-shift";

export async function startShifts(change: Change, lists: LockedList[]): Promise<void> {
  const started = await change.tx
    .update(shifts)
    .set({ awaiting_start: false })
    .where(sql`${inLists(lists)} and awaiting_start and starts_at <= ${change.now}`)
    .returning({ id: shifts.id, status: shifts.status });
  const unfilledIds = started.filter(({ status }) => status === "open").map(({ id }) => id);
  if (unfilledIds.length === 0) return;

  const unfilled = sql`shifts.id = any(${uuids(unfilledIds)})`;
  await lapseRequests(change, lists, unfilled, "started");
  const gaps = await readShifts(change, lists, sql`${unfilled} and shifts.ends_at > ${change.now}`);
  for (const { shift } of gaps) touchShift(change, shift);
  await remindOnce(
    change,
    "started_unfilled",
    gaps.map((gap) => ({ ...startedUnfilled(gap), userIds: gap.list.admin_ids })),
  );
}
