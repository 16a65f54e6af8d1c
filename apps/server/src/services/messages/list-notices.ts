/** What people are told about a list as a whole. These open the list, not one of its shifts. */

import { counted, dayLabel, momentLabel } from "@wardwave/core";
import type { LockedList } from "../change/locks";
import type { ListedShift } from "../shifts/stored-shift";
import type { Notice } from "./notice";
import { shiftSentence } from "./shift-notices";

type Draft = Omit<Notice, "userIds">;

function closing(list: LockedList, at: string = list.deadline): string {
  return `Requests close ${momentLabel(at, list.timezone)}.`;
}

/** A title that has a colon of its own, as urgent cover's does, takes the heading after it. */
function headed(heading: string, { title }: LockedList): string {
  return title.includes(": ") ? `${title} (${heading.toLowerCase()})` : `${heading}: ${title}`;
}

/** For the shifts of one skill, of which `first` is the soonest. */
export function invited(first: ListedShift, shiftCount: number): Draft {
  const { list, shift } = first;
  const from = dayLabel(shift.starts_at, list.timezone);
  const endsSooner = shiftCount === 1 && shift.starts_at < list.deadline;
  return {
    topic: "invite",
    list,
    shiftCount,
    title: list.urgent ? list.title : headed("Invitation", list),
    line:
      shiftCount === 1
        ? shiftSentence(first)
        : `${shift.skill_name} at ${list.hospital_name}: ${counted(shiftCount, "shift")}, the first on ${from}.`,
    footer: closing(list, endsSooner ? shift.starts_at : list.deadline),
  };
}

export function closingSoon(list: LockedList): Draft {
  return {
    topic: "reminder",
    list,
    title: headed("Closing soon", list),
    line: `${list.hospital_name} still has shifts that you can request. ${closing(list)}`,
  };
}

export function stillUnfilled(list: LockedList, slots: number): Draft {
  return {
    topic: "reminder",
    list,
    title: headed("Still unfilled", list),
    line: `${list.hospital_name} has ${counted(slots, "slot")} unfilled. ${closing(list)}`,
  };
}

export function everyonePassed(list: LockedList): Draft {
  const next = list.opened_at
    ? "Change the terms and offer it again, or assign someone."
    : "Invite another group, or open it to the wider pool.";
  return {
    topic: "reminder",
    list,
    title: headed("Everyone has passed", list),
    line: `Nobody invited at ${list.hospital_name} can do these shifts. ${next}`,
  };
}
