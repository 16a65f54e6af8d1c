/** The Socket.IO events that follow a commit. */

import type { Shift } from "./records";
import type { ListStatus, NotificationKind } from "./states";

export type ShiftNews = Pick<Shift, "id" | "slots" | "filled" | "status" | "version">;

export interface ListChanged {
  list_id: string;
  seq: number;
  status: ListStatus;
  /** Rises when the title, deadline or instant booking was edited. */
  list_version: number;
  shifts: ShiftNews[];
}

/**
 * Data that changed with no list event or notification to say so. The first three go to one
 * person's own devices, and the rest to a hospital's administrators.
 */
export type RefreshTopic =
  "profile" | "inbox" | "requests" | "verifications" | "groups" | "waves" | "lists";

export interface LiveEvents {
  list_changed: (event: ListChanged) => void;
  notification: (event: { id: string; kind: NotificationKind }) => void;
  refresh: (event: { topic: RefreshTopic }) => void;
}
