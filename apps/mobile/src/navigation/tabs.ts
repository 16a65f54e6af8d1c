/** The tabs in their order, with their icons and badges. */

import type { IconName } from "@wardwave/ui";
import { useMe } from "../data/me";
import { usePages, useRead } from "../data/use-read";
import type { RoleScreens, TabName } from "./routes";

export interface Tab {
  name: TabName;
  label: string;
  icon: IconName;
}

const TABS: Tab[] = [
  { name: "OpenShifts", label: "Open shifts", icon: "calendar-search" },
  { name: "MyShifts", label: "My shifts", icon: "calendar-check-outline" },
  { name: "Lists", label: "Lists", icon: "clipboard-text-outline" },
  { name: "Groups", label: "Groups", icon: "account-group-outline" },
  { name: "Verification", label: "Verification", icon: "shield-check-outline" },
  { name: "Notifications", label: "Notifications", icon: "bell-outline" },
  { name: "Profile", label: "Profile", icon: "account-outline" },
];

export function tabsOf(screens: RoleScreens): Tab[] {
  return TABS.filter(({ name }) => name in screens.tabs);
}

/** How many things wait behind each tab. */
export function useBadges(): Partial<Record<TabName, number>> {
  const enabled = useMe().role === "admin";
  return {
    Notifications: usePages("listNotifications", {}).data?.pages[0]?.unread,
    Verification: useRead("listVerifications", { query: { limit: 1 } }, { enabled }).data?.pending,
  };
}
