/** The one way that a slot is taken: a confirm, an assignment and an instant booking alike. */

import { CONFIRM_REFUSAL_TEXT, termsOf } from "@wardwave/core";
import { shiftRequests, shifts } from "@wardwave/db";
import type { RequestCause } from "@wardwave/schemas";
import { eq } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Change } from "../change/change";
import { settleStatuses } from "../lists/list-state";
import { confirmed } from "../messages/shift-notices";
import { shiftReminderAt } from "../rules/reminder-times";
import { type ListedShift, updateShift } from "../shifts/stored-shift";
import { statement } from "../statement";
import { lapseRequests } from "./end-requests";
import { hospitalsNearby, refreshHospitals } from "./nearby";
import { type ListedRequest, noteRequest } from "./stored-request";

/** How a booking came about. Where `agreed`, the person accepted the current terms in that act. */
const WAYS = {
  confirmed: { cause: "decision", agreed: false, what: (name: string) => `Confirmed ${name} for` },
  agreed: {
    cause: "decision",
    agreed: true,
    what: (name: string) => `Confirmed ${name}, who agreed to the terms outside the app, for`,
  },
  assigned: { cause: "assigned", agreed: true, what: (name: string) => `Assigned ${name} to` },
  booked: { cause: "instant", agreed: true, what: () => "Booked" },
} as const;

const markConfirmed = statement<
  { id: string; cause: RequestCause; now: string; terms?: string },
  { nearby: string[] }[]
>((tx, { id, cause, now, terms }) =>
  tx
    .update(shiftRequests)
    .set({
      status: "confirmed",
      cause,
      confirmed_at: now,
      decided_at: now,
      remind_at: shiftReminderAt(now),
      agreed_terms: terms,
    })
    .where(eq(shiftRequests.id, id))
    .returning({ nearby: hospitalsNearby }),
);

/** A full shift keeps no pending requests, and may be the last that its list was open for. */
export async function settleIfFull(change: Change, { list, shift }: ListedShift): Promise<void> {
  if (shift.status !== "filled") return;
  await lapseRequests(change, [list], eq(shifts.id, shift.id), "filled");
  await settleStatuses(change, [list]);
}

/** The list and the person must have been locked before the request was read. */
export async function book(
  change: Change,
  listed: ListedRequest,
  way: keyof typeof WAYS,
): Promise<void> {
  const { request, shift, refusal } = listed;
  const { cause, agreed, what } = WAYS[way];
  if (request.status === "confirmed") return;
  if (refusal && !(agreed && refusal === "unacknowledged")) {
    throw new Refusal(refusal, CONFIRM_REFUSAL_TEXT[refusal]);
  }

  const terms = agreed ? JSON.stringify(termsOf(shift)) : undefined;
  const booked = await markConfirmed(change.tx, { id: request.id, cause, now: change.now, terms });
  await updateShift(change, shift, { filled: shift.filled + 1 });

  refreshHospitals(change, booked);
  change.notices.push({ ...confirmed(listed, way === "assigned"), userIds: [request.user_id] });
  noteRequest(change, listed, request.user_id, {
    action: "confirmed",
    what: what(request.user_name),
  });
  await settleIfFull(change, listed);
}
