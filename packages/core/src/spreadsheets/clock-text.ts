/** Reads a time of day however a spreadsheet spells it: 08:00, 8.00, 0800, 8am or 24:00. */

import type { Occurrence } from "../shift-times";
import { type CellReading, quoted, unclear, understood } from "./cell-text";

export interface Clock {
  /** HH:mm */
  time: string;
  /** Written as 24:00, the midnight that ends its date. */
  endOfDay?: boolean;
  occurrence?: Occurrence;
  /** `loose` ("5:00") and `bare` ("5") would be just as well formed on a 12-hour clock. */
  form: "24-hour" | "12-hour" | "loose" | "bare";
}

const CLOCK =
  /^(\d{1,2})(?:[:.,h]?([0-5]\d)(?:[:.]00(?:\.0+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?|hours)?(?: ?\((first|second)\))?$/;

const WORDS = new Map([
  ["noon", "1200"],
  ["12 noon", "1200"],
  ["midday", "1200"],
  ["midnight", "0000"],
]);

export function readClock(text: string): CellReading<Clock> {
  const word = WORDS.get(text.toLowerCase());
  const [, digits = "", minutes, half, occurrence] = CLOCK.exec(word ?? text.toLowerCase()) ?? [];
  const written = Number(digits);
  const endOfDay = written === 24 && !half && !Number(minutes);
  if (!digits || (written > (half ? 12 : 23) && !endOfDay)) {
    return unclear(`${quoted(text)} is not a time in hours and minutes. Write it like 08:00`);
  }

  const hour = half ? (written % 12) + (half === "p" ? 12 : 0) : written % 24;
  const sure = word || written > 12 || digits.startsWith("0");
  const unsure = minutes ? "loose" : "bare";
  return understood({
    time: `${String(hour).padStart(2, "0")}:${minutes ?? "00"}`,
    endOfDay,
    occurrence: occurrence as Occurrence | undefined,
    form: half ? "12-hour" : sure ? "24-hour" : unsure,
  });
}

/** "9–5" and "1–5pm" most likely mean the afternoon, which a 24-hour reading would miss. */
export function needsAmOrPm(start: Clock, end: Clock): boolean {
  const forms = [start.form, end.form];
  return !forms.includes("24-hour") && (forms.includes("bare") || start.form !== end.form);
}

/** The reverse of `readClock`: "01:30", or "01:30 (second)" when the clocks repeat that time. */
export function writeClock(time: string, occurrence?: Occurrence): string {
  return occurrence ? `${time} (${occurrence})` : time;
}
