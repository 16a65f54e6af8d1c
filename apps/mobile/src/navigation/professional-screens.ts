/** A professional's screens. */

import { MyShiftsScreen } from "../modules/my-shifts/my-shifts-screen";
import { NotificationsScreen } from "../modules/notifications/notifications-screen";
import { useProfessionalNews } from "../modules/offered-shifts/use-professional-news";
import { OpenShiftsScreen } from "../modules/open-shifts/open-shifts-screen";
import { PostingShiftsScreen } from "../modules/open-shifts/posting-shifts-screen";
import { ProfileScreen } from "../modules/profile/profile-screen";
import { ShiftDetailScreen } from "../modules/shift-detail/shift-detail-screen";
import type { RoleScreens } from "./routes";

export const professionalScreens: RoleScreens = {
  tabs: {
    OpenShifts: OpenShiftsScreen,
    MyShifts: MyShiftsScreen,
    Notifications: NotificationsScreen,
    Profile: ProfileScreen,
  },
  details: { Shift: ShiftDetailScreen, Posting: PostingShiftsScreen },
  useNews: useProfessionalNews,
};
