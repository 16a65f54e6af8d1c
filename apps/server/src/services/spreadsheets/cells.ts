/** Turns an uploaded file, of either kind, into sheets of numbered rows. */

import { LIMITS, type Worksheet } from "@wardwave/schemas";
import { FILE_LIMITS, oversized, unreadable } from "./refusals";
import { readTextCells } from "./text-cells";
import { type Grid, readWorkbookCells } from "./workbook-cells";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

/** A workbook stores a repeated text once, so its cells can far outweigh the file. */
function requireWithinLimits(grids: Grid[]): void {
  let cells = 0;
  let letters = 0;
  for (const row of grids.flatMap(({ rows }) => rows)) {
    cells += row.findLastIndex(Boolean) + 1;
    for (const cell of row) letters += cell.length;
    if (cells > FILE_LIMITS.cells || letters > LIMITS.importBytes) throw oversized();
  }
}

/** Without blank rows, and without the blank columns at the right. */
function worksheetOf({ name, rows }: Grid): Worksheet {
  const width = rows.reduce((widest, row) => Math.max(widest, row.findLastIndex(Boolean) + 1), 0);
  return {
    name,
    rows: rows
      .map((row, index) => ({
        row: index + 1,
        cells: row.slice(0, width).map((cell) => cell.trim()),
      }))
      .filter(({ cells }) => cells.some(Boolean)),
  };
}

export async function readCells(bytes: Buffer): Promise<[Worksheet, ...Worksheet[]]> {
  const grids = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await readWorkbookCells(bytes)
    : [{ name: "", rows: readTextCells(bytes) }];
  requireWithinLimits(grids);
  const [first, ...others] = grids.map(worksheetOf).filter(({ rows }) => rows.length > 0);
  if (!first) throw unreadable("This file is empty.");
  return [first, ...others];
}
