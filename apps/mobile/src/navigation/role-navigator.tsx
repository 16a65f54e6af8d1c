/** A role's tabs, with its detail screens stacked above them. The side rail stays beside both. */

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Column, Row, ScreenInView, useIsWide } from "@wardwave/ui";
import { type ComponentType, type PropsWithChildren, type ReactNode, useMemo } from "react";
import { CrashBoundary } from "../components/crash-boundary";
import { useAccountNews } from "../data/use-account-news";
import { linkingFor } from "./linking";
import { NavigationRoot } from "./navigation-root";
import { NotFoundScreen } from "./not-found-screen";
import type { DetailName, RoleScreens, StackParams, TabParams } from "./routes";
import { BottomBar, SideRail } from "./tab-bars";
import { tabsOf } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

export interface RoleNavigatorProps {
  screens: RoleScreens;
}

function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <ScreenInView value={useIsFocused()}>
      <CrashBoundary>{children}</CrashBoundary>
    </ScreenInView>
  );
}

function TabNavigator({ screens }: RoleNavigatorProps): ReactNode {
  const wide = useIsWide();
  const tabs = tabsOf(screens);
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={({ state, navigation }) =>
        !wide && (
          <BottomBar
            tabs={tabs}
            current={state.routeNames[state.index]}
            onOpen={(name) => navigation.navigate(name, undefined, { merge: true })}
          />
        )
      }
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={screens.tabs[name] as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}

export function RoleNavigator({ screens }: RoleNavigatorProps): ReactNode {
  const wide = useIsWide();
  const linking = useMemo(() => linkingFor(screens), [screens]);
  const tabs = tabsOf(screens);
  useAccountNews();
  screens.useNews?.();

  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        layout={({ state: { routes }, navigation, children }) => (
          <Row grow gap="none" align="stretch">
            {wide && (
              <SideRail
                tabs={tabs}
                current={getFocusedRouteNameFromRoute(routes[0] ?? {}) ?? tabs[0]?.name}
                onOpen={(screen) =>
                  navigation.navigate("Tabs", { screen, merge: true }, { pop: true })
                }
              />
            )}
            <Column grow gap="none" role="main">
              {children}
            </Column>
          </Row>
        )}
      >
        <Stack.Screen name="Tabs">{() => <TabNavigator screens={screens} />}</Stack.Screen>
        {Object.entries(screens.details).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as DetailName}
            component={component as ComponentType}
          />
        ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
