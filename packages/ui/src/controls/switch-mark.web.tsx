/** A picture of a switch. A real one would be a second control inside its row. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme";
import type { SwitchMarkProps } from "./switch-mark";

export function SwitchMark({ value }: SwitchMarkProps): ReactNode {
  const { primary, outline, background } = useColors();
  return (
    <View style={[styles.track, { backgroundColor: value ? primary : outline }]}>
      <View style={[styles.thumb, { backgroundColor: background }, value && styles.on]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderRadius: 13 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  on: { alignSelf: "flex-end" },
});
