/** The fill count of a list and of each of its hospitals, which also choose the one to show. */

import type { Cover, List } from "@wardwave/schemas";
import { Chip, Column, FilterChip, Row, SPACE, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { Scope } from "./scope";

/** With more hospitals than this, they are chosen from a menu. */
const MOST_CHIPS = 4;

function fillOf(lists: readonly Cover[]): string {
  const total = (count: keyof Cover): string =>
    lists.reduce((sum, list) => sum + list[count], 0).toLocaleString("en");
  return `${total("filled")}/${total("slots")}`;
}

export interface HospitalChipsProps {
  lists: List[];
  scope: Scope;
  /** When requests close, while they are still taken. */
  closing: string | null;
  onChange: (hospitalId: string | undefined) => void;
}

export function HospitalChips({ lists, scope, closing, onChange }: HospitalChipsProps): ReactNode {
  const chosen = scope.lists.length === 1 ? scope.lead.hospital_id : undefined;
  const options = lists.map((list) => ({
    value: list.hospital_id,
    label: `${list.hospital.name} ${list.status === "cancelled" ? "(cancelled)" : fillOf([list])}`,
  }));
  const facts = [
    lists.length === 1 && scope.name,
    closing && (lists.length === 1 ? closing : `The list ${closing}`),
  ];

  return (
    <Column>
      {lists.length > MOST_CHIPS && (
        <Row>
          <FilterChip
            label="Hospital"
            allLabel={`All ${lists.length} hospitals ${fillOf(lists)}`}
            options={options}
            value={chosen}
            onChange={onChange}
          />
        </Row>
      )}
      {lists.length > 1 && lists.length <= MOST_CHIPS && (
        // Chips that wrapped could gain a line as their counts change, and push every row down.
        <ScrollView horizontal contentContainerStyle={styles.chips}>
          {[{ value: undefined, label: `All ${fillOf(lists)}` }, ...options].map(
            ({ value, label }) => (
              <Chip
                key={value ?? "all"}
                label={label}
                selected={value === chosen}
                onPress={() => onChange(value)}
              />
            ),
          )}
        </ScrollView>
      )}
      <Row>
        <Text variant="small" color="muted" numberOfLines={1} grow>
          {facts.filter(Boolean).join(" · ")}
        </Text>
        <Text variant="mono" numberOfLines={1}>
          {fillOf(scope.lists)} filled
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACE.sm } });
