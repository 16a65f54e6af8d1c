/** A shift as a calendar event. The phone's calendar and the iCalendar file say the same. */

import type { OfferedShift } from "@wardwave/schemas";
import type { Span } from "./durations";
import { localDate } from "./hospital-time";

export interface CalendarEntry extends Span {
  title: string;
  location: string;
  notes: string;
}

export function calendarEntry(shift: OfferedShift, link: string): CalendarEntry {
  const { hospital } = shift;
  const paragraphs = [
    shift.notes,
    hospital.report_to,
    shift.rate_note && `Rate: ${shift.rate_note}`,
    hospital.phone && `Phone: ${hospital.phone}`,
    link,
  ];
  return {
    title: `${shift.skill.name} · ${shift.ward} · ${hospital.name}`,
    location: [hospital.name, hospital.address].filter(Boolean).join(", "),
    notes: paragraphs.filter(Boolean).join("\n\n"),
    starts_at: shift.starts_at,
    ends_at: shift.ends_at,
  };
}

/** "shift-2032-07-18.ics" */
export function calendarFileName(shift: OfferedShift): string {
  return `shift-${localDate(shift.starts_at, shift.hospital.timezone)}.ics`;
}
