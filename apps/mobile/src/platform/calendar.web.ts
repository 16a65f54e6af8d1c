/** A browser cannot reach a calendar, so it downloads a file that adds, updates or cancels. */

import { calendarFileName } from "@wardwave/core";
import { api } from "../data/api";
import type { CalendarChange, CalendarOutcome } from "./calendar";
import { saveFile } from "./files";

export const CALENDAR_NEEDS_SERVER: boolean = true;

export async function changeCalendar({ shift }: CalendarChange): Promise<CalendarOutcome> {
  const text = await api.getCalendarFile({ id: shift.id });
  await saveFile({ name: calendarFileName(shift), type: "text/calendar", text });
  return "downloaded";
}
