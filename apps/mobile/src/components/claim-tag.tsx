/** Where a claim to a skill or an admitting right stands. */

import type { ClaimStatus } from "@wardwave/schemas";
import { Tag, type TagProps } from "@wardwave/ui";
import type { ReactNode } from "react";

const TAGS: Record<ClaimStatus, TagProps> = {
  pending: { label: "Pending", tone: "waiting" },
  verified: { label: "Verified", tone: "good" },
  rejected: { label: "Rejected", tone: "urgent" },
};

export interface ClaimTagProps {
  status: ClaimStatus;
}

export function ClaimTag({ status }: ClaimTagProps): ReactNode {
  return <Tag {...TAGS[status]} />;
}
