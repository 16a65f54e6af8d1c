/** The closed sets of values that the database, the API and the app share. */

export const ROLES = ["professional", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const CLAIM_STATUSES = ["pending", "verified", "rejected"] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const LIST_STATUSES = ["draft", "preferred", "open", "closed", "cancelled"] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

export const SHIFT_STATUSES = ["open", "filled", "cancelled"] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const WAVES = ["preferred", "wider"] as const;
export type Wave = (typeof WAVES)[number];

export const INSTANT_BOOKING = ["off", "preferred", "everyone"] as const;
export type InstantBooking = (typeof INSTANT_BOOKING)[number];

export const REQUEST_STATUSES = [
  "pending",
  "confirmed",
  "declined",
  "withdrawn",
  "cancelled",
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** How a request reached its status. `decision` is an administrator's confirm or decline. */
export const REQUEST_CAUSES = [
  "decision",
  "assigned",
  "instant",
  "filled",
  "started",
  "not_eligible",
  "released",
  "shift_cancelled",
] as const;
export type RequestCause = (typeof REQUEST_CAUSES)[number];

export const REQUEST_REFUSALS = ["not_eligible", "full", "not_open", "overlap"] as const;
export type RequestRefusal = (typeof REQUEST_REFUSALS)[number];

export const CONFIRM_REFUSALS = [
  "full",
  "not_pending",
  "not_eligible",
  "overlap",
  "unacknowledged",
] as const;
export type ConfirmRefusal = (typeof CONFIRM_REFUSALS)[number];

export const NOTIFICATION_KINDS = [
  "invite",
  "request_received",
  "confirmed",
  "declined",
  "cancelled",
  "reminder",
  "verification",
  "changed",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const CHANNELS = ["email", "sms", "push"] as const;
export type Channel = (typeof CHANNELS)[number];

export const CHANNEL_STATES = ["skipped", "sent", "failed"] as const;
export type ChannelState = (typeof CHANNEL_STATES)[number];
