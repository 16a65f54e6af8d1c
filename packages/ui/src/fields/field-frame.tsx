/** The outline that every field shares, with its label inside and its error underneath. */

import type { ReactNode } from "react";
import { StyleSheet, type TextStyle, useWindowDimensions, View } from "react-native";
import { Column } from "../basics/stacks";
import { Text } from "../basics/text";
import { useColors } from "../theme";
import { FONT, RADIUS, TYPE } from "../tokens";

export interface FieldNoteProps {
  error?: string;
  hint?: string;
}

export interface FieldProps extends FieldNoteProps {
  label: string;
  grow?: boolean;
}

const INSET = 12;
const LABEL_TOP = 7;
const FOCUS_RING_WIDTH = 2;

/** The style of the control inside a FieldFrame. It fills the outline, so all of that is a target. */
export function useFieldStyle(error: string | undefined, active = false): TextStyle {
  const colors = useColors();
  const labelHeight = TYPE.caption.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  const restingBorder = active ? colors.primary : colors.outline;
  return {
    minHeight: 52,
    paddingTop: LABEL_TOP + labelHeight,
    paddingBottom: 6,
    paddingLeft: INSET,
    paddingRight: INSET,
    borderWidth: 1,
    borderStyle: "solid",
    borderRadius: RADIUS.md,
    borderColor: error ? colors.danger : restingBorder,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONT.text,
    // Safari on a phone zooms in on a field with smaller text.
    fontSize: 16,
  };
}

export function FieldNote({ error, hint }: FieldNoteProps): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text variant="small" color={error ? "danger" : "muted"} role={error ? "alert" : undefined}>
      {error || hint}
    </Text>
  );
}

export interface FieldFrameProps extends FieldProps {
  /** The control, which must carry the label for screen readers. */
  children: ReactNode;
  /** Makes the label's background opaque, because multiline text scrolls behind it. */
  multiline?: boolean;
}

export function FieldFrame({
  label,
  error,
  hint,
  grow,
  multiline,
  children,
}: FieldFrameProps): ReactNode {
  const { background } = useColors();
  return (
    <Column gap="xs" style={grow && styles.grow}>
      {children}
      <View aria-hidden style={[styles.label, multiline && { backgroundColor: background }]}>
        <Text variant="caption" color={error ? "danger" : "muted"} numberOfLines={1}>
          {label}
        </Text>
      </View>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, alignSelf: "flex-start" },
  label: {
    position: "absolute",
    top: FOCUS_RING_WIDTH,
    paddingTop: LABEL_TOP - FOCUS_RING_WIDTH,
    left: INSET + 1,
    right: INSET,
    zIndex: 1,
    pointerEvents: "none",
  },
});
