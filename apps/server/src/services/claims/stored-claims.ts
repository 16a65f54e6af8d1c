/** Reads a person's claims, with the names that messages need. */

import { listed } from "@wardwave/core";
import { admittingRights, hospitals, skills, userSkills, users } from "@wardwave/db";
import type { ClaimStatus } from "@wardwave/schemas";
import { eq } from "drizzle-orm";
import { found } from "../../refusal";
import type { Change } from "../change/change";

export interface Claim {
  /** The skill's or the hospital's. */
  name: string;
  status: ClaimStatus;
}

export type SkillClaim = Claim & { skill_id: string };
export type RightClaim = Claim & { hospital_id: string; id: string; version: number };

export interface Claims {
  user: typeof users.$inferSelect;
  skills: SkillClaim[];
  rights: RightClaim[];
}

/** "admitting rights and skills in Anaesthetics and Surgery" */
export function claimsLabel(right: boolean, claimed: readonly Claim[]): string {
  const noun = claimed.length === 1 ? "skill" : "skills";
  return listed([
    ...(right ? ["admitting rights"] : []),
    ...(claimed.length > 0 ? [`${noun} in ${listed(claimed.map(({ name }) => name))}`] : []),
  ]);
}

export async function readClaims({ tx }: Change, userId: string): Promise<Claims> {
  const { id, hospital_id, status, version } = admittingRights;
  return {
    user: found((await tx.select().from(users).where(eq(users.id, userId)))[0], "account"),
    skills: await tx
      .select({ skill_id: skills.id, name: skills.name, status: userSkills.status })
      .from(userSkills)
      .innerJoin(skills, eq(skills.id, userSkills.skill_id))
      .where(eq(userSkills.user_id, userId))
      .orderBy(skills.name),
    rights: await tx
      .select({ id, hospital_id, status, version, name: hospitals.name })
      .from(admittingRights)
      .innerJoin(hospitals, eq(hospitals.id, hospital_id))
      .where(eq(admittingRights.user_id, userId)),
  };
}
