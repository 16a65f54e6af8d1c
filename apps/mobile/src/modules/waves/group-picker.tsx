/** Chooses among a hospital's preferred groups. */

import { Chip, ChipRow, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { QueryState } from "../../components/query-state";
import { useGroups } from "../../data/catalogue";
import { toggled } from "../../lib/toggled";

export interface GroupPickerProps {
  hospitalId: string;
  value: string[];
  onChange: (groupIds: string[]) => void;
  /** Groups that another wave already has. */
  exclude?: string[];
}

export function GroupPicker({
  hospitalId,
  value,
  onChange,
  exclude = [],
}: GroupPickerProps): ReactNode {
  return (
    <QueryState query={useGroups()}>
      {(groups) => {
        const here = groups.filter((group) => group.hospital_id === hospitalId);
        const deleted = value.filter((id) => !here.some((group) => group.id === id));
        const choices = [
          ...here.filter(({ id }) => value.includes(id) || !exclude.includes(id)),
          ...deleted.map((id) => ({ id, name: "Deleted group" })),
        ];
        if (choices.length === 0) {
          return (
            <Text variant="small" color="muted">
              {here.length === 0
                ? "This hospital has no preferred groups yet. Make one in Groups."
                : "Every group is already in a wave."}
            </Text>
          );
        }
        return (
          <ChipRow wrap>
            {choices.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                icon={value.includes(id) ? "check" : "plus"}
                selected={value.includes(id)}
                onPress={() => onChange(toggled(value, id))}
              />
            ))}
          </ChipRow>
        );
      }}
    </QueryState>
  );
}
