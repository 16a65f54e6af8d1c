/** Reads and creates the requests of locked lists. */

import { termsOf } from "@wardwave/core";
import { shiftRequests, shifts, skills, users } from "@wardwave/db";
import type { ConfirmRefusal } from "@wardwave/schemas";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { found, notAllowed } from "../../refusal";
import { manages } from "../caller";
import { type Act, type Change, onShift, record, touchRequests } from "../change/change";
import { type LockedList, listsOf, lockedList, lockLists } from "../change/locks";
import { shiftName } from "../messages/shift-notices";
import { confirmRefusal, isActive } from "../rules/booking";
import { type ListedShift, type NamedShift, namedShift } from "../shifts/stored-shift";
import { statement } from "../statement";
import { withReason } from "./end-requests";

type RequestRow = typeof shiftRequests.$inferSelect;

export interface ListedRequest extends ListedShift {
  request: RequestRow & { user_name: string };
  /** What a confirm would get. It stays true only while the person is locked. */
  refusal: ConfirmRefusal | null;
}

const requestById = statement<
  { requestId: string; now: string; untilEnd?: boolean },
  Omit<ListedRequest, "list">[]
>((tx, { requestId, now, untilEnd }) =>
  tx
    .select({
      request: { ...getTableColumns(shiftRequests), user_name: users.name },
      shift: namedShift,
      refusal: confirmRefusal(now, untilEnd && "ends_at"),
    })
    .from(shiftRequests)
    .innerJoin(users, eq(users.id, shiftRequests.user_id))
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shift_id))
    .innerJoin(skills, eq(skills.id, shifts.skill_id))
    .where(eq(shiftRequests.id, requestId)),
);

/** Only its owner and its hospital's administrators may have it. */
export async function readRequest(
  { tx, now, actor }: Act,
  lists: readonly LockedList[],
  requestId: string,
  lapsesAt?: "ends_at",
): Promise<ListedRequest> {
  const rows = await requestById(tx, { requestId, now, untilEnd: lapsesAt === "ends_at" });
  const row = found(rows[0], "request");
  const { user_id, hospital_id, list_id } = row.request;
  if (actor.role === "admin" ? !manages(actor, hospital_id) : user_id !== actor.id)
    throw notAllowed();
  return { ...row, list: lockedList(lists, list_id) };
}

export async function lockRequest(change: Act, requestId: string): Promise<ListedRequest> {
  return readRequest(
    change,
    await lockLists(change, listsOf("shift_requests", [requestId])),
    requestId,
  );
}

/** The request that a repeated create is about: the one with the client's id, or the active one. */
export async function earlierRequest(
  { tx }: Change,
  shiftId: string,
  userId: string,
  clientId: string | undefined,
): Promise<RequestRow | undefined> {
  const rows = await tx
    .select()
    .from(shiftRequests)
    .where(
      sql`id = ${clientId ?? null} or (shift_id = ${shiftId} and user_id = ${userId} and ${isActive})`,
    );
  if (rows.some((row) => row.shift_id !== shiftId || row.user_id !== userId)) throw notAllowed();
  return rows.find((row) => row.id === clientId) ?? rows[0];
}

export async function insertRequest(
  change: Change,
  shift: NamedShift,
  values: Pick<RequestRow, "id" | "user_id" | "note">,
): Promise<void> {
  const { list_id, hospital_id, starts_at, ends_at } = shift;
  await change.tx.insert(shiftRequests).values({
    ...values,
    list_id,
    hospital_id,
    starts_at,
    ends_at,
    shift_id: shift.id,
    agreed_terms: termsOf(shift),
    created_at: change.now,
  });
}

/** Records what happened to a request, and tells open screens. The shift's name follows `what`. */
export function noteRequest(
  change: Change,
  { list, shift }: ListedShift,
  userId: string,
  { action, what, reason = null }: { action: string; what: string; reason?: string | null },
): void {
  record(
    change,
    onShift(shift, userId),
    action,
    withReason(`${what} ${shiftName(shift, list.timezone)}`, reason),
  );
  touchRequests(change, list.id);
  if (change.actor?.id === userId) change.refresh.push({ topic: "requests", user_id: userId });
}
