/** A professional's claims as one list, and what a change to their profile would cost them. */

import type { ClaimStatus, Me, ProfileChanges } from "@wardwave/schemas";
import { listed } from "./sentences";

export interface OwnClaim {
  field: "skill_ids" | "hospital_ids";
  id: string;
  name: string;
  status: ClaimStatus;
  reason: string | null;
}

export function claimsOf({ skills, rights }: Pick<Me, "skills" | "rights">): OwnClaim[] {
  return [...skills, ...rights].map((claim) => {
    const { id, name } = "skill" in claim ? claim.skill : claim.hospital;
    const field = "skill" in claim ? "skill_ids" : "hospital_ids";
    return { field, id, name, status: claim.status, reason: claim.reason };
  });
}

/** What to say before saving, or null if nothing that is verified would be lost. */
export function verificationLoss(
  me: Pick<Me, "skills" | "rights" | "reg_number">,
  changes: ProfileChanges,
): string | null {
  const verified = claimsOf(me).filter(({ status }) => status === "verified");
  const removed = verified.filter(({ field, id }) => changes[field]?.includes(id) === false);
  const renumbered = changes.reg_number !== undefined && changes.reg_number !== me.reg_number;
  const losses = [
    removed.length > 0 &&
      `You will no longer be verified for ${listed(removed.map(({ name }) => name))}.`,
    renumbered &&
      verified.length > removed.length &&
      "A new registration number sends your verified skills and admitting rights back for verification.",
  ].filter(Boolean);
  return losses.length > 0
    ? `${losses.join(" ")} Pending requests that depend on this are declined. Confirmed shifts stay.`
    : null;
}
