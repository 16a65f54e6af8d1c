/** The phone's own calendar. The legacy API is the one that also runs in Expo Go. */

import { APP_BASE_PATH, appPathFor, calendarEntry, DAY, millis } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { serverUrl } from "./server-url";

export type CalendarOutcome =
  "added" | "updated" | "removed" | "downloaded" | "denied" | "no_calendar";

export interface CalendarChange {
  shift: OfferedShift;
  /** False to take the event out. */
  keep: boolean;
  /** Where the event was last put, in case the shift has moved far since. */
  lastStart?: string;
}

export const CALENDAR_NEEDS_SERVER: boolean = false;

const SEARCH_MARGIN = 31 * DAY;

/** An event is known by the link in its notes, which outlasts a sign-out or a new phone. */
async function findEvents(
  calendars: Calendar.Calendar[],
  { shift, lastStart = shift.starts_at }: CalendarChange,
): Promise<Calendar.Event[]> {
  const starts = [millis(shift.starts_at), millis(lastStart)];
  const events = await Calendar.getEventsAsync(
    calendars.map(({ id }) => id),
    new Date(Math.min(...starts) - SEARCH_MARGIN),
    new Date(Math.max(...starts) + SEARCH_MARGIN),
  );
  return events.filter(({ notes }) => notes?.includes(appPathFor({ shift_id: shift.id })));
}

function eventFor(shift: OfferedShift): Partial<Calendar.Event> {
  const link = `${serverUrl()}${APP_BASE_PATH}${appPathFor({ shift_id: shift.id })}`;
  const { starts_at, ends_at, ...words } = calendarEntry(shift, link);
  return {
    ...words,
    startDate: new Date(starts_at),
    endDate: new Date(ends_at),
    timeZone: shift.hospital.timezone,
  };
}

export async function changeCalendar(change: CalendarChange): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return "denied";

  // Android lists no events from a hidden calendar, so one put there could not be found again.
  const calendars = (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  const primary = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!primary) return "no_calendar";

  const events = await findEvents(calendars, change);
  if (!change.keep) {
    for (const { id } of events) await Calendar.deleteEventAsync(id);
    return "removed";
  }
  for (const { id } of events) await Calendar.updateEventAsync(id, eventFor(change.shift));
  if (events.length > 0) return "updated";

  const home = Platform.OS === "ios" ? await Calendar.getDefaultCalendarAsync() : primary;
  await Calendar.createEventAsync(home.id, eventFor(change.shift));
  return "added";
}
