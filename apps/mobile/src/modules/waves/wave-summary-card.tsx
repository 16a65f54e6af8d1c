/** A list's waves in two lines. It opens the rest. */

import { Card, Column, Icon, Row, SPACE, Tag, Text, type Tone } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export interface WaveSummaryCardProps {
  title: string;
  detail?: string;
  warning?: string | null;
  warningTone?: Tone;
  /** It sits inside another card. */
  bare?: boolean;
  /** Spoken in place of its text. */
  label?: string;
  onPress: () => void;
}

export function WaveSummaryCard({
  title,
  detail,
  warning,
  warningTone = "caution",
  bare,
  label,
  onPress,
}: WaveSummaryCardProps): ReactNode {
  return (
    <Card raised onPress={onPress} label={label} style={bare && styles.bare}>
      <Row>
        <Icon name="waves" />
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-right" />
      </Row>
      {warning ? (
        <Row>
          <Tag tone={warningTone} icon="alert-outline" label={warning} />
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ bare: { borderWidth: 0, paddingVertical: SPACE.sm } });
