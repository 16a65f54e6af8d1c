/** Where a professional stands with a shift, which decides the one action that they are offered. */

import type { ListStatus, OfferedShift } from "@wardwave/schemas";
import { type Moment, millis } from "./durations";
import { REQUEST_REFUSAL_TEXT } from "./sentences";

export const OBSTACLE_TEXT = {
  ...REQUEST_REFUSAL_TEXT,
  cancelled: "The hospital cancelled this shift.",
  over: "This shift is over.",
  started: "This shift has already started.",
  closed: "Requests for this shift have closed.",
} as const;

/** Why a shift cannot be requested. */
export type Obstacle = keyof typeof OBSTACLE_TEXT;
export type Standing = "open" | "requested" | "confirmed" | "worked" | Obstacle;

export function isObstacle(standing: Standing): standing is Obstacle {
  return standing in OBSTACLE_TEXT;
}

export function isInviting(status: ListStatus): boolean {
  return status === "preferred" || status === "open";
}

/** `blocked_by` was true when it was read. Time passes and counts are patched, so those decide. */
export function standingOf(shift: OfferedShift, now: Moment): Standing {
  const hasPassed = (moment: string): boolean => millis(moment) <= millis(now);
  const request = shift.my_request?.status;

  if (shift.status === "cancelled" || shift.list.status === "cancelled") return "cancelled";
  if (request === "confirmed") return hasPassed(shift.ends_at) ? "worked" : "confirmed";
  if (hasPassed(shift.ends_at)) return "over";
  if (hasPassed(shift.starts_at)) return "started";
  if (request === "pending") return "requested";
  if (shift.blocked_by === "not_eligible") return "not_eligible";
  if (shift.status === "filled") return "full";
  if (!isInviting(shift.list.status) || hasPassed(shift.list.deadline)) return "closed";
  if (!shift.invite) return "not_open";
  return shift.clash_shift_id ? "overlap" : "open";
}
