/** An administrator's screens. */

import { ListEditorScreen } from "../modules/editor/list-editor-screen";
import { GroupScreen } from "../modules/groups/group-screen";
import { GroupsScreen } from "../modules/groups/groups-screen";
import { NotificationsScreen } from "../modules/notifications/notifications-screen";
import { ProfileScreen } from "../modules/profile/profile-screen";
import { VerificationScreen } from "../modules/verification/verification-screen";
import type { RoleScreens } from "./routes";

export const adminScreens: RoleScreens = {
  tabs: {
    Groups: GroupsScreen,
    Verification: VerificationScreen,
    Notifications: NotificationsScreen,
    Profile: ProfileScreen,
  },
  details: {
    Editor: ListEditorScreen,
    Group: GroupScreen,
  },
};
