/** The phone's notifications: their permission, the device's own token, and taps. */

import { appPathFor } from "@wardwave/core";
import { id } from "@wardwave/schemas";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { followPath } from "./links";

export type PushPermission = "granted" | "denied" | "undetermined" | "unavailable";

export interface Push {
  permission: () => Promise<PushPermission>;
  ask: () => Promise<PushPermission>;
  /** The APNs or FCM token. */
  token: () => Promise<string | null>;
  /** Opens what each tapped notification is about, until the returned function is called. */
  followTaps: () => () => void;
  /** Stops the last person's messages from showing, even if they signed out while offline. */
  forget: () => Promise<unknown>;
}

function follow(tap: Notifications.NotificationResponse | null): void {
  if (!tap) return;
  const { data } = tap.notification.request.content;
  // FCM carries only text, so a missing id may come as "" or "null".
  const idOf = (key: string): string | undefined => id.safeParse(data?.[key]).data;
  followPath(appPathFor({ shift_id: idOf("shift_id"), posting_id: idOf("posting_id") }));
  Notifications.clearLastNotificationResponse();
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: Push = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,
  async ask() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },
  async token() {
    await openChannel();
    return (await Notifications.getDevicePushTokenAsync()).data;
  },
  followTaps() {
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
  forget: () =>
    Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]),
};

/** Android asks for permission only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync("shifts", {
    name: "Shifts and requests",
    importance: Notifications.AndroidImportance.HIGH,
  });
}
