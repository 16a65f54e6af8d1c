/**
 * Checks a workbook before the reader sees it. The reader unpacks whatever it is given and fills
 * every gap between cells, so a file of a few kilobytes could otherwise take all of the memory.
 */

import { buffer } from "node:stream/consumers";
import { LIMITS } from "@wardwave/schemas";
import { zipSync } from "fflate";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { Refusal } from "../../refusal";
import { FILE_LIMITS, oversized } from "./refusals";

const MOST_ENTRIES = 20 * FILE_LIMITS.sheets;
const MOST_TAGS = 8 * FILE_LIMITS.cells;
const NEEDED_PART = /^xl\/(?!externalLinks|pivotCache|calcChain).*\.xml(?:\.rels)?$/;

async function listEntries(archive: ZipFile): Promise<Entry[]> {
  if (archive.entryCount > MOST_ENTRIES) throw oversized();
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // The declared sizes can be trusted, since unpacking fails as soon as an entry outgrows its own.
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (size > LIMITS.unpackedImportBytes) {
    throw new Refusal(
      "too_large",
      `This workbook unpacks to more than ${LIMITS.unpackedImportBytes / 2 ** 20} MB. Copy the shifts to a new file.`,
    );
  }
  return entries;
}

/** How often a global pattern matches. Counting stops at once past the limit. */
function countWithin(limit: number, pattern: RegExp, xml: string): number {
  let count = 0;
  while (pattern.test(xml)) if (++count > limit) throw oversized();
  return count;
}

function tidySheet(xml: string): string {
  return (
    xml
      // Formatting alone often reaches a sheet's last row, and does not make it large.
      .replace(/<c [^<>]*\/>/g, "")
      .replace(/<row [^<>]*(?:\/>|><\/row>)/g, "")
      // The reader takes an error such as #N/A for a blank, and blank slots would mean 1.
      .replace(/(<c [^<>]*)t="e"/g, '$1t="str"')
  );
}

/** The last row and column that any address in a sheet names. */
function extentOf(xml: string): { rows: number; columns: number } {
  const extent = {
    rows: countWithin(FILE_LIMITS.rows, /[<:]row\b/g, xml),
    columns: 1,
  };
  for (const [, address = ""] of xml.matchAll(/\br\s*=\s*["']([^"'<>]*)/g)) {
    const [, letters, row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (letters === undefined) throw oversized();
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    extent.rows = Math.max(extent.rows, Number(row));
    extent.columns = Math.max(extent.columns, column);
  }
  return extent;
}

/** The workbook's XML parts, packed again so that what is read is exactly what was checked. */
export async function checkedWorkbook(bytes: Buffer): Promise<Buffer> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const parts: Record<string, Uint8Array> = {};
  const left: Record<"rows" | "cells" | "tags", number> = { ...FILE_LIMITS, tags: MOST_TAGS };

  for (const entry of await listEntries(archive)) {
    if (!NEEDED_PART.test(entry.fileName)) continue;
    let xml = (await buffer(await archive.openReadStreamPromise(entry))).toString();
    left.tags -= countWithin(left.tags, /</g, xml);
    countWithin(FILE_LIMITS.sheets, /[<:]sheet\s/g, xml);
    if (xml.includes("sheetData")) {
      xml = tidySheet(xml);
      const { rows, columns } = extentOf(xml);
      left.rows -= rows;
      left.cells -= rows * columns;
      if (left.rows < 0 || left.cells < 0) throw oversized();
    }
    parts[entry.fileName] = Buffer.from(xml);
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}
