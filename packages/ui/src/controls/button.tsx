/** Buttons. A label wraps where Paper's own would cut it short, and a disabled one says why. */

import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Icon, type IconName } from "../basics/icon";
import { Column } from "../basics/stacks";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { useColors } from "../theme";
import { RADIUS, SPACE, TARGET } from "../tokens";

/** A button's words and effect, for components that draw the button themselves. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  loading?: boolean;
  disabledReason?: string | null;
}

export interface ButtonProps extends ButtonAction {
  variant?: "filled" | "outlined" | "text";
  icon?: IconName;
  compact?: boolean;
  grow?: boolean;
  danger?: boolean;
  /** For when the reason is already on the screen. */
  hideReason?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  compact,
  grow,
  danger,
  loading,
  disabledReason,
  hideReason,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const hue = danger ? "danger" : "primary";
  const activeInk = variant === "filled" ? "onPrimary" : hue;
  const ink = disabledReason ? "muted" : activeInk;
  const ground = {
    filled: { backgroundColor: disabledReason ? colors.hairline : colors[hue] },
    outlined: { borderWidth: 1, borderColor: disabledReason ? colors.hairline : colors.outline },
    text: null,
  }[variant];

  return (
    <Column gap="xs" style={grow ? styles.grow : styles.shrink}>
      <View style={[styles.ground, ground]}>
        <Touchable
          label={accessibilityLabel ?? label}
          accessibilityHint={disabledReason ?? undefined}
          aria-busy={loading}
          disabled={Boolean(disabledReason) || loading}
          onPress={onPress}
          rippleColor={`${colors[activeInk]}33`}
          style={[
            styles.button,
            compact && styles.compact,
            variant === "text" && styles.bare,
            variant === "outlined" && styles.overBorder,
            grow && styles.snug,
          ]}
        >
          {loading && <ActivityIndicator aria-hidden size={16} color={colors[ink]} />}
          {icon && !loading && <Icon name={icon} color={ink} />}
          <Text variant="strong" color={ink} style={[styles.label, compact && styles.compactLabel]}>
            {label}
          </Text>
        </Touchable>
      </View>
      {disabledReason && !hideReason ? (
        <Text variant="small" color="muted" style={styles.label}>
          {disabledReason}
        </Text>
      ) : null}
    </Column>
  );
}

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  outlined?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

export function IconButton({ icon, outlined, ...rest }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...rest}
      style={[
        styles.square,
        outlined && { borderWidth: 1, borderColor: colors.outline },
        rest.disabled && styles.faded,
      ]}
    >
      <Icon name={icon} size={outlined ? 18 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, alignSelf: "flex-start" },
  shrink: { maxWidth: "100%" },
  ground: { borderRadius: RADIUS.md },
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: TARGET },
  bare: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: SPACE.sm },
  snug: { paddingHorizontal: SPACE.sm },
  overBorder: { margin: -1 },
  label: { textAlign: "center" },
  compactLabel: { fontSize: 14 },
  square: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.md,
  },
  faded: { opacity: 0.38 },
});
