/** What people are told about one shift. Each notice names its hospital, ward, date and times. */

import { counted, dayLabel, spanLabel, type TermChange } from "@wardwave/core";
import type { RequestCause } from "@wardwave/schemas";
import type { ListedShift, NamedShift } from "../shifts/stored-shift";
import type { Notice } from "./notice";

type Draft = Omit<Notice, "userIds">;

/** "Day surgery, Mon 11 Jan, 08:00–13:00" */
export function shiftName(
  shift: Pick<NamedShift, "ward" | "starts_at" | "ends_at">,
  zone: string,
): string {
  return `${shift.ward}, ${spanLabel(shift, zone)}`;
}

/** "Anaesthetics at Northgate: Day surgery, Mon 11 Jan, 08:00–13:00, £95/h." */
export function shiftSentence({ list, shift }: ListedShift): string {
  const rate = shift.rate_note ? `, ${shift.rate_note}` : "";
  return `${shift.skill_name} at ${list.hospital_name}: ${shiftName(shift, list.timezone)}${rate}.`;
}

function about(
  topic: Notice["topic"],
  listed: ListedShift,
  heading: string,
  ...more: (string | null | undefined)[]
): Draft {
  const { list, shift } = listed;
  return {
    topic,
    list,
    shiftId: shift.id,
    title: `${heading}: ${shift.ward}, ${dayLabel(shift.starts_at, list.timezone)}`,
    line: [shiftSentence(listed), ...more].filter(Boolean).join(" "),
  };
}

export function offered(listed: ListedShift): Draft {
  return { ...about("invite", listed, "Cover needed"), footer: "Open the shift to request it." };
}

export function requested(
  listed: ListedShift,
  name: string,
  note: string | null,
  booked: boolean,
): Draft {
  const notice = about(
    "requested",
    listed,
    booked ? `${name} booked` : `Request from ${name}`,
    note && `Note: ${note}`,
  );
  return {
    ...notice,
    from: name,
    line: `${name} ${booked ? "booked" : "requested"} ${notice.line}`,
  };
}

export function confirmed(listed: ListedShift, assigned: boolean): Draft {
  return {
    ...about("confirmed", listed, "Confirmed"),
    footer: assigned
      ? "The hospital has booked you. Contact them if you did not agree to this."
      : "You are booked. Contact the hospital if you can no longer work.",
  };
}

export type EndingCause = Exclude<RequestCause, "assigned" | "instant">;

export const ENDINGS = {
  decision: { status: "declined", why: "The hospital declined your request." },
  filled: { status: "declined", why: "Your request was declined because the shift is now full." },
  started: { status: "declined", why: "The shift started before your request was decided." },
  not_eligible: { status: "declined", why: "You are no longer verified for this shift." },
  released: { status: "cancelled", why: "The hospital has released you from this shift." },
  shift_cancelled: { status: "cancelled", why: "The hospital has cancelled this shift." },
} as const satisfies Record<EndingCause, unknown>;

export function ended(listed: ListedShift, cause: EndingCause, reason: string | null): Draft {
  const { status, why } = ENDINGS[cause];
  return {
    ...about(status, listed, status === "declined" ? "Declined" : "Cancelled", why),
    footer: reason ? `Reason: ${reason}` : undefined,
  };
}

export function changeSentence({
  label,
  was,
  now,
}: {
  label: string;
  was: string;
  now: string;
}): string {
  return `${label}: was ${was}, now ${now}`;
}

export function changed(listed: ListedShift, changes: TermChange[]): Draft {
  return {
    ...about("changed", listed, "Changed"),
    footer: [...changes.map(changeSentence), "Open the shift to acknowledge this."].join("\n"),
  };
}

export function startingSoon(listed: ListedShift): Draft {
  return about("reminder", listed, "Your shift is coming up");
}

export function startedUnfilled(listed: ListedShift): Draft {
  const gap = counted(listed.shift.slots - listed.shift.filled, "slot");
  return {
    ...about("uncovered", listed, "Started unfilled", `It started with ${gap} unfilled.`),
    footer: "You can still repost the remaining hours, or assign someone.",
  };
}

export function noLongerEligible(listed: ListedShift, name: string): Draft {
  return {
    ...about("ineligible", listed, "Check cover"),
    title: `${name} is booked but no longer verified`,
    footer:
      "They no longer have both the skill and admitting rights verified. Verify them again, or release them.",
  };
}
