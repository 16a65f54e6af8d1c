/** What an administrator is told about a requester, and what confirming them would do to others. */

import type { Channel, ManagedShift, RequestCause, ReviewedRequest } from "@wardwave/schemas";
import { MINUTE } from "../durations";
import { REQUEST_STATUS_LABEL } from "../request-progress";
import { counted, listed } from "../sentences";
import { restLabel } from "../surroundings";

export interface RequestWarning {
  text: string;
  /** They cannot work it, or may not know that they are to. */
  serious: boolean;
}

const CHANNEL_NAMES: Record<Channel, string> = { email: "Email", sms: "SMS", push: "Push" };

function shortRest(minutes: number | null, side: "before" | "after"): string | false {
  return minutes !== null && restLabel({ side, length: minutes * MINUTE });
}

export function isActiveRequest({ status }: Pick<ReviewedRequest, "status">): boolean {
  return status === "pending" || status === "confirmed";
}

/** The gravest first, since a narrow row shows only one. */
export function warningsOf(request: ReviewedRequest): RequestWarning[] {
  if (!isActiveRequest(request)) return [];
  const failed = request.failed_channels.map((channel) => CHANNEL_NAMES[channel]);
  const warnings: [string | false, boolean][] = [
    [!request.eligible && "No longer eligible", true],
    [request.blocked_by === "overlap" && "No longer free", true],
    [failed.length > 0 && `${listed(failed)} failed`, true],
    [request.unacknowledged && "Change not acknowledged", false],
    [shortRest(request.rest_before_minutes, "before"), false],
    [shortRest(request.rest_after_minutes, "after"), false],
  ];
  return warnings.flatMap(([text, serious]) => (text ? [{ text, serious }] : []));
}

/** "Core team · 14 shifts here" */
export function standingLine({ groups, wave, shifts_worked }: ReviewedRequest): string {
  const from = groups[0] ?? (wave === "wider" ? "Wider pool" : null);
  const worked = shifts_worked === 0 ? "New here" : `${counted(shifts_worked, "shift")} here`;
  return from ? `${from} · ${worked}` : worked;
}

const CAUSE_OUTCOMES: Partial<Record<RequestCause, string>> = {
  filled: "Declined: shift filled",
  started: "Lapsed at the start",
  not_eligible: "Declined: not eligible",
  released: "Released",
};

export function outcomeLabel({ status, cause }: ReviewedRequest): string {
  return (cause && CAUSE_OUTCOMES[cause]) ?? REQUEST_STATUS_LABEL[status];
}

/** Changed terms do not rule a confirm out: the administrator can record that they agreed. */
export function canConfirm({ status, blocked_by }: ReviewedRequest): boolean {
  return status === "pending" && (blocked_by === null || blocked_by === "unacknowledged");
}

/** Who is declined if these requests are confirmed, oldest first, because the shift then fills. */
export function declinedByFilling(
  shift: ManagedShift,
  chosenIds: readonly string[],
): ReviewedRequest[] {
  const free = shift.slots - shift.filled;
  const waiting = shift.requests.filter(({ status }) => status === "pending");
  const confirmed = waiting.filter(({ id }) => chosenIds.includes(id)).slice(0, free);
  return confirmed.length < free ? [] : waiting.filter((request) => !confirmed.includes(request));
}

/** The earliest requests with nothing to warn of, as many as there are free slots. */
export function firstInLine(shift: ManagedShift): ReviewedRequest[] {
  return shift.requests
    .filter((request) => canConfirm(request) && warningsOf(request).length === 0)
    .slice(0, shift.slots - shift.filled);
}
