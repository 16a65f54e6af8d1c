/** Wording that the server and the app must share exactly. */

import type { ConfirmRefusal, RequestRefusal } from "@wardwave/schemas";

export const SENTENCES = {
  noOpenShifts: "No shifts match your skills and hospitals right now.",
  offline: "You're offline",
  serverError: "Something went wrong, try again",
  notAllowed: "not allowed",
  contactHospital: "Contact the hospital to release a confirmed shift.",
  pass: "I can't do these",
} as const;

export const REQUEST_REFUSAL_TEXT: Record<RequestRefusal, string> = {
  not_eligible: "You need this skill and admitting rights at this hospital, both verified.",
  full: "This shift has been filled.",
  not_open: "This shift is not open for requests.",
  overlap: "This shift overlaps one of your confirmed shifts.",
};

export const CONFIRM_REFUSAL_TEXT: Record<ConfirmRefusal, string> = {
  full: "This shift is already full.",
  not_pending: "This request is no longer pending.",
  not_eligible: "They are not verified for this skill and hospital.",
  overlap: "They have another confirmed shift that overlaps this one.",
  unacknowledged: "The times or rate changed, and they have not yet agreed to the new terms.",
};

/** "1 slot", "2 slots", "3 people". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? one : many}`;
}

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function listed(names: readonly string[]): string {
  return names.length < 2
    ? names.join("")
    : `${names.slice(0, -1).join(", ")} and ${names[names.length - 1]}`;
}
