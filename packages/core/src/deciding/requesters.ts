/** What an administrator is told about a requester, and what confirming them would do to others. */

import type { Channel, ManagedShift, RequestCause, ReviewedRequest } from "@wardwave/schemas";
import { iso, MINUTE, millis, type Span } from "../durations";
import { REQUEST_STATUS_LABEL } from "../request-progress";
import { counted, listed } from "../sentences";
import { overlaps, restLabel } from "../surroundings";
import { MINIMUM_REST } from "../urgency";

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

/**
 * The earliest requests with nothing to warn of, as many as each shift has free slots. Nobody is
 * picked for two shifts that would overlap or leave them short of rest.
 */
export function firstInLine(shifts: readonly ManagedShift[]): ReviewedRequest[] {
  const pickedFor = new Map<string, Span[]>();
  return shifts.flatMap((shift) => {
    const withRest = {
      starts_at: iso(millis(shift.starts_at) - MINIMUM_REST),
      ends_at: iso(millis(shift.ends_at) + MINIMUM_REST),
    };
    const picks = shift.requests
      .filter((request) => canConfirm(request) && warningsOf(request).length === 0)
      .filter(({ user_id }) => !pickedFor.get(user_id)?.some((span) => overlaps(span, withRest)))
      .slice(0, shift.slots - shift.filled);
    for (const { user_id } of picks)
      pickedFor.set(user_id, [...(pickedFor.get(user_id) ?? []), shift]);
    return picks;
  });
}

/** Adds a request to a selection. Where its shift has no room left, the earliest choice gives way. */
export function withChoice(
  chosenIds: readonly string[],
  shift: ManagedShift,
  id: string,
): string[] {
  const rivals = chosenIds.filter((chosen) =>
    shift.requests.some((request) => request.id === chosen),
  );
  const displaced = rivals.length >= shift.slots - shift.filled ? rivals[0] : null;
  return [...chosenIds.filter((chosen) => chosen !== displaced), id];
}

/** What confirming one request does to the rest of its shift. */
export function confirmEffect(shift: ManagedShift, requestId: string): string {
  const left = shift.slots - shift.filled - 1;
  if (left > 0) return `Confirming leaves ${counted(left, "slot")} open.`;
  const declined = declinedByFilling(shift, [requestId]).length;
  return declined > 0
    ? `Last slot: confirming declines ${counted(declined, "other")}.`
    : "Confirming fills the shift.";
}
