/** Checkboxes, radios and switches. The whole row is the target. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { Column } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { RADIUS, SPACE, TARGET } from "../tokens";
import { SwitchMark } from "./switch-mark";

export interface ChoiceProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface ChoiceRowProps extends ChoiceProps {
  kind: "checkbox" | "radio" | "switch";
  mark?: IconName;
  /** The label is only spoken. */
  bare?: boolean;
}

function ChoiceRow({
  kind,
  mark,
  bare,
  label,
  detail,
  value,
  onChange,
  disabled,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={kind}
      label={bare ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(kind === "radio" || !value)}
      style={[styles.row, bare && styles.bare, disabled && (bare ? styles.faint : styles.faded)]}
    >
      {mark && <Icon name={mark} size={24} color={value ? "primary" : "muted"} />}
      {!bare && (
        <Column gap="none" grow>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      )}
      {kind === "switch" && <SwitchMark value={value} />}
    </Touchable>
  );
}

function boxFor(value: boolean): IconName {
  return value ? "checkbox-marked" : "checkbox-blank-outline";
}

export function CheckRow(props: ChoiceProps): ReactNode {
  return <ChoiceRow {...props} kind="checkbox" mark={boxFor(props.value)} />;
}

export function Checkbox(props: ChoiceProps): ReactNode {
  return <ChoiceRow {...props} bare kind="checkbox" mark={boxFor(props.value)} />;
}

export function RadioRow(props: ChoiceProps): ReactNode {
  return (
    <ChoiceRow {...props} kind="radio" mark={props.value ? "radiobox-marked" : "radiobox-blank"} />
  );
}

export function SwitchRow(props: ChoiceProps): ReactNode {
  return <ChoiceRow {...props} kind="switch" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  bare: { width: TARGET, justifyContent: "center" },
  // With no words beside it, only its paleness says that it is off limits.
  faint: { opacity: 0.25 },
  faded: { opacity: 0.6 },
});
