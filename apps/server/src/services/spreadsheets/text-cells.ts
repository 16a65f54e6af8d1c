/** Splits CSV, or cells pasted from a spreadsheet, into rows. */

import { columnCount, findLayout, ROWS_SEARCHED_FOR_HEADINGS } from "@wardwave/core";
import Papa from "papaparse";
import { FILE_LIMITS, oversized, unreadable } from "./refusals";

const SEPARATORS = [",", "\t", ";", "|"];
const OPENING_LENGTH = 64 * 1024;

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw unreadable("This file cannot be read. Save it as CSV UTF-8 or XLSX, and try again.");
  }
}

/**
 * The separator that reveals the most headings. The parser's own guess, which is left for text with
 * no headings, is misled by a title row together with commas in every date or rate.
 */
function separatorOfHeadings(text: string): string | undefined {
  const opening = text.slice(0, OPENING_LENGTH);
  const found = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, {
      delimiter,
      preview: ROWS_SEARCHED_FOR_HEADINGS,
    });
    return columnCount(findLayout({ rows: data.map((cells, row) => ({ row, cells })) }));
  });
  const most = Math.max(...found);
  return most > 0 ? SEPARATORS[found.indexOf(most)] : undefined;
}

export function readTextCells(bytes: Buffer): string[][] {
  const text = decode(bytes).replace(/\r\n?/g, "\n");
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOfHeadings(text),
    delimitersToGuess: SEPARATORS,
    newline: "\n",
    preview: FILE_LIMITS.rows + 1,
  });
  if (data.length > FILE_LIMITS.rows) throw oversized();

  // An open quotation swallows the rows after it, so none of them can be trusted.
  const quotes = errors.find(({ type }) => type === "Quotes");
  if (quotes) {
    throw unreadable(
      `A cell in row ${(quotes.row ?? 0) + 1} starts with a quotation mark but does not end with one. Mend it, or use an XLSX file.`,
    );
  }
  return data;
}
