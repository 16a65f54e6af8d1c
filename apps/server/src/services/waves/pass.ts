/** "I can't do these", and what follows when every invitee has said it. */

import { invites, shiftLists } from "@wardwave/db";
import { type Invite, invite as inviteReply } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import { type Act, type Change, onList, record, touchRequests } from "../change/change";
import { requireNotCancelled } from "../change/edits";
import { type LockedList, lockLists } from "../change/locks";
import { isLive } from "../lists/list-state";
import { everyonePassed } from "../messages/list-notices";
import { remindOnce } from "../messages/remind-once";
import { openWide } from "./advance";
import { inviteReached } from "./invite";
import { readSteps, sendStep } from "./steps";

/** Sends scheduled waves early until one reaches someone new. Never widens a list unasked. */
async function bringWavesForward(change: Change, list: LockedList): Promise<void> {
  record(change, onList(list), "everyone_passed", "Everyone invited has passed");
  for (const step of await readSteps(change, [list])) {
    if (step.sent_at) continue;
    if (list.wider_wave_at && list.wider_wave_at < step.due_at) break;
    await sendStep(change, list, step);
    if ((await inviteReached(change, [list])) > 0) return;
  }
  if (list.wider_wave_at && !list.opened_at) {
    await openWide(change, list);
    if ((await inviteReached(change, [list])) > 0) return;
  }
  await remindOnce(change, "everyone_passed", [
    { ...everyonePassed(list), userIds: list.admin_ids },
  ]);
}

export async function passList(change: Act, listId: string): Promise<Invite> {
  const { tx, actor } = change;
  const list = found((await lockLists(change, eq(shiftLists.id, listId)))[0], "list");
  const theirs = sql`list_id = ${listId} and user_id = ${actor.id}`;
  const [invite] = await tx.select().from(invites).where(theirs);
  if (!invite) throw notAllowed();
  if (invite.passed_at) return inviteReply.parse(invite);
  requireNotCancelled(list, "list");

  const pass = { passed_at: change.now, seen_at: invite.seen_at ?? change.now };
  await tx.update(invites).set(pass).where(theirs);
  touchRequests(change, listId);
  change.refresh.push({ topic: "requests", user_id: actor.id });

  const [undecided] = await tx
    .select({ id: invites.id })
    .from(invites)
    .where(sql`list_id = ${listId} and passed_at is null`)
    .limit(1);
  if (!undecided && isLive(list) && list.deadline > change.now) {
    // The rule sends these waves, not the last person to pass.
    await bringWavesForward({ ...change, actor: null }, list);
  }
  return inviteReply.parse({ ...invite, ...pass });
}
