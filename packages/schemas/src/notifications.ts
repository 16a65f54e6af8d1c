/** The in-app inbox. */

import { z } from "zod";
import { flag, id, instant } from "./primitives";
import { CHANNEL_STATES, NOTIFICATION_KINDS } from "./states";

const channelState = z.enum(CHANNEL_STATES).nullable().describe("Null until the channel settles.");

export const notification = z.object({
  id,
  user_id: id,
  kind: z.enum(NOTIFICATION_KINDS),
  shift_id: id.nullable(),
  list_id: id.nullable(),
  posting_id: id.nullable(),
  title: z.string(),
  body: z.string(),
  read: flag,
  created_at: instant,
  email_state: channelState,
  sms_state: channelState,
  push_state: channelState,
});
export type Notification = z.output<typeof notification>;
