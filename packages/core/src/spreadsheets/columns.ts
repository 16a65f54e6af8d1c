/** Finds a sheet's row of headings, and which column is which. */

import type { Worksheet } from "@wardwave/schemas";
import { foldName } from "./names";

/**
 * What a column can hold, with its headings from the surest to the vaguest. Each in turn takes the
 * best heading left, so "Location" is the hospital unless there is also a "Hospital".
 */
const COLUMNS = {
  hospital: ["Hospital", "Facility", "Schedule", "Site", "Location"],
  ward: ["Ward", "Ward/unit", "Unit", "Department", "Dept", "Area", "Job site", "Site", "Location"],
  skill: ["Skill", "Skills", "Specialty", "Speciality", "Position", "Role"],
  start: ["Start", "Starts", "Starts at", "Begin", "From", "Time from", "Time in"],
  end: ["End", "Ends", "Ends at", "Finish", "To", "Until", "Time to", "Time out"],
  times: ["Start and end", "Start-end", "Time", "Times"],
  date: ["Date", "Start date", "Day"],
  end_date: ["End date", "Finish date"],
  slots: [
    "Slots",
    "OpenShift count",
    "Needed",
    "Required",
    "Headcount",
    "Count",
    "Quantity",
    "Qty",
  ],
  rate_note: ["Rate", "Rate note", "Hourly rate", "Pay rate", "Pay"],
  notes: ["Notes", "Note", "Comments", "Comment", "Remarks", "Details", "Description"],
} as const;

export type ColumnRole = keyof typeof COLUMNS;
export const COLUMN_ROLES = Object.keys(COLUMNS) as ColumnRole[];

export function columnLabel(role: ColumnRole): string {
  return COLUMNS[role][0];
}

/** Longer forms of a heading that mean the same. They come first, being surer. */
function spellings(role: ColumnRole, heading: string): string[] {
  if (role === "start" || role === "end") return [`${heading} time`, heading];
  if (role === "slots")
    return [heading, `Staff ${heading}`, `Number ${heading}`, `${heading} needed`];
  return [heading, `${heading} name`, `Required ${heading}`, `${heading} required`];
}

/** "Shift Start Time (24 h)" and "start_time" have the same key. */
function headingKey(heading: string): string {
  return foldName(heading.split(/[([]/, 1).join("")).replace(/^shift/, "");
}

const HEADING_KEYS = COLUMN_ROLES.map((role) => ({
  role,
  keys: COLUMNS[role].flatMap((heading) => spellings(role, heading)).map(headingKey),
}));

export const MOST_COLUMNS = 100;
export const ROWS_SEARCHED_FOR_HEADINGS = 50;
const FEWEST_HEADINGS = 2;

export interface WorksheetLayout {
  /** The number of the row of headings, or 0 when there is none. */
  headingRow: number;
  /** The place of each column that is read, counted from 0. */
  columns: Partial<Record<ColumnRole, number>>;
}

export function columnsNamedBy(headings: readonly string[]): WorksheetLayout["columns"] {
  const free: (string | null)[] = headings.slice(0, MOST_COLUMNS).map(headingKey);
  const columns: WorksheetLayout["columns"] = {};
  for (const { role, keys } of HEADING_KEYS) {
    // Beside Start and End, "Time" is a length.
    if (role === "times" && "start" in columns && "end" in columns) continue;
    const place = keys.map((key) => free.indexOf(key)).find((index) => index >= 0);
    if (place === undefined) continue;
    columns[role] = place;
    free[place] = null;
  }
  return columns;
}

export function columnCount(layout: WorksheetLayout): number {
  return Object.keys(layout.columns).length;
}

export function findLayout({ rows }: Pick<Worksheet, "rows">): WorksheetLayout {
  return rows
    .slice(0, ROWS_SEARCHED_FOR_HEADINGS)
    .map(({ row, cells }) => ({ headingRow: row, columns: columnsNamedBy(cells) }))
    .filter((layout) => columnCount(layout) >= FEWEST_HEADINGS)
    .reduce((best, layout) => (columnCount(layout) > columnCount(best) ? layout : best), {
      headingRow: 0,
      columns: {},
    });
}

/** The sheets whose headings include a date or a time, unlike a cover page or a list of wards. */
export function sheetsWithShifts(sheets: readonly Worksheet[]): Worksheet[] {
  return sheets.filter((sheet) => {
    const { columns, headingRow } = findLayout(sheet);
    const dated = "date" in columns || "start" in columns || "times" in columns;
    return dated && sheet.rows.some(({ row }) => row > headingRow);
  });
}

/** The layout with a column read as something else, or ignored. */
export function withColumn(
  layout: WorksheetLayout,
  place: number,
  role: ColumnRole | null,
): WorksheetLayout {
  const others = Object.entries(layout.columns).filter(([, taken]) => taken !== place);
  return { ...layout, columns: Object.fromEntries(role ? [...others, [role, place]] : others) };
}

export interface WorksheetColumn {
  place: number;
  /** Its heading, or "Column C" when it has none. */
  name: string;
  role: ColumnRole | null;
  /** Its first cell that is not blank. */
  example: string;
}

/** "A" for 0 and "AA" for 26. */
export function columnLetters(place: number): string {
  const last = String.fromCharCode(65 + (place % 26));
  return place < 26 ? last : columnLetters(Math.floor(place / 26) - 1) + last;
}

export function widthOf({ rows }: Worksheet): number {
  return rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
}

/** Every column that is read or that holds something. */
export function describeColumns(sheet: Worksheet, layout: WorksheetLayout): WorksheetColumn[] {
  const headings = sheet.rows.find(({ row }) => row === layout.headingRow)?.cells;
  const body = sheet.rows.filter(({ row }) => row > layout.headingRow);
  return Array.from({ length: widthOf(sheet) }, (_, place) => ({
    place,
    name: headings?.[place] || `Column ${columnLetters(place)}`,
    role: COLUMN_ROLES.find((role) => layout.columns[role] === place) ?? null,
    example: body.find(({ cells }) => cells[place])?.cells[place] ?? "",
  })).filter(({ role, example }) => role || example);
}
