/** An administrator confirms, declines or assigns. */

import { randomUUID } from "node:crypto";
import { CONFIRM_REFUSAL_TEXT } from "@wardwave/core";
import { shiftRequests, users, uuids } from "@wardwave/db";
import { eq } from "drizzle-orm";
import { notFound, Refusal } from "../../refusal";
import type { Act } from "../change/change";
import { requireNotCancelled } from "../change/edits";
import { lockForConfirms, lockPeople } from "../change/locks";
import { lockWithReposts, withdrawRepostedSlot } from "../shifts/repost";
import { eachInTurn, type Outcome } from "./batch";
import { book } from "./book";
import { endRequests } from "./end-requests";
import {
  earlierRequest,
  insertRequest,
  lockRequest,
  noteRequest,
  readRequest,
} from "./stored-request";

export async function confirmRequest(
  change: Act,
  requestId: string,
  agreed: boolean,
): Promise<void> {
  const lists = await lockForConfirms(change, [requestId]);
  await book(change, await readRequest(change, lists, requestId), agreed ? "agreed" : "confirmed");
}

export async function confirmRequests(
  change: Act,
  requestIds: string[],
): Promise<Outcome<string>[]> {
  const lists = await lockForConfirms(change, requestIds);
  return eachInTurn(requestIds, async (id) => {
    await book(change, await readRequest(change, lists, id), "confirmed");
    return id;
  });
}

export async function declineRequest(
  change: Act,
  requestId: string,
  reason: string | null,
): Promise<void> {
  const listed = await lockRequest(change, requestId);
  const { status, user_id, user_name } = listed.request;
  if (status === "declined") return;
  if (status !== "pending") throw new Refusal("not_pending", CONFIRM_REFUSAL_TEXT.not_pending);
  await endRequests(change, [listed.list], eq(shiftRequests.id, requestId), "decision", reason);
  noteRequest(change, listed, user_id, {
    action: "declined",
    what: `Declined ${user_name} for`,
    reason,
  });
}

/** Gives the id of the confirmed request, which is their pending one if they had one. */
export async function assignShift(
  change: Act,
  shiftId: string,
  wanted: { id?: string; user_id: string },
): Promise<string> {
  const { list, shift } = await lockWithReposts(change, shiftId);
  const { user_id } = wanted;
  await lockPeople(change, uuids([user_id]));
  const earlier = await earlierRequest(change, shiftId, user_id, wanted.id);
  if (earlier && earlier.status !== "pending") return earlier.id;

  requireNotCancelled(shift, "shift");
  if (list.status === "draft")
    throw new Refusal("not_open", "Publish the list before assigning anyone.");
  if (shift.ends_at <= change.now) throw new Refusal("not_open", "This shift has ended.");
  if ((await change.tx.$count(users, eq(users.id, user_id))) === 0) throw notFound("professional");

  const id = earlier?.id ?? wanted.id ?? randomUUID();
  if (!earlier) await insertRequest(change, shift, { id, user_id, note: null });
  const listed = await readRequest(change, [list], id, "ends_at");
  await book(change, listed, "assigned");
  await withdrawRepostedSlot(change, listed.shift);
  return id;
}
