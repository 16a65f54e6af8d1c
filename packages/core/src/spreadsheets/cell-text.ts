/** What the readers of single cells share. */

import type { Reading } from "../shift-times";
import type { ColumnRole } from "./columns";

/** A row's text by what each column holds. A column that the sheet lacks is left out. */
export type RowText = Partial<Record<ColumnRole, string>>;

export type CellReading<Value> = Reading<Value, string>;

export function understood<Value>(value: Value): CellReading<Value> {
  return { ok: true, value };
}

export function unclear(problem: string): CellReading<never> {
  return { ok: false, problem };
}

const LONGEST_QUOTE = 60;

/** A cell's text for a message. */
export function quoted(text: string): string {
  const letters = [...text.slice(0, 2 * LONGEST_QUOTE)];
  return `"${letters.slice(0, LONGEST_QUOTE).join("")}${letters.length > LONGEST_QUOTE ? "…" : ""}"`;
}

const LONGER_THAN_ANY_DATE = 100;

/** A date or time with plain digits, spaces and dashes, cut so that no pattern runs for long. */
export function plain(text = ""): string {
  return text
    .slice(0, LONGER_THAN_ANY_DATE)
    .normalize("NFKC")
    .replace(/[\u200b-\u200f]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ");
}
