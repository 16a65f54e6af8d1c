/** The phone's own switch, only as a picture: its row takes the press and speaks for it. */

import type { ReactNode } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";

export interface SwitchMarkProps {
  value: boolean;
}

export function SwitchMark({ value }: SwitchMarkProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={value} />
    </View>
  );
}
