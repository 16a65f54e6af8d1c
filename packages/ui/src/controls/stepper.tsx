/** A small whole number, changed one at a time. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { FieldNote } from "../fields/field-frame";
import { IconButton } from "./button";

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
}

export function Stepper({ label, value, min, max, onChange, error }: StepperProps): ReactNode {
  const noun = label.toLowerCase();
  return (
    <Column gap="xs">
      <Row role="group" aria-label={label}>
        <Text variant="strong" grow>
          {label}
        </Text>
        <IconButton
          outlined
          icon="minus"
          label={`Fewer ${noun}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="figure" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          outlined
          icon="plus"
          label={`More ${noun}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
      <FieldNote error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 30, textAlign: "center" } });
