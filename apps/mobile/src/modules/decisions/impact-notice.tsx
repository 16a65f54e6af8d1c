/** Says who a change would tell, before it is made. */

import { impactLines } from "@wardwave/core";
import type { Rehearsal } from "@wardwave/schemas";
import { Notice } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOnline } from "../../data/connectivity";
import { errorText } from "../../data/error-text";
import { useNow } from "../../lib/use-now";
import { useRehearsal } from "./use-rehearsal";

export interface ImpactNoticeProps {
  change: Rehearsal;
  zone: string;
}

export function ImpactNotice({ change, zone }: ImpactNoticeProps): ReactNode {
  const { impact, error } = useRehearsal(change);
  const now = useNow();
  if (!useOnline()) return null;
  if (error) return <Notice tone="caution" message={errorText(error)} />;
  return (
    <Notice
      icon="bell-outline"
      message={impact ? impactLines(impact, zone, now).join("\n") : "Checking who will be told…"}
    />
  );
}
