/** What the hospital changed since the professional last looked, old beside new. */

import { termChanges, zonedMomentLabel } from "@wardwave/core";
import type { OfferedShift, Terms } from "@wardwave/schemas";
import { Card, Icon, Row, Text } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../lib/use-now";

export interface ChangesCardProps {
  shift: OfferedShift;
  was: Terms;
}

export function ChangesCard({ shift, was }: ChangesCardProps): ReactNode {
  const now = useNow();
  const zone = shift.hospital.timezone;
  const changes = termChanges(was, shift, zone);
  if (changes.length === 0) return null;

  return (
    <Card tone="changed" label="What changed" gap="sm">
      <Text variant="overline" color="changed" role="status">
        Changed {shift.changed_at && zonedMomentLabel(shift.changed_at, zone, now)}
      </Text>
      {changes.map((change) => (
        <Row
          key={change.label}
          accessible
          role="group"
          aria-label={`${change.label}: was ${change.was}, now ${change.now}`}
          align="baseline"
        >
          <Text variant="small" color="changed" style={styles.term}>
            {change.label}
          </Text>
          <Row grow wrap style={styles.values}>
            <Text color="changed" style={styles.old}>
              {change.was}
            </Text>
            <Row gap="xs" align="flex-start" style={styles.fresh}>
              <Icon name="arrow-right-thin" color="changed" />
              <Text variant="strong" color="changed">
                {change.now}
              </Text>
            </Row>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { minWidth: 38, flexShrink: 0 },
  values: { columnGap: 4, rowGap: 0 },
  old: { textDecorationLine: "line-through" },
  fresh: { flexShrink: 1 },
});
