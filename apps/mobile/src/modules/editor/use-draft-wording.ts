/** Names for the skills and groups that a draft holds only by id. */

import { type DraftWording, planLabel } from "@wardwave/core";
import { useMemo } from "react";
import { useGroups, useSkills } from "../../data/catalogue";

export function useDraftWording(): DraftWording {
  const skills = useSkills().data;
  const groups = useGroups().data;
  return useMemo(() => {
    const names = new Map(skills?.map(({ id, name }) => [id, name]));
    return {
      skill: (id) => names.get(id) ?? "A skill",
      plan: ({ plan, hospital }) => planLabel(plan, groups ?? [], hospital.timezone),
    };
  }, [skills, groups]);
}
