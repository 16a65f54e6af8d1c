/** A posting as a table, in the spellings that an import reads back. */

import type { Hospital, ManagedShift, Posting } from "@wardwave/schemas";
import { localDate } from "../hospital-time";
import { toLocalSpan } from "../shift-times";
import { writeClock } from "./clock-text";

/** Without it, Excel reads a UTF-8 file in the computer's own code page. */
export const BYTE_ORDER_MARK = "\ufeff";

const HEADINGS = [
  "Hospital",
  "Ward",
  "Skill",
  "Date",
  "Start",
  "End date",
  "End",
  "Slots",
  "Rate",
  "Notes",
  "Confirmed",
];

function shiftRow(hospital: Hospital, shift: ManagedShift): string[] {
  const local = toLocalSpan(shift, hospital.timezone);
  return [
    hospital.name,
    shift.ward,
    shift.skill.name,
    local.date,
    writeClock(local.start, local.startOccurrence),
    localDate(shift.ends_at, hospital.timezone),
    writeClock(local.end, local.endOccurrence),
    String(shift.slots),
    shift.rate_note ?? "",
    shift.notes ?? "",
    shift.requests
      .filter(({ status }) => status === "confirmed")
      .map(({ user }) => user.name || user.email)
      .join(", "),
  ];
}

export function exportRows({ lists }: Posting): string[][] {
  const rows = lists.flatMap(({ hospital, shifts }) =>
    shifts.filter(({ status }) => status !== "cancelled").map((shift) => shiftRow(hospital, shift)),
  );
  return [HEADINGS, ...rows];
}

/** A posting's title as a name that every file system takes. */
export function exportFileName({ lists }: Posting): string {
  const title = lists[0]?.title ?? "";
  const safe = [...title].map((letter) => (letter < " " ? " " : letter)).join("");
  return `${safe.replace(/[\s/\\:*?"<>|.%#]+/g, " ").trim() || "Shifts"}.csv`;
}
