/** The reminders that are due on some locked lists. Their conditions are tested now, not before. */

import { rowsOf, shiftLists, shiftRequests, uuids } from "@wardwave/db";
import { sql } from "drizzle-orm";
import type { Change } from "../services/change/change";
import { type LockedList, lockedList } from "../services/change/locks";
import { closingSoon, stillUnfilled } from "../services/messages/list-notices";
import { remindOnce } from "../services/messages/remind-once";
import { startingSoon } from "../services/messages/shift-notices";
import { isTakingRequests, requestRefusal } from "../services/rules/booking";
import { isOpenAndAhead } from "../services/rules/eligibility";
import { idsOf } from "../services/rules/sql";
import { readShifts } from "../services/shifts/stored-shift";

/** Invitees who have not passed, have made no request, and still have something to request. */
export async function remindInvitees(change: Change, lists: LockedList[]): Promise<void> {
  const { tx, now } = change;
  const rows = await rowsOf<{ list_id: string; user_ids: string[] }>(
    tx,
    sql`with due as (
        update invites set remind_at = null
        where list_id = any(${idsOf(lists)}) and remind_at <= ${now}
        returning list_id, user_id, passed_at
      )
      select list_id, json_agg(user_id) as user_ids
      from due join shift_lists on shift_lists.id = list_id
      where passed_at is null and ${isTakingRequests(now)}
        and not exists (
          select from shift_requests where list_id = due.list_id and user_id = due.user_id
        )
        and exists (
          select from user_skills join shifts using (skill_id)
          where user_skills.user_id = due.user_id and shifts.list_id = due.list_id
            and ${isOpenAndAhead(now)} and ${requestRefusal(sql`due.user_id`, now)} is null
        )
      group by list_id`,
  );
  await remindOnce(
    change,
    "deadline",
    rows.map((row) => ({ ...closingSoon(lockedList(lists, row.list_id)), userIds: row.user_ids })),
  );
}

export async function remindAdministrators(change: Change, lists: LockedList[]): Promise<void> {
  const { tx, now } = change;
  const due = await tx
    .update(shiftLists)
    .set({ remind_at: null })
    .where(sql`id = any(${idsOf(lists)}) and remind_at <= ${now}`)
    .returning({
      id: shiftLists.id,
      unfilled: sql<number | null>`(
        select sum(slots - filled)::int from shifts
        where list_id = shift_lists.id and ${isOpenAndAhead(now)} and ${isTakingRequests(now)}
      )`,
    });
  await remindOnce(
    change,
    "unfilled_at_deadline",
    due.flatMap(({ id, unfilled }) => {
      const list = lockedList(lists, id);
      return unfilled ? [{ ...stillUnfilled(list, unfilled), userIds: list.admin_ids }] : [];
    }),
  );
}

export async function remindConfirmed(change: Change, lists: LockedList[]): Promise<void> {
  const { tx, now } = change;
  const due = await tx
    .update(shiftRequests)
    .set({ remind_at: null })
    .where(sql`list_id = any(${idsOf(lists)}) and remind_at <= ${now}`)
    .returning();
  const confirmed = due.filter(({ status }) => status === "confirmed");
  const ahead = await readShifts(
    change,
    lists,
    sql`shifts.id = any(${uuids(confirmed.map(({ shift_id }) => shift_id))}) and shifts.starts_at > ${now}`,
  );
  await remindOnce(
    change,
    "shift_soon",
    ahead.map((listed) => ({
      ...startingSoon(listed),
      userIds: confirmed
        .filter(({ shift_id }) => shift_id === listed.shift.id)
        .map(({ user_id }) => user_id),
    })),
  );
}
