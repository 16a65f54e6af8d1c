/** What a professional can do with a request once it is made. */

import { CONFIRM_REFUSAL_TEXT, SENTENCES, termChanges, termsOf } from "@wardwave/core";
import { shiftRequests } from "@wardwave/db";
import { eq } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Act } from "../change/change";
import { requireVersion } from "../change/edits";
import { lockRequest, noteRequest } from "./stored-request";

export async function withdrawRequest(change: Act, requestId: string): Promise<void> {
  const listed = await lockRequest(change, requestId);
  const { status, user_id } = listed.request;
  if (status === "withdrawn") return;
  if (status !== "pending") {
    throw new Refusal(
      "not_pending",
      status === "confirmed" ? SENTENCES.contactHospital : CONFIRM_REFUSAL_TEXT.not_pending,
    );
  }
  await change.tx
    .update(shiftRequests)
    .set({ status: "withdrawn", decided_at: change.now })
    .where(eq(shiftRequests.id, requestId));
  noteRequest(change, listed, user_id, { action: "withdrawn", what: "Withdrew from" });
}

export async function acknowledgeChange(
  change: Act,
  requestId: string,
  version: number,
): Promise<void> {
  const listed = await lockRequest(change, requestId);
  const { request, shift, list } = listed;
  if (termChanges(request.agreed_terms, shift, list.timezone).length === 0) return;
  if (request.status !== "pending" && request.status !== "confirmed") {
    throw new Refusal("not_pending", "This request has ended, so there is nothing to acknowledge.");
  }
  requireVersion(shift, version, "shift");
  await change.tx
    .update(shiftRequests)
    .set({ agreed_terms: termsOf(shift) })
    .where(eq(shiftRequests.id, requestId));
  noteRequest(change, listed, request.user_id, {
    action: "acknowledged",
    what: "Acknowledged the change to",
  });
}
