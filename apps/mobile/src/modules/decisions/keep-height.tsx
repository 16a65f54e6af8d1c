/** A box that never gets shorter, so that live changes inside it pull nothing up from below. */

import { type ReactNode, useState } from "react";
import { View } from "react-native";

export interface KeepHeightProps {
  children: ReactNode;
}

export function KeepHeight({ children }: KeepHeightProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number }>();
  return (
    <View
      style={{ minHeight: size?.height }}
      onLayout={({ nativeEvent: { layout } }) =>
        // A new width wraps the text anew, so the old height no longer applies.
        setSize(size && size.width !== layout.width ? { width: layout.width, height: 0 } : layout)
      }
    >
      {children}
    </View>
  );
}
