/** The steps that a request has been through, in the words that its owner reads. */

import type { RequestCause, RequestStatus, ShiftRequest } from "@wardwave/schemas";

export interface ProgressStep {
  state: "done" | "waiting" | "stopped";
  title: string;
  at: string | null;
  /** Why it happened. */
  detail?: string;
  /** What someone wrote: the professional's note, or the administrator's reason. */
  quote?: string | null;
}

export const REQUEST_STATUS_LABEL: Record<RequestStatus, string> = {
  pending: "Requested",
  confirmed: "Confirmed",
  declined: "Declined",
  withdrawn: "Withdrawn",
  cancelled: "Cancelled",
};

const CAUSE_TEXT: Partial<Record<RequestCause, string>> = {
  filled: "The last slot went to someone else.",
  started: "The shift started before a decision was made.",
  not_eligible: "Your skill or admitting rights were no longer verified.",
  released: "The hospital released you from this shift.",
  shift_cancelled: "The shift is no longer going ahead.",
};

export function requestProgress(request: ShiftRequest): ProgressStep[] {
  const { status, cause, created_at, confirmed_at } = request;
  const title = cause === "instant" ? "Booked" : REQUEST_STATUS_LABEL.pending;
  const steps: ProgressStep[] = [];

  if (cause !== "assigned")
    steps.push({ state: "done", title, at: created_at, quote: request.note });
  if (confirmed_at) {
    steps.push({
      state: "done",
      title: REQUEST_STATUS_LABEL.confirmed,
      at: confirmed_at,
      detail: cause === "assigned" ? "The hospital assigned this shift to you." : undefined,
    });
  }

  if (status === "pending") {
    steps.push({ state: "waiting", title: "Waiting for the hospital to decide", at: null });
  } else if (status !== "confirmed") {
    steps.push({
      state: "stopped",
      title: REQUEST_STATUS_LABEL[status],
      at: request.decided_at,
      detail: cause ? CAUSE_TEXT[cause] : undefined,
      quote: request.reason,
    });
  }
  return steps;
}
