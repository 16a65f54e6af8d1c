/** Brings lists up to date: their status, the waves that are due, and the invites that follow. */

import { type Change, onList, record } from "../change/change";
import { type LockedList, lockedList } from "../change/locks";
import { isLive, settleStatuses, updateList } from "../lists/list-state";
import { inviteReached } from "./invite";
import { dropWaitingSteps, readSteps, sendStep } from "./steps";

/** Marks the wider wave as gone. `inviteReached` then invites the pool. */
export async function openWide(change: Change, list: LockedList): Promise<void> {
  const early = list.wider_wave_at !== null && list.wider_wave_at > change.now;
  await updateList(change, list, {
    status: "open",
    opened_at: change.now,
    wider_wave_at: early ? null : list.wider_wave_at,
  });
  await dropWaitingSteps(change, list);
  record(change, onList(list), "opened", "Opened the list to the wider pool");
}

export async function advanceLists(change: Change, lists: readonly LockedList[]): Promise<void> {
  await settleStatuses(change, lists);
  const live = lists.filter(isLive);
  if (live.length === 0) return;

  for (const step of await readSteps(change, live)) {
    if (!step.sent_at && step.due_at <= change.now) {
      await sendStep(change, lockedList(live, step.list_id), step);
    }
  }
  for (const list of live) {
    if (!list.opened_at && list.wider_wave_at && list.wider_wave_at <= change.now) {
      await openWide(change, list);
    }
  }
  await inviteReached(change, live);
}
