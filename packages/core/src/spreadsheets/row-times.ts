/** Gathers a row's dates and times, whichever columns they are spread over. */

import { instant } from "@wardwave/schemas";
import { addDays, localDate, localTime } from "../hospital-time";
import { type LocalSpan, occurrenceOf } from "../shift-times";
import { type CellReading, plain, quoted, type RowText, unclear } from "./cell-text";
import { needsAmOrPm, readClock, writeClock } from "./clock-text";
import type { DateReader } from "./date-text";

interface MomentText {
  date: string;
  time: string;
}

const DATE_THEN_TIME = /^(.{5,}?\d)(?:T|,? (?:at )?)(\d{1,2}:\d\d.*)$/i;

/** A cell that holds both a date and a time. With an offset, it moves to the zone's clock. */
function splitMoment(text: string, zone?: string): MomentText | null {
  const [, date, time] = DATE_THEN_TIME.exec(text) ?? [];
  if (!date || !time) return null;
  const moment = instant.safeParse(`${date}T${time}`).data;
  if (!moment) return { date, time };
  if (!zone) return { date, time: time.slice(0, 5) };
  return {
    date: localDate(moment, zone),
    time: writeClock(localTime(moment, zone), occurrenceOf(moment, zone)),
  };
}

/** What the date column and the time column each say of one end of the shift. */
type EdgeText = [fromDate: MomentText, fromTime: MomentText];

function edgesOf(text: RowText, zone?: string): [start: EdgeText, end: EdgeText] {
  const range = plain(text.times);
  const [, from = range, to = ""] = /^(.+?) ?(?:-|\bto\b|\buntil\b) ?([^-]+)$/i.exec(range) ?? [];
  const edge = (date: string, time: string): EdgeText => [
    // Beside a time column, a date's own midnight and offset are only how it was formatted.
    splitMoment(date, time ? undefined : zone) ?? { date, time: "" },
    splitMoment(time, zone) ?? { date: "", time },
  ];
  return [
    edge(plain(text.date), plain(text.start) || from),
    edge(plain(text.end_date), plain(text.end) || to),
  ];
}

export type TimePart = "date" | "start" | "end";

/** A row's dates as written, and which of the parts that every shift needs it has. */
export function surveyTimes(text: RowText): { dates: string[]; has: Record<TimePart, boolean> } {
  const [start, end] = edgesOf(text);
  return {
    dates: [...start, ...end].map(({ date }) => date).filter(Boolean),
    has: {
      date: text.date !== undefined || start.some(({ date }) => date),
      start: (text.start ?? text.times) !== undefined || start.some(({ time }) => time),
      end: text.end !== undefined || end.some(({ time }) => time),
    },
  };
}

/** A part that could not be read is empty in `local`, and has a sentence in `problems`. */
export function readRowTimes(
  text: RowText,
  dates: DateReader,
  zone?: string,
): { local: LocalSpan; problems: string[] } {
  const problems: string[] = [];

  function take<Value>(reading: CellReading<Value>): Value | undefined {
    if (reading.ok) return reading.value;
    if (!problems.includes(reading.problem)) problems.push(reading.problem);
    return undefined;
  }

  function readEdge([fromDate, fromTime]: EdgeText, name: "start" | "end") {
    const [date, again] = [fromTime.date, fromDate.date]
      .filter(Boolean)
      .map((each) => take(dates.read(each)));
    const written = fromTime.time || fromDate.time;
    const clock = take(written ? readClock(written) : unclear(`The ${name} time is missing`));
    const other = readClock(fromDate.time);
    const otherTime = other.ok && other.value.time !== "00:00" ? other.value.time : clock?.time;
    if ((date && again && date !== again) || (clock && clock.time !== otherTime)) {
      problems.push(`The date and time columns disagree about the ${name}`);
    }
    return { date: date && clock?.endOfDay ? addDays(date, 1) : date, clock, written };
  }

  const [startText, endText] = edgesOf(text, zone);
  if (!startText.some(({ date }) => date)) problems.push("The date is missing");
  const start = readEdge(startText, "start");
  const end = readEdge(endText, "end");
  if (start.clock && end.clock && needsAmOrPm(start.clock, end.clock)) {
    problems.push(
      `${quoted(start.written)} to ${quoted(end.written)} could be am or pm. Use the 24-hour clock`,
    );
  }

  return {
    local: {
      date: start.date ?? "",
      start: start.clock?.time ?? "",
      end: end.clock?.time ?? "",
      endDate: end.date,
      startOccurrence: start.clock?.occurrence,
      endOccurrence: end.clock?.occurrence,
    },
    problems,
  };
}
