/** Frees a confirmed person's slot and, for a sick call, looks for cover in the same action. */

import { shiftRequests } from "@wardwave/db";
import type { Release } from "@wardwave/schemas";
import { eq } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Act } from "../change/change";
import { settleStatuses } from "../lists/list-state";
import { extendDeadlineTo, offerShift } from "../shifts/offer";
import { repostRest } from "../shifts/repost";
import { type ListedShift, updateShift } from "../shifts/stored-shift";
import { advanceLists, openWide } from "../waves/advance";
import { endRequests } from "./end-requests";
import { lockRequest, noteRequest } from "./stored-request";

async function findCover(change: Act, listed: ListedShift, wide: boolean): Promise<void> {
  const { list, shift } = listed;
  if (shift.starts_at <= change.now) {
    await repostRest(change, listed, wide);
    return advanceLists(change, [list]);
  }
  await extendDeadlineTo(change, listed);
  if (wide && !list.opened_at) {
    await settleStatuses(change, [list]);
    await openWide(change, list);
  }
  await advanceLists(change, [list]);
  await offerShift(change, listed, "everyone");
}

export async function releaseRequest(
  change: Act,
  requestId: string,
  { reason = null, replace, wide = false }: Release,
): Promise<void> {
  const listed = await lockRequest(change, requestId);
  const { request, shift, list } = listed;
  if (request.status === "cancelled" && request.confirmed_at) return;
  if (request.status !== "confirmed") {
    throw new Refusal("not_confirmed", "Only a confirmed person can be released.");
  }

  await endRequests(change, [list], eq(shiftRequests.id, requestId), "released", reason);
  await updateShift(change, shift, { filled: shift.filled - 1, offered_version: null });
  noteRequest(change, listed, request.user_id, {
    action: "released",
    what: `Released ${request.user_name} from`,
    reason,
  });

  if (replace || wide) return findCover(change, listed, wide);
  await advanceLists(change, [list]);
  await offerShift(change, listed, "runnersUp");
}
