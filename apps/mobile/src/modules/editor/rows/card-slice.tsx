/** One row's share of the outline that makes a section look like a single card. */

import { RADIUS, SPACE, useColors } from "@wardwave/ui";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** How far a section's text sits from its outline. */
export const CARD_INSET = 14;

export interface CardSliceProps extends ViewProps {
  first?: boolean;
  last?: boolean;
}

export function CardSlice({ first, last, style, ...rest }: CardSliceProps): ReactNode {
  const borderColor = useColors().hairline;
  const look = [styles.slice, first && styles.first, last && styles.last, { borderColor }, style];
  return <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  slice: { borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  last: {
    marginBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
});
