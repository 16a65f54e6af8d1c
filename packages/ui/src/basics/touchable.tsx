/** Anything that can be pressed. It shows the press with Paper's ripple. */

import type { ReactNode, Ref } from "react";
import {
  type AccessibilityProps,
  type Insets,
  Platform,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { TouchableRipple } from "react-native-paper";

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  /** What a screen reader says in place of the text inside. */
  label?: string;
  /** For a button that stays on once it is pressed. */
  chosen?: boolean;
  disabled?: boolean;
  hitSlop?: Insets | number;
  rippleColor?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<View>;
  children?: ReactNode;
}

// Browsers call a chosen button pressed, and phones call it selected.
const CHOSEN_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

export function Touchable({
  onPress,
  label,
  chosen,
  children,
  ...rest
}: TouchableProps): ReactNode {
  // The ripple takes exactly one child.
  const content = <>{children}</>;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...{ [CHOSEN_STATE]: chosen }}
      {...rest}
    >
      {content}
    </TouchableRipple>
  );
}
