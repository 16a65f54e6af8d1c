/** Cancels whole lists, or only the shifts in them that have not started. */

import { counted } from "@wardwave/core";
import type { Cancellation } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { type Act, onList, record } from "../change/change";
import { type LockedList, lockManagedList, lockManagedPosting } from "../change/locks";
import { withReason } from "../requests/end-requests";
import { cancelShifts } from "../shifts/cancel-shifts";
import { dropWaitingSteps } from "../waves/steps";
import { reviseIfDraft, settleStatuses, updateList } from "./list-state";

async function cancelRemaining(
  change: Act,
  lists: LockedList[],
  reason: string | null,
): Promise<void> {
  const listIds = await cancelShifts(change, lists, sql`shifts.starts_at > ${change.now}`, reason);
  for (const list of lists.filter(({ id }) => listIds.includes(id))) {
    const shifts = counted(listIds.filter((id) => id === list.id).length, "remaining shift");
    record(change, onList(list), "remaining_cancelled", withReason(`Cancelled ${shifts}`, reason));
    await reviseIfDraft(change, list);
  }
  await settleStatuses(change, lists);
}

async function cancelLists(
  change: Act,
  lists: LockedList[],
  { remaining, reason = null }: Cancellation,
): Promise<void> {
  const standing = lists.filter((list) => list.status !== "cancelled");
  if (remaining) return cancelRemaining(change, standing, reason);

  await cancelShifts(change, standing, sql`true`, reason);
  for (const list of standing) {
    await updateList(change, list, { status: "cancelled" });
    await dropWaitingSteps(change, list);
    record(change, onList(list), "list_cancelled", withReason("Cancelled the list", reason));
  }
}

export async function cancelList(change: Act, listId: string, how: Cancellation): Promise<void> {
  await cancelLists(change, [await lockManagedList(change, listId)], how);
}

export async function cancelPosting(
  change: Act,
  postingId: string,
  how: Cancellation,
): Promise<void> {
  await cancelLists(change, await lockManagedPosting(change, postingId), how);
}
