/** A plan that has yet to be sent, with how many it would reach. */

import { planLabel, reachLabel, reachWarning } from "@wardwave/core";
import type { Hospital, PlanOutline, Reach } from "@wardwave/schemas";
import type { ReactNode } from "react";
import { useGroups } from "../../data/catalogue";
import { WaveSummaryCard } from "./wave-summary-card";

export interface PlanCardProps {
  hospital: Hospital;
  plan: PlanOutline;
  reach: Reach | undefined;
  /** Why the plan was refused. */
  problem?: string;
  bare?: boolean;
  onPress: () => void;
}

export function PlanCard({ hospital, plan, reach, problem, ...rest }: PlanCardProps): ReactNode {
  const title = planLabel(plan, useGroups().data ?? [], hospital.timezone);
  const detail = reach && reachLabel(plan, reach);
  const warning = problem ?? (reach && reachWarning(plan, reach));
  return (
    <WaveSummaryCard
      title={title}
      detail={detail ?? "Choose who is invited first"}
      warning={warning}
      warningTone={problem ? "urgent" : "caution"}
      {...rest}
    />
  );
}
