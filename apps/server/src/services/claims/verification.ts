/** An administrator decides on a verification card: a right at their hospital, and skills. */

import { admittingRights, userSkills, uuids } from "@wardwave/db";
import type { Approval, Rejection } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { found, invalid, notAllowed, Refusal } from "../../refusal";
import { requireHospital } from "../caller";
import { type Act, record } from "../change/change";
import { requireVersion } from "../change/edits";
import { withReason } from "../requests/end-requests";
import { changeClaims } from "./change-claims";
import { claimsLabel, type RightClaim, type SkillClaim } from "./stored-claims";

interface Card {
  right: RightClaim;
  skills: SkillClaim[];
}

/** The part of a card that a decision covers. */
interface Scope {
  right: boolean;
  skills: SkillClaim[];
  /** The claims were named, not left to the default. */
  named: boolean;
}

interface Verdict {
  status: "verified" | "rejected";
  reason: string | null;
  defaultSkills(card: Card): SkillClaim[];
  requireAllowed(card: Card, scope: Scope): void;
}

function scopeOf(card: Card, { right, skill_ids }: Approval, verdict: Verdict): Scope {
  const named = right === true || skill_ids !== undefined;
  const skills = named
    ? card.skills.filter((claim) => skill_ids?.includes(claim.skill_id))
    : verdict.defaultSkills(card);
  const coversRight = named ? right === true : card.right.status !== "rejected";
  return {
    named,
    right: coversRight && card.right.status !== verdict.status,
    skills: skills.filter((claim) => claim.status !== verdict.status),
  };
}

async function decide(
  change: Act,
  cardId: string,
  decision: Approval,
  verdict: Verdict,
): Promise<void> {
  const { tx, actor } = change;
  const { status, reason } = verdict;
  const thisCard = eq(admittingRights.id, cardId);
  const { user_id, hospital_id } = found(
    (await tx.select().from(admittingRights).where(thisCard))[0],
    "card",
  );
  requireHospital(actor, hospital_id);

  await changeClaims(change, user_id, hospital_id, async ({ user, skills, rights }) => {
    const card = {
      skills,
      right: found(
        rights.find(({ id }) => id === cardId),
        "card",
      ),
    };
    const scope = scopeOf(card, decision, verdict);
    const unclaimed = decision.skill_ids?.some(
      (id) => !skills.some((claim) => claim.skill_id === id),
    );
    if (!scope.right && scope.skills.length === 0 && !unclaimed) return [];
    requireVersion(card.right, decision.version, "card");
    if (unclaimed) throw invalid("skill_ids", "They have not claimed this skill");
    verdict.requireAllowed(card, scope);

    if (scope.right) {
      await tx
        .update(admittingRights)
        .set({ status, reason, verified_by: status === "verified" ? actor.id : null })
        .where(thisCard);
    }
    await tx
      .update(userSkills)
      .set({ status, reason })
      .where(
        sql`user_id = ${user_id} and skill_id = any(${uuids(scope.skills.map((claim) => claim.skill_id))})`,
      );

    const claims = claimsLabel(scope.right, scope.skills);
    const summary = `${status === "verified" ? "Verified" : "Rejected"} ${claims} for ${user.name}`;
    record(change, { hospital_id, user_id }, status, withReason(summary, reason));
    change.notices.push({
      topic: "claims",
      userIds: [user_id],
      title: `Claim ${status} by ${card.right.name}`,
      line: `${card.right.name} has ${status} your claim to ${claims}.`,
      footer: reason ? `Reason: ${reason}\nYou can send it again from your profile.` : undefined,
    });
    return scope.skills.length > 0 ? "all" : [hospital_id];
  });
}

export function approveVerification(
  change: Act,
  cardId: string,
  approval: Approval,
): Promise<void> {
  return decide(change, cardId, approval, {
    status: "verified",
    reason: null,
    defaultSkills: (card) => card.skills.filter((claim) => claim.status === "pending"),
    requireAllowed(card, scope) {
      const covered = scope.right ? [card.right, ...scope.skills] : scope.skills;
      if (covered.some((claim) => claim.status === "rejected")) {
        throw new Refusal("not_pending", "This was rejected. They need to send it again first.");
      }
    },
  });
}

/** A skill counts at every hospital, so it is rejected only by name. */
export function rejectVerification(
  change: Act,
  cardId: string,
  rejection: Rejection,
): Promise<void> {
  return decide(change, cardId, rejection, {
    status: "rejected",
    reason: rejection.reason,
    defaultSkills: () => [],
    requireAllowed({ right }, scope) {
      if (!scope.named && right.status === "verified") {
        throw new Refusal(
          "not_pending",
          "This right is already verified. Name it to take it back.",
        );
      }
      const takesSkillBack = scope.skills.some((claim) => claim.status === "verified");
      if (takesSkillBack && right.status !== "verified") throw notAllowed();
    },
  });
}
