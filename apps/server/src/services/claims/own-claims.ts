/** A professional adds, removes or resends claims, and those who can decide them are told. */

import {
  adminHospitals,
  admittingRights,
  groupMembers,
  hospitals,
  userSkills,
  uuids,
} from "@wardwave/db";
import type { ClaimSelection, ClaimStatus } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { invalid } from "../../refusal";
import type { Act } from "../change/change";
import { requireSkills } from "../shifts/stored-shift";
import { type CardsChanged, changeClaims } from "./change-claims";
import { type Claims, claimsLabel, readClaims } from "./stored-claims";

type Selection = Required<ClaimSelection>;

function selectClaims(
  { skills, rights }: Claims,
  keep: (id: string, status: ClaimStatus) => boolean,
): Selection {
  return {
    skill_ids: skills.flatMap(({ skill_id, status }) => (keep(skill_id, status) ? skill_id : [])),
    hospital_ids: rights.flatMap(({ hospital_id, status }) =>
      keep(hospital_id, status) ? hospital_id : [],
    ),
  };
}

async function tellDeciders(change: Act, sent: Selection): Promise<void> {
  const { user, skills, rights } = await readClaims(change, change.actor.id);
  const sentSkills = skills.filter((claim) => sent.skill_ids.includes(claim.skill_id));
  const links = await change.tx
    .select()
    .from(adminHospitals)
    .where(sql`hospital_id = any(${uuids(rights.map((right) => right.hospital_id))})`);
  const who = user.name || user.email;

  for (const { hospital_id, name, status } of rights) {
    const claims = claimsLabel(sent.hospital_ids.includes(hospital_id), sentSkills);
    if (status === "rejected" || !claims) continue;
    change.notices.push({
      topic: "claims",
      userIds: links
        .filter((link) => link.hospital_id === hospital_id)
        .map((link) => link.admin_id),
      title: `${who} is waiting for verification`,
      line: `${who} asks ${name} to verify their ${claims}.`,
    });
  }
}

async function removeClaims(
  { tx, actor, refresh }: Act,
  { skill_ids, hospital_ids }: Selection,
): Promise<void> {
  const theirs = sql`user_id = ${actor.id}`;
  const atHospitals = sql`hospital_id = any(${uuids(hospital_ids)})`;
  await tx.delete(userSkills).where(sql`${theirs} and skill_id = any(${uuids(skill_ids)})`);
  await tx.delete(admittingRights).where(sql`${theirs} and ${atHospitals}`);
  await tx
    .delete(groupMembers)
    .where(sql`${theirs} and group_id in (select id from preferred_groups where ${atHospitals})`);
  refresh.push(...hospital_ids.map((hospital_id) => ({ topic: "groups" as const, hospital_id })));
}

/** Makes these claims pending, whether they are new or were decided before. */
async function sendClaims(change: Act, sent: Selection): Promise<void> {
  const { tx, actor } = change;
  const pending = { status: "pending", reason: null } as const;
  if (sent.skill_ids.length > 0) {
    await requireSkills(
      change,
      sent.skill_ids.map((id) => ["skill_ids", id]),
    );
    await tx
      .insert(userSkills)
      .values(sent.skill_ids.map((skill_id) => ({ user_id: actor.id, skill_id })))
      .onConflictDoUpdate({ target: [userSkills.user_id, userSkills.skill_id], set: pending });
  }
  if (sent.hospital_ids.length > 0) {
    const known = await tx.$count(hospitals, sql`id = any(${uuids(sent.hospital_ids)})`);
    if (known < sent.hospital_ids.length)
      throw invalid("hospital_ids", "There is no such hospital");
    await tx
      .insert(admittingRights)
      .values(sent.hospital_ids.map((hospital_id) => ({ user_id: actor.id, hospital_id })))
      .onConflictDoUpdate({
        target: [admittingRights.user_id, admittingRights.hospital_id],
        set: { ...pending, verified_by: null },
      });
  }
  await tellDeciders(change, sent);
}

function cardsOf(...selections: Selection[]): CardsChanged {
  return selections.some(({ skill_ids }) => skill_ids.length > 0)
    ? "all"
    : selections.flatMap(({ hospital_ids }) => hospital_ids);
}

/** Kept claims keep their status, unless `reverify` sends the verified ones back to pending. */
export async function replaceClaims(
  change: Act,
  claims: Claims,
  wanted: ClaimSelection,
  reverify: boolean,
): Promise<CardsChanged> {
  const held = selectClaims(claims, () => true);
  const settled = selectClaims(claims, (_, status) => !(reverify && status === "verified"));
  const { skill_ids = held.skill_ids, hospital_ids = held.hospital_ids } = wanted;
  const removed = selectClaims(
    claims,
    (id) => !skill_ids.includes(id) && !hospital_ids.includes(id),
  );
  const sent = {
    skill_ids: skill_ids.filter((id) => !settled.skill_ids.includes(id)),
    hospital_ids: hospital_ids.filter((id) => !settled.hospital_ids.includes(id)),
  };
  await removeClaims(change, removed);
  await sendClaims(change, sent);
  return reverify ? "all" : cardsOf(removed, sent);
}

export function resendClaims(
  change: Act,
  { skill_ids = [], hospital_ids = [] }: ClaimSelection,
): Promise<void> {
  return changeClaims(change, change.actor.id, null, async (claims) => {
    const named = [...skill_ids, ...hospital_ids];
    const sent = selectClaims(claims, (id, status) => status === "rejected" && named.includes(id));
    await sendClaims(change, sent);
    return cardsOf(sent);
  });
}
