/** Edits one hospital's waves, and can give the list's other hospitals the same. */

import { listed, planAtHospital, reachQuestionOf, withPlan } from "@wardwave/core";
import type { Hospital, PlanOutline } from "@wardwave/schemas";
import { toast } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useGroups } from "../../../data/catalogue";
import { PlanSheet } from "../../waves/plan-sheet";
import type { TaskProps } from "./task-props";

export interface SectionPlanSheetProps extends TaskProps {
  hospital: Hospital;
}

export function SectionPlanSheet({
  session,
  draft,
  hospital,
  onClose,
}: SectionPlanSheetProps): ReactNode {
  const groups = useGroups().data ?? [];
  const section = draft.sections.find((each) => each.hospital.id === hospital.id);
  if (!section) return null;

  function save(plan: PlanOutline, everywhere: boolean): void {
    const unchanged: string[] = [];
    for (const each of draft.sections.filter((one) => everywhere || one === section)) {
      const own = each === section ? plan : planAtHospital(plan, each.hospital.id, groups);
      if (own) session.edit((current) => withPlan(current, each.id, own));
      else unchanged.push(each.hospital.name);
    }
    if (unchanged.length > 0) {
      toast.error(`Not changed at ${listed(unchanged)}: no groups of those names`);
    }
  }

  return (
    <PlanSheet
      hospital={hospital}
      skillIds={reachQuestionOf(section).skill_ids}
      deadline={draft.deadline}
      initial={section.plan}
      shareable={draft.sections.length > 1}
      onSave={save}
      onClose={onClose}
    />
  );
}
