/** The layer that holds a sheet, menu or question above the screen. Android's back closes it. */

import { type ReactNode, useEffect, useEffectEvent } from "react";
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

// A portal and not a Modal, because iOS presents only one Modal at a time.
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const onBack = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener("hardwareBackPress", () => onBack());
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={styles.layer}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export interface TopLayerProps {
  children: ReactNode;
}

/** Keeps toasts above every overlay. On a phone, coming last in the tree is enough. */
export function TopLayer({ children }: TopLayerProps): ReactNode {
  return children;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
