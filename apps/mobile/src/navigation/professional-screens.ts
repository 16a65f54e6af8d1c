/** A professional's screens. */

import { NotificationsScreen } from "../modules/notifications/notifications-screen";
import type { RoleScreens } from "./routes";

export const professionalScreens: RoleScreens = {
  tabs: {
    Notifications: NotificationsScreen,
  },
  details: {},
};
