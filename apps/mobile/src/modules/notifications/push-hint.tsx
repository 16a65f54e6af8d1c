/** Says why push cannot reach this phone, and how to put that right. */

import { Notice, type NoticeProps } from "@wardwave/ui";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import type { PushPermission } from "../../platform/push";
import { askForPush, usePushState } from "./push-registration";

const HINTS: Partial<Record<PushPermission | "failed", NoticeProps>> = {
  undetermined: {
    message: "Hear of new shifts and decisions the moment they happen.",
    action: { label: "Turn on notifications", onPress: askForPush },
  },
  denied: {
    tone: "caution",
    message: "Notifications are off on this phone. Enable them in Settings to get push messages.",
    action: { label: "Open Settings", onPress: () => Linking.openSettings() },
  },
  failed: {
    tone: "caution",
    message: "This phone could not be set up for push messages.",
    action: { label: "Try again", onPress: askForPush },
  },
};

export function PushHint(): ReactNode {
  const { permission, failed } = usePushState();
  const hint = permission && HINTS[failed ? "failed" : permission];
  return hint && <Notice icon="bell-ring-outline" {...hint} />;
}
