/** Chooses between Sign-in, Profile setup and a role's screens. A link waits through the first two. */

import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { Centred } from "../components/centred";
import { QueryState } from "../components/query-state";
import { queryClient } from "../data/cache";
import { stayLive } from "../data/live";
import { MeContext } from "../data/me";
import { useSession } from "../data/session";
import { StoredCache } from "../data/stored-cache";
import { useRead } from "../data/use-read";
import { usePushRegistration } from "../modules/notifications/push-registration";
import { ProfileSetupScreen } from "../modules/profile/profile-setup-screen";
import { SignInScreen } from "../modules/sign-in/sign-in-screen";
import { adminScreens } from "./admin-screens";
import { NavigationRoot } from "./navigation-root";
import { professionalScreens } from "./professional-screens";
import { RoleNavigator } from "./role-navigator";

const SCREENS_OF = { admin: adminScreens, professional: professionalScreens };

const Stack = createNativeStackNavigator();

function OnlyScreen({ title, screen }: { title: string; screen: ComponentType }): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false, title }}>
        <Stack.Screen name={title} component={screen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

function SignedIn({ token }: { token: string }): ReactNode {
  const query = useRead("getMe", {});
  useEffect(() => stayLive(token), [token]);
  usePushRegistration();

  const me = query.data;
  if (!me) {
    return (
      <Centred>
        <QueryState query={query}>{() => null}</QueryState>
      </Centred>
    );
  }
  return (
    <MeContext value={me}>
      {me.name && me.mobile ? (
        <RoleNavigator key={me.role} screens={SCREENS_OF[me.role]} />
      ) : (
        <OnlyScreen title="Profile setup" screen={ProfileSetupScreen} />
      )}
    </MeContext>
  );
}

export function Entrance(): ReactNode {
  const { token, userId } = useSession();
  return token && userId ? (
    <StoredCache key={userId} userId={userId}>
      <SignedIn token={token} />
    </StoredCache>
  ) : (
    <QueryClientProvider client={queryClient}>
      <OnlyScreen title="Sign in" screen={SignInScreen} />
    </QueryClientProvider>
  );
}
