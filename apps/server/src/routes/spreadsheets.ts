/** Importing shifts from a spreadsheet, and exporting a posting to one. */

import { exportFileName } from "@wardwave/core";
import type { spreadsheetEndpoints } from "@wardwave/schemas";
import { readCells } from "../services/spreadsheets/cells";
import { postingCsv } from "../services/spreadsheets/posting-csv";
import { previewImport } from "../services/spreadsheets/preview";
import { readPosting } from "../services/views/postings";
import { Answer, type Handlers } from "./handler";

export const spreadsheetHandlers: Handlers<typeof spreadsheetEndpoints> = {
  previewImport: ({ context, caller, body, query }) => previewImport(context, caller, body, query),
  readImportCells: async ({ body }) => ({ sheets: await readCells(body) }),
  exportPosting: async ({ context, caller, params }) => {
    const posting = await readPosting(context, caller, params.id);
    return new Answer(postingCsv(posting), { fileName: exportFileName(posting) });
  },
};
