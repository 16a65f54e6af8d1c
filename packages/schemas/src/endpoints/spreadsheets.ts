/** An administrator's routes for reading and writing spreadsheets. */

import { z } from "zod";
import { shiftFields } from "../list-inputs";
import { count, id } from "../primitives";
import type { EndpointTable } from "./endpoint";

const access = "admin";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const row = count.describe("As a spreadsheet numbers it.");

const worksheetRow = z.object({ row, cells: z.array(z.string()) });
export type WorksheetRow = z.output<typeof worksheetRow>;

const worksheet = z.object({
  name: z.string().describe("Empty for CSV and pasted cells."),
  rows: z.array(worksheetRow).describe("Every row that is not blank."),
});
export type Worksheet = z.output<typeof worksheet>;

const importedShift = shiftFields.extend({ hospital_id: id });
export type ImportedShift = z.output<typeof importedShift>;

const importQuery = z.object({
  hospital: id.optional().describe("Fills in for a missing Hospital column."),
  skill: id.optional().describe("Fills in for a missing Skill column."),
  ward: shiftFields.shape.ward.optional().describe("Fills in for a missing Ward column."),
  dates: z.enum(DATE_ORDERS, "Choose dmy or mdy").optional(),
  sheet: z.string().optional().describe("A workbook's sheet. By default, the first with shifts."),
});
export type ImportQuery = z.output<typeof importQuery>;

const importPreview = z.object({
  shifts: z.array(importedShift.extend({ row })),
  problems: z.array(z.object({ row, message: z.string() })),
  ignored_columns: z.array(z.string()).describe("Columns that hold something and were not read."),
  ignored_rows: z.array(row).describe("Rows above the headings, and repeats of the headings."),
  ignored_sheets: z.array(z.string()),
});
export type ImportPreview = z.output<typeof importPreview>;

export const spreadsheetEndpoints = {
  previewImport: {
    method: "post",
    path: "/imports/preview",
    access,
    summary: "Read shifts from CSV, XLSX or pasted cells. Saves nothing",
    query: importQuery,
    upload: true,
    reply: importPreview,
  },
  readImportCells: {
    method: "post",
    path: "/imports/cells",
    access,
    summary: "The cells of a CSV or XLSX file as text, for a client that reads them itself",
    upload: true,
    reply: z.object({ sheets: z.array(worksheet) }),
  },
  exportPosting: {
    method: "get",
    path: "/postings/:id/export.csv",
    access,
    summary: "A posting's shifts and who is confirmed, as CSV",
    download: "text/csv",
  },
} as const satisfies EndpointTable;
