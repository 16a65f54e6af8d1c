/** The claims on a verification card, each with what can be decided about it. */

import type { Approval, ClaimStatus, VerificationCard } from "@wardwave/schemas";

export interface CardClaim {
  name: string;
  status: ClaimStatus;
  reason: string | null;
  /** Names this claim alone in a decision. */
  scope: Pick<Approval, "right" | "skill_ids">;
  canReject: boolean;
}

/** The right comes first. */
export function cardClaims({ right, skills }: VerificationCard): [CardClaim, ...CardClaim[]] {
  return [
    {
      name: "Admitting rights",
      status: right.status,
      reason: right.reason,
      scope: { right: true },
      canReject: right.status !== "rejected",
    },
    ...skills.map(({ skill, status, reason }) => ({
      name: skill.name,
      status,
      reason,
      scope: { skill_ids: [skill.id] },
      canReject: status === "pending" || (status === "verified" && right.status === "verified"),
    })),
  ];
}

export function rejectionVerb({ status }: CardClaim): string {
  return status === "verified" ? "Take back" : "Reject";
}
