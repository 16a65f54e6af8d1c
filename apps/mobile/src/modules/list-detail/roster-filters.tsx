/** Narrows a long list to a person, ward or skill, or to the shifts that need something. */

import type { RosterFilter, RosterFocus } from "@wardwave/core";
import { Column, IconButton, type Option, Row, SearchField, Segmented } from "@wardwave/ui";
import type { ReactNode } from "react";

const FOCUSES: Option<RosterFocus | undefined>[] = [
  { value: undefined, label: "All shifts" },
  { value: "unfilled", label: "Unfilled" },
  { value: "to_decide", label: "To decide" },
];

export interface RosterFiltersProps {
  value: RosterFilter;
  /** Null puts the filters away. */
  onChange: (value: RosterFilter | null) => void;
}

export function RosterFilters({ value, onChange }: RosterFiltersProps): ReactNode {
  return (
    <Column>
      <Row gap="xs">
        <Column grow>
          <SearchField
            label="Name, ward or skill"
            value={value.text}
            onChangeText={(text) => onChange({ ...value, text })}
          />
        </Column>
        <IconButton
          icon="chevron-up"
          label="Clear and hide the filters"
          onPress={() => onChange(null)}
        />
      </Row>
      <Segmented
        label="Shifts to show"
        options={FOCUSES}
        value={value.focus}
        onChange={(focus) => onChange({ ...value, focus })}
      />
    </Column>
  );
}
