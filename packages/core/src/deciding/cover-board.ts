/** Lays the server's cover counts out as hospitals by days. */

import type { BoardCell, Hospital } from "@wardwave/schemas";
import type { Moment } from "../durations";
import { addDays, deviceZone, localDate } from "../hospital-time";

export interface CoverDay {
  date: string;
  unfilled: number;
  state: "no_shifts" | "covered" | "gap" | "urgent";
}

export interface CoverRow {
  hospital: Hospital;
  days: CoverDay[];
}

/** One page of days. The first starts where it is earliest, so that no hospital loses its today. */
export function boardDates(
  hospitals: readonly Hospital[],
  now: Moment,
  page: number,
  length: number,
): string[] {
  const [today = localDate(now, deviceZone())] = hospitals
    .map(({ timezone }) => localDate(now, timezone))
    .sort();
  return Array.from({ length }, (_, day) => addDays(today, page * length + day));
}

function coverDay(date: string, cell: BoardCell | undefined): CoverDay {
  if (!cell || cell.slots === 0) return { date, unfilled: 0, state: "no_shifts" };
  const unfilled = cell.slots - cell.filled;
  if (unfilled === 0) return { date, unfilled, state: "covered" };
  return { date, unfilled, state: cell.next_24h > 0 ? "urgent" : "gap" };
}

export function coverRows(
  hospitals: readonly Hospital[],
  dates: readonly string[],
  cells: readonly BoardCell[],
): CoverRow[] {
  const byPlace = new Map(cells.map((cell) => [`${cell.hospital_id} ${cell.date}`, cell]));
  return hospitals.map((hospital) => ({
    hospital,
    days: dates.map((date) => coverDay(date, byPlace.get(`${hospital.id} ${date}`))),
  }));
}

function unfilledIn({ days }: CoverRow, state: CoverDay["state"]): number {
  return days.reduce((sum, day) => sum + (day.state === state ? day.unfilled : 0), 0);
}

/** The rows with the most urgent gaps, then the most gaps, left in their usual order. */
export function neediestRows(rows: readonly CoverRow[], limit: number): CoverRow[] {
  const neediest = [...rows]
    .sort(
      (a, b) =>
        unfilledIn(b, "urgent") - unfilledIn(a, "urgent") ||
        unfilledIn(b, "gap") - unfilledIn(a, "gap"),
    )
    .slice(0, limit);
  return rows.filter((row) => neediest.includes(row));
}
