/** The in-app inbox. */

import type { inboxEndpoints } from "@wardwave/schemas";
import { markInboxRead, markNotificationRead } from "../services/inbox";
import { listNotifications } from "../services/views/inbox";
import type { Handlers } from "./handler";

export const inboxHandlers: Handlers<typeof inboxEndpoints> = {
  listNotifications: ({ context, caller, query }) => listNotifications(context, caller, query),
  readAllNotifications: ({ context, caller }) => markInboxRead(context, caller),
  readNotification: ({ context, caller, params }) =>
    markNotificationRead(context, caller, params.id),
};
