/** Online means that our own server answers, whatever the device says of its network. */

import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { SECOND, SENTENCES } from "@wardwave/core";
import { useSyncExternalStore } from "react";
import { serverUrl } from "../platform/server-url";

export function watchConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // It is unknown while a check is on its way.
      if (typeof isInternetReachable === "boolean") setOnline(isInternetReachable);
    }),
  );
}

/** Checks at once when a call or the live connection disagrees with what was last known. */
export function noteServerReached(reached: boolean): void {
  if (reached !== onlineManager.isOnline()) void NetInfo.refresh();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Why an action that needs the server is disabled, or null when it is not. */
export function useOfflineReason(): string | null {
  return useOnline() ? null : SENTENCES.offline;
}
