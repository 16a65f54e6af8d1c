/** Lays what an administrator did to single rows over what was read from the sheet. */

import type { ImportedShift } from "@wardwave/schemas";
import { listed } from "../sentences";
import { toLocalSpan } from "../shift-times";
import type { ImportRow } from "./read-row";
import type { ImportCatalogue } from "./read-worksheet";

export interface RowDecision {
  /** Takes the place of whatever the row says. */
  edited?: ImportedShift;
  leftOut?: boolean;
}

export type RowState = "ready" | "problem" | "left_out";

export interface ReviewedRow {
  reading: ImportRow;
  state: RowState;
  edited: boolean;
  /** An earlier row that adds the very same shift. */
  sameAs?: number;
}

function asEdited(row: ImportRow, shift: ImportedShift, catalogue: ImportCatalogue): ImportRow {
  const hospital = catalogue.hospitals.find(({ id }) => id === shift.hospital_id);
  if (!hospital) return row;
  return {
    row: row.row,
    text: {
      ...row.text,
      ward: shift.ward,
      rate_note: shift.rate_note ?? "",
      notes: shift.notes ?? "",
    },
    hospital,
    skill: catalogue.skills.find(({ id }) => id === shift.skill_id),
    times: toLocalSpan(shift, hospital.timezone),
    slots: shift.slots,
    shift,
    problems: [],
  };
}

function identity(shift: ImportedShift): string {
  const { hospital_id, skill_id, ward, starts_at, ends_at, slots, rate_note, notes } = shift;
  return [hospital_id, skill_id, ward, starts_at, ends_at, slots, rate_note, notes].join("\0");
}

export function reviewRows(
  rows: readonly ImportRow[],
  decisions: Record<number, RowDecision>,
  catalogue: ImportCatalogue,
): ReviewedRow[] {
  const firstRows = new Map<string, number>();
  return rows.map((row) => {
    const decision = decisions[row.row];
    const reading = decision?.edited ? asEdited(row, decision.edited, catalogue) : row;
    const edited = reading !== row;
    if (decision?.leftOut) return { reading, edited, state: "left_out" };
    if (!reading.shift) return { reading, edited, state: "problem" };

    const key = identity(reading.shift);
    const sameAs = firstRows.get(key);
    firstRows.set(key, sameAs ?? row.row);
    return { reading, edited, state: "ready", sameAs };
  });
}

const ROWS_NAMED = 8;

/** "Row 3", "Rows 3, 4 and 6", or the first few and how many more. */
export function rowsLabel(rows: readonly number[]): string {
  const named = rows.slice(0, ROWS_NAMED).map(String);
  const more = rows.length > ROWS_NAMED ? [`${rows.length - ROWS_NAMED} more`] : [];
  return `${rows.length === 1 ? "Row" : "Rows"} ${listed([...named, ...more])}`;
}
