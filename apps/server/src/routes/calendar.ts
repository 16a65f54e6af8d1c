/** The iCalendar download. */

import { calendarFileName } from "@wardwave/core";
import type { calendarEndpoints } from "@wardwave/schemas";
import { calendarFile } from "../services/calendar-file";
import { readOfferedShift } from "../services/views/offered-shifts";
import { Answer, type Handlers } from "./handler";

export const calendarHandlers: Handlers<typeof calendarEndpoints> = {
  getCalendarFile: async ({ context, caller, params }) => {
    const shift = await readOfferedShift(context, caller, params.id);
    return new Answer(calendarFile(context, shift), { fileName: calendarFileName(shift) });
  },
};
