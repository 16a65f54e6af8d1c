/** Keeps a locked list's status, deadline and reminders true to its shifts and the time. */

import { invites, rowsOf, shiftLists } from "@wardwave/db";
import type { ListStatus } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { type Change, onList, record, touchList } from "../change/change";
import type { LockedList } from "../change/locks";
import { deadlineReminderAt } from "../rules/reminder-times";
import { idsOf } from "../rules/sql";

export function isLive(list: { status: ListStatus }): boolean {
  return list.status === "preferred" || list.status === "open";
}

export async function updateList(
  change: Change,
  list: LockedList,
  values: PgUpdateSetSource<typeof shiftLists>,
): Promise<void> {
  const [saved] = await change.tx
    .update(shiftLists)
    .set(values)
    .where(eq(shiftLists.id, list.id))
    .returning();
  Object.assign(list, saved);
  touchList(change, list.id);
}

/** An update that counts as an edit, so that anyone holding the old version is refused. */
export function reviseList(
  change: Change,
  list: LockedList,
  values: PgUpdateSetSource<typeof shiftLists> = {},
): Promise<void> {
  return updateList(change, list, { ...values, version: list.version + 1 });
}

/** A draft is saved whole, so a change to one of its shifts is an edit of the list. */
export async function reviseIfDraft(change: Change, list: LockedList): Promise<void> {
  if (list.status === "draft") await reviseList(change, list);
}

/** Every reminder moves with the deadline. The ledger stops those that have gone from repeating. */
export async function moveDeadline(
  change: Change,
  list: LockedList,
  deadline: string,
  alongside: PgUpdateSetSource<typeof shiftLists> = {},
): Promise<void> {
  const remind_at = list.published_at && deadlineReminderAt(list.published_at, deadline);
  await reviseList(change, list, { remind_at, ...alongside, deadline });
  await change.tx
    .update(invites)
    .set({ remind_at: deadlineReminderAt(sql`sent_at`, deadline) })
    .where(eq(invites.list_id, list.id));
}

/** Closes published lists with nothing left to ask for, and reopens those that have again. */
export async function settleStatuses(change: Change, lists: readonly LockedList[]): Promise<void> {
  const published = lists.filter((list) => isLive(list) || list.status === "closed");
  if (published.length === 0) return;
  const withRoom = await rowsOf<{ id: string }>(
    change.tx,
    sql`select list.id from unnest(${idsOf(published)}) list(id)
      where exists (select from shifts where list_id = list.id and status = 'open')`,
  );

  for (const list of published) {
    const hasRoom = withRoom.some(({ id }) => id === list.id);
    const shouldBeLive = hasRoom && list.deadline > change.now;
    if (shouldBeLive === isLive(list)) continue;
    if (shouldBeLive) {
      await updateList(change, list, { status: list.opened_at ? "open" : "preferred" });
      record(change, onList(list), "reopened", "Reopened the list");
    } else {
      await updateList(change, list, { status: "closed" });
      const why = hasRoom ? "the deadline passed" : "every shift is filled or cancelled";
      record(change, onList(list), "closed", `Closed the list: ${why}`);
    }
  }
}
