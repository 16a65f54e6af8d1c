/** The ground behind an overlay, and the centred panel that sits on it. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../theme";
import { RADIUS, SPACE } from "../tokens";

export interface ScrimProps {
  onPress: () => void;
  clear?: boolean;
}

/** Takes taps but never the keyboard's focus. */
export function Scrim({ onPress, clear }: ScrimProps): ReactNode {
  const { scrim } = useColors();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a touch browser would go on to click whatever was underneath.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, !clear && { backgroundColor: scrim }]}
    />
  );
}

export interface PanelProps {
  maxWidth: number;
  onDismiss: () => void;
  children: ReactNode;
}

export function Panel({ maxWidth, onDismiss, children }: PanelProps): ReactNode {
  const { background, hairline } = useColors();
  return (
    <View style={styles.stage}>
      <Scrim onPress={onDismiss} />
      <View
        style={[styles.panel, { maxWidth, backgroundColor: background, borderColor: hairline }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  panel: {
    width: "100%",
    flexShrink: 1,
    padding: SPACE.sm,
    paddingTop: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});
