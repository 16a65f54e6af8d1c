/** Preferred groups and their members. Leaving a group, or deleting it, takes back no invite. */

import { randomUUID } from "node:crypto";
import { admittingRights, groupMembers, preferredGroups } from "@wardwave/db";
import type { NewGroup } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { found, Refusal } from "../refusal";
import { requireHospital } from "./caller";
import { type Act, record } from "./change/change";
import type { Saved } from "./change/edits";
import { lockHospitals, lockLists } from "./change/locks";
import { isTakingRequests } from "./rules/booking";
import { inviteReached } from "./waves/invite";

type GroupRow = typeof preferredGroups.$inferSelect;

async function lockGroup(change: Act, groupId: string): Promise<GroupRow> {
  const thisGroup = eq(preferredGroups.id, groupId);
  const read = async () =>
    found((await change.tx.select().from(preferredGroups).where(thisGroup))[0], "group");
  const { hospital_id } = await read();
  requireHospital(change.actor, hospital_id);
  await lockHospitals(change, sql`select ${hospital_id}::uuid as hospital_id`, "alone");
  return read();
}

function noteGroup(
  change: Act,
  { hospital_id }: { hospital_id: string },
  summary: string,
  user_id?: string,
): void {
  record(change, { hospital_id, user_id }, "group_edited", summary);
  change.refresh.push({ topic: "groups", hospital_id });
}

export async function createGroup(
  change: Act,
  { id = randomUUID(), ...group }: NewGroup,
): Promise<Saved> {
  requireHospital(change.actor, group.hospital_id);
  const inserted = await change.tx
    .insert(preferredGroups)
    .values({ id, ...group, created_by: change.actor.id })
    .onConflictDoNothing()
    .returning();
  if (inserted.length > 0) noteGroup(change, group, `Created ${group.name}`);
  return { id, isNew: inserted.length > 0 };
}

export async function renameGroup(change: Act, groupId: string, name: string): Promise<void> {
  const group = await lockGroup(change, groupId);
  if (group.name === name) return;
  await change.tx.update(preferredGroups).set({ name }).where(eq(preferredGroups.id, groupId));
  await change.tx.execute(sql`update wave_steps
    set group_names[array_position(group_ids, ${groupId}::uuid)] = ${name}
    where ${groupId}::uuid = any(group_ids) and list_id in (
      select id from shift_lists where hospital_id = ${group.hospital_id} and ${isTakingRequests(change.now)}
    )`);
  noteGroup(change, group, `Renamed ${group.name} to ${name}`);
}

export async function deleteGroup(change: Act, groupId: string): Promise<void> {
  const group = await lockGroup(change, groupId);
  await change.tx.delete(preferredGroups).where(eq(preferredGroups.id, groupId));
  noteGroup(change, group, `Deleted ${group.name}`);
}

export async function addMember(change: Act, groupId: string, userId: string): Promise<void> {
  const { tx } = change;
  const group = await lockGroup(change, groupId);
  if ((await tx.$count(groupMembers, sql`group_id = ${groupId} and user_id = ${userId}`)) > 0)
    return;
  const right = sql`user_id = ${userId} and hospital_id = ${group.hospital_id} and status = 'verified'`;
  if ((await tx.$count(admittingRights, right)) === 0) {
    throw new Refusal("not_eligible", "A member needs verified admitting rights at this hospital.");
  }
  await tx.insert(groupMembers).values({ group_id: groupId, user_id: userId });
  noteGroup(change, group, `Added a member to ${group.name}`, userId);

  const invitingLists = await lockLists(
    change,
    sql`shift_lists.hospital_id = ${group.hospital_id} and ${isTakingRequests(change.now)}
      and exists (select from wave_steps where list_id = shift_lists.id and ${groupId}::uuid = any(group_ids))`,
  );
  await inviteReached(change, invitingLists, userId);
}

export async function removeMember(change: Act, groupId: string, userId: string): Promise<void> {
  const group = await lockGroup(change, groupId);
  const removed = await change.tx
    .delete(groupMembers)
    .where(sql`group_id = ${groupId} and user_id = ${userId}`)
    .returning();
  if (removed.length > 0) noteGroup(change, group, `Removed a member from ${group.name}`, userId);
}
