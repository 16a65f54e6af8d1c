/** Rows and columns, spaced by the tokens. */

import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "../tokens";

export interface ColumnProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
}

export function Column({ gap = "sm", grow, style, ...rest }: ColumnProps): ReactNode {
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...rest} />;
}

export interface RowProps extends ColumnProps {
  wrap?: boolean;
  spread?: boolean;
  align?: ViewStyle["alignItems"];
}

export function Row({ wrap, spread, align = "center", style, ...rest }: RowProps): ReactNode {
  const layout = [styles.row, { alignItems: align }, wrap && styles.wrap, spread && styles.spread];
  return <Column style={[layout, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
