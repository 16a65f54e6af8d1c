/** Changes a shift, and deals with everyone whom that affects. */

import { counted, sameSpan, termChanges, termsOf } from "@wardwave/core";
import { shiftRequests, users } from "@wardwave/db";
import { type ShiftChanges, type ShiftFields, spanProblem } from "@wardwave/schemas";
import { eq, type SQL, sql } from "drizzle-orm";
import { invalid, Refusal } from "../../refusal";
import { type Act, onShift, record } from "../change/change";
import { differences, requireNotCancelled, requireVersion } from "../change/edits";
import { lockPeople } from "../change/locks";
import { reviseIfDraft } from "../lists/list-state";
import { changed, changeSentence, shiftName } from "../messages/shift-notices";
import { settleIfFull } from "../requests/book";
import { hospitalsNearby, refreshHospitals } from "../requests/nearby";
import { isActive, wouldOverlap } from "../rules/booking";
import { shiftReminderAt } from "../rules/reminder-times";
import { advanceLists } from "../waves/advance";
import { requireFutureStart } from "./add-shift";
import { offerNewWork } from "./offer";
import {
  type ListedShift,
  lockManagedShift,
  type NamedShift,
  requireSkills,
  updateShift,
} from "./stored-shift";

interface Requester {
  id: string;
  name: string;
  confirmed: boolean;
  /** They are confirmed, and the new times would overlap another of their shifts. */
  clashes: boolean;
  nearby: string[];
}

function confirmedOn(shift: NamedShift): SQL {
  return sql`shift_requests.shift_id = ${shift.id} and shift_requests.status = 'confirmed'`;
}

function readRequesters({ tx }: Act, after: NamedShift): Promise<Requester[]> {
  return tx
    .select({
      id: users.id,
      name: users.name,
      confirmed: sql<boolean>`${confirmedOn(after)}`,
      clashes: sql<boolean>`${confirmedOn(after)} and ${wouldOverlap(after.starts_at, after.ends_at)}`,
      nearby: hospitalsNearby,
    })
    .from(shiftRequests)
    .innerJoin(users, eq(users.id, shiftRequests.user_id))
    .where(sql`shift_requests.shift_id = ${after.id} and ${isActive}`);
}

function requireNobodyWronged(
  before: NamedShift,
  after: NamedShift,
  requesters: Requester[],
): void {
  if (after.skill_id !== before.skill_id && requesters.length > 0) {
    throw new Refusal("has_requests", "The skill cannot change while the shift has requests.");
  }
  if (after.slots < after.filled) {
    const people = counted(after.filled, "person is", "people are");
    throw new Refusal(
      "below_filled",
      `${people} confirmed. Release someone before lowering the slots.`,
    );
  }
  const clash = requesters.find((requester) => requester.clashes);
  if (clash) {
    throw new Refusal("overlap", `These times overlap another confirmed shift of ${clash.name}.`);
  }
}

function describe(before: NamedShift, { shift, list }: ListedShift): string {
  const others = [
    { label: "Skill", was: before.skill_name, now: shift.skill_name },
    { label: "Slots", was: `${before.slots}`, now: `${shift.slots}` },
  ].filter(({ was, now }) => was !== now);
  const changes = [...termChanges(before, shift, list.timezone), ...others];
  return [`Edited ${shiftName(before, list.timezone)}`, ...changes.map(changeSentence)].join(". ");
}

async function followMovedTimes(
  change: Act,
  shift: NamedShift,
  requesters: Requester[],
): Promise<void> {
  const moved = await change.tx
    .update(shiftRequests)
    .set({ remind_at: shiftReminderAt(sql`shift_requests.confirmed_at`) })
    .where(confirmedOn(shift))
    .returning({ nearby: hospitalsNearby });
  refreshHospitals(change, [...requesters, ...moved]);
}

async function saveEdits(
  change: Act,
  { list, shift }: ListedShift,
  edits: Partial<ShiftFields>,
): Promise<void> {
  const published = list.status !== "draft";
  const termsChanged = termChanges(shift, { ...shift, ...edits }, list.timezone).length > 0;
  if (edits.skill_id) {
    const names = await requireSkills(change, [["skill_id", edits.skill_id]]);
    shift.skill_name = names.get(edits.skill_id) ?? shift.skill_name;
  }
  await updateShift(change, shift, {
    ...edits,
    version: shift.version + 1,
    ...(published && termsChanged && { changed_at: change.now, previous_terms: termsOf(shift) }),
    ...(published && edits.starts_at && { awaiting_start: true }),
  });
  await reviseIfDraft(change, list);
}

export async function editShift(
  change: Act,
  shiftId: string,
  { version, ...wanted }: ShiftChanges,
): Promise<void> {
  const listed = await lockManagedShift(change, shiftId);
  const { list, shift } = listed;
  const edits = differences(shift, wanted);
  if (!edits) return;
  requireNotCancelled(shift, "shift");
  requireVersion(shift, version, "shift");

  const before = { ...shift };
  const after = { ...shift, ...edits };
  const moved = !sameSpan(before, after);
  const problem = spanProblem(after);
  if (problem) throw invalid("ends_at", problem);
  if (edits.starts_at) requireFutureStart(change, list, edits.starts_at);
  if (moved)
    await lockPeople(
      change,
      sql`array(select user_id from shift_requests where ${confirmedOn(shift)})`,
    );
  const requesters = await readRequesters(change, after);
  requireNobodyWronged(before, after, requesters);

  await saveEdits(change, listed, edits);
  record(change, onShift(shift), "shift_edited", describe(before, listed));
  if (list.status === "draft") return;

  const changes = termChanges(before, shift, list.timezone);
  if (changes.length > 0) {
    // An edit that fills the shift declines the others, who then have nothing to acknowledge.
    const staying = requesters.filter(({ confirmed }) => confirmed || shift.status === "open");
    change.notices.push({ ...changed(listed, changes), userIds: staying.map(({ id }) => id) });
  }
  if (moved) await followMovedTimes(change, shift, requesters);
  await settleIfFull(change, listed);

  const wasOutOfReach = before.status === "filled" || before.starts_at <= change.now;
  const isOnOffer = shift.status === "open" && shift.starts_at > change.now;
  if (isOnOffer && (wasOutOfReach || edits.skill_id)) await offerNewWork(change, listed);
  else if (before.status === "filled") await advanceLists(change, [list]);
}
