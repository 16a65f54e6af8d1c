/** A choice of one among a few, all in view. */

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { useColors } from "../theme";
import { RADIUS, SPACE, TARGET } from "../tokens";
import type { Option } from "./option";

export interface SegmentedProps<Value> {
  /** Only spoken. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const { outline, tones } = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: outline }]}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor: outline },
              chosen && { backgroundColor: tones.good.fill },
            ]}
          >
            <Text
              variant={chosen ? "strong" : "body"}
              color={chosen ? "good" : "text"}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderWidth: 1, borderRadius: RADIUS.md, overflow: "hidden" },
  segment: { flex: 1, minHeight: TARGET, justifyContent: "center", padding: SPACE.xs },
  label: { fontSize: 14, textAlign: "center" },
});
