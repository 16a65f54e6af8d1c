/** Writes a posting as CSV that a spreadsheet opens as it is. */

import { BYTE_ORDER_MARK, exportRows, LOOKS_LIKE_FORMULA } from "@wardwave/core";
import type { Posting } from "@wardwave/schemas";
import Papa from "papaparse";

export function postingCsv(posting: Posting): string {
  const table = Papa.unparse(exportRows(posting), {
    escapeFormulae: LOOKS_LIKE_FORMULA,
    // Some spreadsheets split at these as well as at commas.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
