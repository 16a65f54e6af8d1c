/** What a committed change has to say to open screens. It is plain JSON, to cross processes. */

import type { ListChanged, NotificationKind, RefreshTopic, ShiftNews } from "@wardwave/schemas";

export interface ListNews extends ListChanged {
  hospital_id: string;
  /** Only a request changed, which is no business of the other invitees. */
  adminsOnly: boolean;
  /** `skill_ids` says who hears of a shift: its skill, and the last one if that just changed. */
  shifts: (ShiftNews & { skill_ids: string[] })[];
}

export interface NotificationNews {
  id: string;
  user_id: string;
  kind: NotificationKind;
}

/** For one person's devices, or for a hospital's administrators. */
export type RefreshNews = { topic: RefreshTopic } & ({ user_id: string } | { hospital_id: string });

export interface News {
  lists?: ListNews[];
  notifications?: NotificationNews[];
  refresh?: RefreshNews[];
  /** Their live connections are closed. */
  endedSessions?: number[];
}
