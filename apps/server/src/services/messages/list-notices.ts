/** What people are told about a list as a whole. These open the list, not one of its shifts. */

import { counted, dayLabel, momentLabel } from "@wardwave/core";
import type { LockedList } from "../change/locks";
import type { ListedShift } from "../shifts/stored-shift";
import type { Notice } from "./notice";
import { shiftSentence } from "./shift-notices";

type Draft = Omit<Notice, "userIds">;

function closing(list: LockedList): string {
  return `Requests close ${momentLabel(list.deadline, list.timezone)}.`;
}

/** For the shifts of one skill, of which `first` is the soonest. */
export function invited(first: ListedShift, shiftCount: number): Draft {
  const { list, shift } = first;
  const from = dayLabel(shift.starts_at, list.timezone);
  return {
    topic: "invite",
    list,
    shiftCount,
    title: list.urgent ? list.title : `Invitation: ${list.title}`,
    line:
      shiftCount === 1
        ? shiftSentence(first)
        : `${shift.skill_name} at ${list.hospital_name}: ${counted(shiftCount, "shift")} from ${from}.`,
    footer: closing(list),
  };
}

export function closingSoon(list: LockedList): Draft {
  return {
    topic: "reminder",
    list,
    title: `Closing soon: ${list.title}`,
    line: `${list.hospital_name} still has shifts that you can request. ${closing(list)}`,
  };
}

export function stillUnfilled(list: LockedList, slots: number): Draft {
  return {
    topic: "reminder",
    list,
    title: `Still unfilled: ${list.title}`,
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
    title: `Everyone has passed: ${list.title}`,
    line: `Nobody invited at ${list.hospital_name} can do these shifts. ${next}`,
  };
}
