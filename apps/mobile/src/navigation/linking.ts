/** Turns links into a role's screens, and screens into the browser's address. */

import type { LinkingOptions } from "@react-navigation/native";
import { APP_BASE_PATH } from "@wardwave/core";
import { linkSource } from "../platform/links";
import { PATHS, type RoleScreens, type StackParams } from "./routes";

function pathsOf(screens: object): Record<string, string> {
  return Object.fromEntries(Object.entries(PATHS).filter(([name]) => name in screens));
}

export function linkingFor({ tabs, details }: RoleScreens): LinkingOptions<StackParams> {
  // News of a claim links to Verification. A professional's own claims are on Profile.
  const Profile = { path: PATHS.Profile, alias: tabs.Verification ? [] : [PATHS.Verification] };
  return {
    ...linkSource,
    config: {
      path: APP_BASE_PATH,
      initialRouteName: "Tabs",
      screens: {
        Tabs: { screens: { ...pathsOf(tabs), Profile } },
        ...pathsOf(details),
        NotFound: "*",
      },
    },
  };
}
