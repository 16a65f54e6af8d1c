/** Text in one of the look's variants. */

import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { type Ink, useInk } from "../theme";
import { type TextVariant, TYPE } from "../tokens";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  grow?: boolean;
}

export function Text({ variant = "body", color, grow, style, ...rest }: TextProps): ReactNode {
  const ink = useInk(color ?? (variant === "overline" ? "muted" : "text"));
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], grow ? styles.grow : styles.shrink, { color: ink }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, grow: { flex: 1 }, shrink: { flexShrink: 1 } });
