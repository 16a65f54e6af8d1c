/** Holds a state that has the whole window to itself. */

import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Centred({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.centred}>{children}</View>;
}

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: "center" } });
