/** An administrator's screens. */

import { useAdminNews } from "../modules/decisions/use-admin-news";
import { ListEditorScreen } from "../modules/editor/list-editor-screen";
import { GroupScreen } from "../modules/groups/group-screen";
import { GroupsScreen } from "../modules/groups/groups-screen";
import { ListDetailScreen } from "../modules/list-detail/list-detail";
import { BoardShiftsScreen } from "../modules/lists/board-shifts";
import { ListsScreen } from "../modules/lists/lists-screen";
import { NotificationsScreen } from "../modules/notifications/notifications-screen";
import { ProfileScreen } from "../modules/profile/profile-screen";
import { QueueScreen } from "../modules/queue/queue";
import { ShiftReviewScreen } from "../modules/shift-review/shift-review-screen";
import { VerificationScreen } from "../modules/verification/verification-screen";
import type { RoleScreens } from "./routes";

export const adminScreens: RoleScreens = {
  tabs: {
    Lists: ListsScreen,
    Groups: GroupsScreen,
    Verification: VerificationScreen,
    Notifications: NotificationsScreen,
    Profile: ProfileScreen,
  },
  details: {
    Posting: ListDetailScreen,
    Shift: ShiftReviewScreen,
    Queue: QueueScreen,
    BoardCell: BoardShiftsScreen,
    Editor: ListEditorScreen,
    Group: GroupScreen,
  },
  useNews: useAdminNews,
};
