/** A professional's confirmed shift as an iCalendar file, or the file that takes it back. */

import { APP_BASE_PATH, appPathFor, calendarEntry } from "@wardwave/core";
import type { OfferedShift } from "@wardwave/schemas";
import ical, { ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { Refusal } from "../refusal";
import type { ServiceContext } from "./context";

export function calendarFile(context: ServiceContext, shift: OfferedShift): string {
  const request = shift.my_request;
  if (!request?.confirmed_at) {
    throw new Refusal("not_confirmed", "Only a confirmed shift can be added to a calendar.");
  }

  const stands = request.status === "confirmed";
  const link = `${context.publicUrl}${APP_BASE_PATH}${appPathFor({ shift_id: shift.id })}`;
  const entry = calendarEntry(shift, link);

  return ical({
    prodId: { company: "Wardwave", product: "Shifts" },
    method: stands ? ICalCalendarMethod.PUBLISH : ICalCalendarMethod.CANCEL,
    events: [
      {
        // With the same id and a higher sequence, a calendar replaces the event that it has.
        id: `${shift.id}@wardwave`,
        sequence: shift.list.seq,
        stamp: context.clock.now(),
        status: stands ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
        start: new Date(entry.starts_at),
        end: new Date(entry.ends_at),
        summary: entry.title,
        location: entry.location,
        description: entry.notes,
        url: link,
      },
    ],
  }).toString();
}
