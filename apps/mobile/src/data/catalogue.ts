/** The short collections that forms choose from. */

import type { UseQueryResult } from "@tanstack/react-query";
import type { Group, Hospital, Skill } from "@wardwave/schemas";
import type { Option } from "@wardwave/ui";
import { useAll } from "./use-read";

export function useSkills(): UseQueryResult<Skill[]> {
  return useAll("listSkills", {});
}

export function useHospitals(): UseQueryResult<Hospital[]> {
  return useAll("listHospitals", {});
}

export function useGroups(): UseQueryResult<Group[]> {
  return useAll("listGroups", {});
}

export function optionsOf(records: readonly { id: string; name: string }[] = []): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
