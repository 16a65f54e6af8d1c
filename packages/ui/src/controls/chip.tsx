/** Chips that choose or filter, and the row that holds them. */

import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { Row } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { useColors, useIsWide } from "../theme";
import { RADIUS, SPACE, TARGET } from "../tokens";

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows that a press opens more choices. */
  dropdown?: boolean;
  onClear?: () => void;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  ref?: Ref<View>;
}

export function Chip({
  label,
  selected,
  dropdown,
  onClear,
  icon,
  accessibilityLabel,
  ...rest
}: ChipProps): ReactNode {
  const { tones, outline } = useColors();
  const ink = selected ? "good" : "text";
  const ground = selected
    ? { backgroundColor: tones.good.fill, borderColor: tones.good.fill }
    : { borderColor: outline };
  return (
    <View style={[styles.chip, ground, rest.disabled && styles.faded]}>
      <Touchable
        {...rest}
        chosen={selected}
        label={accessibilityLabel ?? label}
        style={[styles.part, onClear && styles.beforeClear]}
      >
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text
          variant={selected ? "strong" : "body"}
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {dropdown && !onClear && <Icon name="menu-down" color={ink} />}
      </Touchable>
      {onClear && (
        <Touchable label={`Clear ${label}`} onPress={onClear} style={styles.part}>
          <Icon name="close" size={16} color={ink} />
        </Touchable>
      )}
    </View>
  );
}

export interface ChipRowProps {
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap, children }: ChipRowProps): ReactNode {
  // A mouse cannot swipe.
  const wide = useIsWide();
  if (wrap || wide) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row", maxWidth: 280, borderWidth: 1, borderRadius: RADIUS.md },
  part: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TARGET,
    minWidth: TARGET,
    margin: -1,
    paddingHorizontal: 13,
    borderRadius: RADIUS.md,
  },
  beforeClear: { paddingRight: 0, marginRight: -SPACE.xs },
  label: { fontSize: 14 },
  faded: { opacity: 0.5 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  scrolled: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
