/** Slots as a bar: solid where filled, outlined where requested, pale where empty. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme";

/** With more slots than this, each kind is one stretch instead of a segment for each slot. */
const MOST_SEGMENTS = 20;

export interface FillBarProps {
  slots: number;
  filled: number;
  pending?: number;
}

export function FillBar({ slots, filled, pending = 0 }: FillBarProps): ReactNode {
  const { primary, hairline, tones } = useColors();
  const requested = Math.min(pending, slots - filled);
  const kinds = [
    { name: "filled", count: filled, backgroundColor: primary, borderColor: primary },
    { name: "requested", count: requested, backgroundColor: tones.good.fill, borderColor: primary },
    {
      name: "empty",
      count: slots - filled - requested,
      backgroundColor: hairline,
      borderColor: hairline,
    },
  ];
  const segments = kinds.flatMap(({ name, count, ...paint }) => {
    const length = slots > MOST_SEGMENTS ? Math.min(count, 1) : count;
    return Array.from({ length }, (_, place) => ({
      key: `${name}${place}`,
      style: { ...paint, flex: count / length },
    }));
  });
  return (
    <View
      role="img"
      aria-label={`${filled} of ${slots} filled, ${pending} requested`}
      style={styles.bar}
    >
      {segments.map(({ key, style }) => (
        <View key={key} style={[styles.segment, style]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 3 },
  segment: { height: 6, minWidth: 4, borderWidth: 1, borderRadius: 2 },
});
