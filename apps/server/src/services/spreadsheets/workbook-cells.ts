/** Gives an XLSX workbook's cells as text, spelt so that they can be read only one way. */

import { iso, SECOND } from "@wardwave/core";
import readWorkbook, { type Sheet } from "read-excel-file/node";
import { Refusal } from "../../refusal";
import { unreadable } from "./refusals";
import { checkedWorkbook } from "./workbook-archive";

/** A time with no date arrives on the first day of the workbook's calendar, in 1899 or 1904. */
const FIRST_REAL_DATE = "1905";

function dateAndTime(cell: Date): [date: string, time: string] {
  // Times are kept as fractions of a day, so 13:00 can arrive as 12:59:59.999.
  const [date = "", time = ""] = iso(Math.round(cell.getTime() / SECOND) * SECOND).split("T");
  return [date, time.replace(/(?::00)?\.000Z$/, "")];
}

function cellText(cell: unknown, datesHaveTimes: boolean): string {
  // A spreadsheet shows 15 digits, which hides the noise of binary fractions.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return String(cell ?? "").replace(/\r\n?/g, "\n");
  const [date, time] = dateAndTime(cell);
  if (date < FIRST_REAL_DATE) return time;
  return datesHaveTimes ? `${date} ${time}` : date;
}

function hasDateAndTime(cell: unknown): boolean {
  if (!(cell instanceof Date)) return false;
  const [date, time] = dateAndTime(cell);
  return date >= FIRST_REAL_DATE && time !== "00:00";
}

export interface Grid {
  name: string;
  rows: string[][];
}

function gridOf({ sheet, data }: Sheet): Grid {
  const datesHaveTimes = data.some((row) => row.some(hasDateAndTime));
  return {
    name: sheet,
    rows: data.map((row) => row.map((cell) => cellText(cell, datesHaveTimes))),
  };
}

export async function readWorkbookCells(bytes: Buffer): Promise<Grid[]> {
  try {
    return (await readWorkbook(await checkedWorkbook(bytes))).map(gridOf);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable("This workbook cannot be read. Save it as XLSX or CSV UTF-8, and try again.");
  }
}
