/** Passing messages, in the look. The app mounts one host, after everything else. */

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Toaster } from "sonner-native";
import { Icon } from "../basics/icon";
import { useColors } from "../theme";
import { RADIUS, TYPE } from "../tokens";
import { TopLayer } from "./overlay";

export { toast } from "sonner-native";

const ICONS = {
  success: <Icon name="check-circle-outline" color="primary" />,
  error: <Icon name="alert-circle-outline" color="danger" />,
};

export function ToastHost(): ReactNode {
  const { raised, hairline, text } = useColors();
  return (
    <TopLayer>
      <Toaster
        position="top-center"
        visibleToasts={1}
        icons={ICONS}
        toastOptions={{
          toastContainerStyle: styles.container,
          style: { ...styles.toast, backgroundColor: raised, borderColor: hairline },
          titleStyle: { ...TYPE.strong, fontWeight: "normal", color: text },
        }}
      />
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: 460, alignSelf: "center" },
  toast: { borderWidth: 1, borderRadius: RADIUS.lg },
});
