/** Reads a date however a spreadsheet spells it, without guessing between day and month. */

import { DATE_ORDERS, type DateOrder } from "@wardwave/schemas";
import { addDays, formatDate, isRealDate, weekdayOf } from "../hospital-time";
import { type CellReading, quoted, unclear, understood } from "./cell-text";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const WEEKDAYS = "monday tuesday wednesday thursday friday saturday sunday".split(" ");

/** A date cell that has lost its format shows the days since this one. */
const SERIAL_ZERO = "1899-12-30";

/** Which of the names is among the words, whole or cut short. */
function placeAmong(names: string[], words: string[]): number {
  return names.findIndex((name) => words.some((word) => word.length > 2 && name.startsWith(word)));
}

function isoDate(year: string, month: string, day: string): string | null {
  if (![2, 4].includes(year.length) || month.length > 2 || day.length > 2) return null;
  return `${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** `month` is from 1, or 0 when no month is named. */
function assemble(numbers: string[], month: number, order: DateOrder): string | null {
  const [first = "", second = "", third = ""] = numbers;
  const yearFirst = first.length === 4;
  if (month > 0) {
    if (numbers.length !== 2) return null;
    return yearFirst ? isoDate(first, `${month}`, second) : isoDate(second, `${month}`, first);
  }
  if (numbers.length === 1) {
    if (first.length === 5) return addDays(SERIAL_ZERO, Number(first));
    return first.length === 8 ? first.replace(/(....)(..)(..)/, "$1-$2-$3") : null;
  }
  if (numbers.length !== 3) return null;
  if (yearFirst) return isoDate(first, second, third);
  return order === "dmy" ? isoDate(third, second, first) : isoDate(third, first, second);
}

function readInOrder(text: string, order: DateOrder): CellReading<string> {
  const bare = text.toLowerCase().replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, "$1");
  const words = bare.match(/[^\d\s,./'()-]+/g) ?? [];
  const month = placeAmong(MONTHS, words);
  const weekday = placeAmong(WEEKDAYS, words);
  const date = assemble(bare.match(/\d+/g) ?? [], month + 1, order);

  if (!date || words.length !== [month, weekday].filter((place) => place >= 0).length) {
    return unclear(`${quoted(text)} is not a full date. Write it like 15 Mar 2032`);
  }
  if (!isRealDate(date)) return unclear(`There is no such date as ${quoted(text)}`);
  if (weekday >= 0 && weekday !== weekdayOf(date)) {
    return unclear(`Check ${quoted(text)}: ${formatDate(date, "D MMM YYYY [is a] dddd")}`);
  }
  return understood(date);
}

export interface DateReader {
  /** The order in use, where any date needs one. */
  order: DateOrder | null;
  /** Whether the order had to be chosen, since the dates themselves do not settle it. */
  ambiguous: boolean;
  /** Each date that depends on the order, with what it is either way. */
  readings: ({ text: string } & Record<DateOrder, string | null>)[];
  read(text: string): CellReading<string>;
}

/** One order holds for a whole sheet, so a single 15/03 settles what 05/04 means. */
export function dateReaderFor(texts: readonly string[], chosen?: DateOrder): DateReader {
  const bothWays = (text: string): Record<DateOrder, CellReading<string>> => ({
    dmy: readInOrder(text, "dmy"),
    mdy: readInOrder(text, "mdy"),
  });
  const known = new Map([...new Set(texts)].map((text) => [text, bothWays(text)]));
  const dateOf = (reading: CellReading<string>): string | null =>
    reading.ok ? reading.value : null;

  const readings = [...known]
    .map(([text, { dmy, mdy }]) => ({ text, dmy: dateOf(dmy), mdy: dateOf(mdy) }))
    .filter(({ dmy, mdy }) => dmy !== mdy);
  const fitting = DATE_ORDERS.filter((each) => readings.every((reading) => reading[each]));
  const settled = fitting.length === 1 ? fitting[0] : undefined;
  const order = readings.length > 0 ? (chosen ?? settled ?? null) : null;

  return {
    order,
    ambiguous: readings.length > 0 && !settled,
    readings,
    read(text) {
      const ways = known.get(text) ?? bothWays(text);
      if (dateOf(ways.dmy) === dateOf(ways.mdy)) return ways[order ?? "dmy"];
      if (!order) return unclear(`Say whether ${quoted(text)} has the day or the month first`);
      const reading = ways[order];
      const first = order === "dmy" ? "day" : "month";
      return reading.ok ? reading : unclear(`${reading.problem}, with the ${first} first`);
    },
  };
}
