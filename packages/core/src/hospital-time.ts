/**
 * Moves between instants and a hospital's wall clock. The only file that uses dayjs or Intl.
 * dayjs's own `.tz()` is avoided: it fails on Hermes, and hides skipped and repeated times.
 */

import dayjs, { type Dayjs } from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { DAY, iso, MINUTE, type Moment, millis } from "./durations";

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE = "YYYY-MM-DD";

type OffsetReader = (at: number) => number;

function offsetReaderFor(zone: string): OffsetReader {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: zone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });

  function exactly(at: number): number {
    const parts = formatter.formatToParts(new Date(at));
    const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
    const day = Date.UTC(part("year"), part("month") - 1, part("day"));
    return day / MINUTE + (part("hour") % 24) * 60 + part("minute") - Math.floor(at / MINUTE);
  }

  const byDay = new Map<number, number>();
  function atStartOf(day: number): number {
    const offset = byDay.get(day) ?? exactly(day * DAY);
    byDay.set(day, offset);
    return offset;
  }

  // Intl is slow, above all on phones, so it is asked once a day unless the clocks change in it.
  return (at) => {
    const day = Math.floor(at / DAY);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : exactly(at);
  };
}

const offsetReaders = new Map<string, OffsetReader>();

export function offsetMinutes(moment: Moment, zone: string): number {
  const read = offsetReaders.get(zone) ?? offsetReaderFor(zone);
  offsetReaders.set(zone, read);
  return read(millis(moment));
}

/** The zone's wall clock to the minute, held as if it were UTC. */
function wallClock(moment: Moment, zone: string): Dayjs {
  return dayjs.utc((Math.floor(millis(moment) / MINUTE) + offsetMinutes(moment, zone)) * MINUTE);
}

export function deviceZone(): string {
  return dayjs.tz.guess();
}

/** An instant on the zone's clock, in a dayjs pattern. */
export function formatIn(moment: Moment, zone: string, pattern: string): string {
  return wallClock(moment, zone).format(pattern);
}

/** "2032-03-15" */
export function localDate(moment: Moment, zone: string): string {
  return formatIn(moment, zone, DATE);
}

/** "08:00" */
export function localTime(moment: Moment, zone: string): string {
  return formatIn(moment, zone, "HH:mm");
}

/** When the zone's clock shows this: never if the clocks skip it, twice if they repeat it. */
export function instantsAt(date: string, time: string, zone: string): string[] {
  const wall = dayjs.utc(`${date}T${time}`).valueOf();
  const offsets = new Set([wall - DAY, wall + DAY].map((near) => offsetMinutes(near, zone)));
  return [...offsets]
    .filter((offset) => offsetMinutes(wall - offset * MINUTE, zone) === offset)
    .map((offset) => iso(wall - offset * MINUTE))
    .sort();
}

export function isRealDate(date: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(date) && dayjs.utc(date).format(DATE) === date;
}

/** A calendar date in a dayjs pattern. */
export function formatDate(date: string, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, "day").format(DATE);
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: string): number {
  return (dayjs.utc(date).day() + 6) % 7;
}
