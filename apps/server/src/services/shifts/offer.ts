/** Offers a shift to the invitees who could take it. */

import { counted, MINUTE, millis, momentLabel } from "@wardwave/core";
import { rowsOf, shifts } from "@wardwave/db";
import { eq, type SQL, sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import { type Act, type Change, onList, onShift, record, touchRequests } from "../change/change";
import { isLive, moveDeadline } from "../lists/list-state";
import { offered, shiftName } from "../messages/shift-notices";
import { isActive, requestRefusal, wasTurnedDown } from "../rules/booking";
import { deadlineReminderAt } from "../rules/reminder-times";
import { advanceLists } from "../waves/advance";
import { type ListedShift, lockManagedShift } from "./stored-shift";

/** An unchanged shift offered again within this long is taken for a repeat of the same call. */
const REPEAT_WINDOW = 5 * MINUTE;

const invitee = sql`invites.user_id`;
const theirRequests = sql`select from shift_requests
  where shift_requests.shift_id = shifts.id and shift_requests.user_id = ${invitee}`;

const AUDIENCES = {
  everyone: sql`true`,
  runnersUp: sql`exists (${theirRequests} and shift_requests.cause = 'filled')`,
} satisfies Record<string, SQL>;

/** Gives how many people it was offered to. */
export async function offerShift(
  change: Change,
  listed: ListedShift,
  audience: keyof typeof AUDIENCES,
): Promise<number> {
  const { tx, now, notices } = change;
  const { list, shift } = listed;
  const rows = await rowsOf<{ user_id: string }>(
    tx,
    // A reminder that a moved deadline has just made due would only repeat this offer.
    sql`update invites set passed_at = null, remind_at = case when invites.remind_at <= ${now}
        then ${deadlineReminderAt(now, list.deadline)} else invites.remind_at end
      from shifts join shift_lists on shift_lists.id = shifts.list_id
      where shifts.id = ${shift.id} and invites.list_id = ${list.id}
        and ${AUDIENCES[audience]}
        and ${requestRefusal(invitee, now)} is null
        and not exists (${theirRequests} and ${isActive})
        and not ${wasTurnedDown(invitee)}
      returning invites.user_id`,
  );
  const justInvited = new Set(
    notices.flatMap((notice) => (notice.topic === "invite" ? notice.userIds : [])),
  );
  const userIds = rows.map((row) => row.user_id).filter((id) => !justInvited.has(id));
  if (userIds.length === 0) return 0;

  await tx.update(shifts).set({ offered_at: now }).where(eq(shifts.id, shift.id));
  notices.push({ ...offered(listed), userIds });
  touchRequests(change, list.id);
  const people = counted(userIds.length, "person", "people");
  record(
    change,
    onShift(shift),
    "offered",
    `Offered ${shiftName(shift, list.timezone)} to ${people}`,
  );
  return userIds.length;
}

/** Keeps requests open until the shift starts. */
export async function extendDeadlineTo(
  change: Change,
  { list, shift }: ListedShift,
): Promise<void> {
  if (list.deadline >= shift.starts_at || shift.starts_at <= change.now) return;
  // Counted from now, or the administrators would be reminded of a gap as they report it.
  const remind_at = deadlineReminderAt(change.now, shift.starts_at);
  await moveDeadline(change, list, shift.starts_at, { remind_at });
  change.movedDeadline = shift.starts_at;
  record(
    change,
    onList(list),
    "deadline_moved",
    `Moved the deadline to ${momentLabel(shift.starts_at, list.timezone)}`,
  );
}

/** For a shift that is new, or has room again: reopens its list, invites and offers. */
export async function offerNewWork(change: Change, listed: ListedShift): Promise<number> {
  if (listed.list.deadline <= change.now) await extendDeadlineTo(change, listed);
  await advanceLists(change, [listed.list]);
  return isLive(listed.list) ? offerShift(change, listed, "everyone") : 0;
}

export async function offerAgain(change: Act, shiftId: string): Promise<number> {
  const listed = await lockManagedShift(change, shiftId);
  const { list, shift } = listed;
  const sinceOffer = millis(change.now) - millis(shift.offered_at ?? 0);
  if (shift.offered_version === shift.version && sinceOffer < REPEAT_WINDOW) return 0;
  if (shift.status === "filled") throw new Refusal("full", "This shift has no slot to offer.");
  if (shift.status === "cancelled" || list.status === "draft" || shift.starts_at <= change.now) {
    throw new Refusal("not_open", "Only a published shift that has not started can be offered.");
  }
  await change.tx
    .update(shifts)
    .set({ offered_version: shift.version })
    .where(eq(shifts.id, shift.id));
  return offerNewWork(change, listed);
}
