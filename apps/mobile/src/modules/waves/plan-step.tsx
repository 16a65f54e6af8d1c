/** One rung of the ladder in the wave plan editor. */

import { counted } from "@wardwave/core";
import { Column, IconButton, Row, SPACE, Tag, Text, useColors } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface PlanStepProps {
  /** Counted from 1. */
  position: number;
  title: string;
  /** How many more people it invites, once that is known. */
  reach: number | undefined;
  /** It is not scheduled, so its reach is only what it could add. */
  unscheduled?: boolean;
  onRemove?: () => void;
  children?: ReactNode;
}

export function PlanStep({
  position,
  title,
  reach,
  unscheduled,
  onRemove,
  children,
}: PlanStepProps): ReactNode {
  const colors = useColors();
  const reached = counted(reach ?? 0, position === 1 ? "professional" : "more professional");
  const empty = reach === 0 && !unscheduled;

  return (
    <Column role="group" aria-label={`Wave ${position}`} style={styles.step}>
      <Row>
        <View style={[styles.number, { borderColor: colors.outline }]}>
          <Text variant="smallStrong">{position}</Text>
        </View>
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          {reach !== undefined && (
            <Text variant={empty ? "smallStrong" : "small"} color={empty ? "caution" : "muted"}>
              {empty ? "Will reach nobody" : `${unscheduled ? "Could" : "Will"} reach ${reached}`}
            </Text>
          )}
        </Column>
        {position === 1 && <Tag tone="waiting" label="On publishing" />}
        {onRemove && (
          <IconButton icon="close" label={`Remove wave ${position}`} onPress={onRemove} />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACE.xs },
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: 28,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
