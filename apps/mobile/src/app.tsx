/** The root. The splash screen stays until the fonts and the stored session have loaded. */

import { ThemeProvider, ToastHost, useColors } from "@wardwave/ui";
import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";
import { CrashBoundary } from "./components/crash-boundary";
import { watchConnectivity } from "./data/connectivity";
import { useSession } from "./data/session";
import { FONT_FILES } from "./lib/fonts";
import { runClock } from "./lib/use-now";
import { Entrance } from "./navigation/entrance";
import { push } from "./platform/push";

void preventAutoHideAsync();
// In a browser this takes the tabs that are out of view out of the keyboard's reach.
if (Platform.OS === "web") enableScreens();
watchConnectivity();

function RootView(): ReactNode {
  const { background } = useColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashBoundary>
          <Entrance />
        </CrashBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(): ReactNode {
  const [ready, setReady] = useState(false);

  useEffect(runClock, []);
  useEffect(push.followTaps, []);
  useEffect(() => {
    // Without a font or a readable keychain, the app can still be used.
    void Promise.allSettled([loadAsync(FONT_FILES), useSession.persist.rehydrate()]).then(() => {
      setReady(true);
      hide();
    });
  }, []);

  if (!ready) return null;
  return (
    <ThemeProvider>
      <RootView />
    </ThemeProvider>
  );
}
