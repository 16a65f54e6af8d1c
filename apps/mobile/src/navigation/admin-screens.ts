/** An administrator's screens. */

import { NotificationsScreen } from "../modules/notifications/notifications-screen";
import type { RoleScreens } from "./routes";

export const adminScreens: RoleScreens = {
  tabs: {
    Notifications: NotificationsScreen,
  },
  details: {},
};
