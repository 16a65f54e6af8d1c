/** An administrator's routes for reading and writing spreadsheets. */

import { z } from "zod";
import { shiftFields } from "../list-inputs";
import { count, id } from "../primitives";
import type { EndpointTable } from "./endpoint";

const access = "admin";

export const spreadsheetEndpoints = {
  previewImport: {
    method: "post",
    path: "/imports/preview",
    access,
    summary: "Read shifts from CSV, XLSX or pasted cells. Saves nothing",
    query: z.object({
      hospital: id.optional(),
      skill: id.optional(),
      dates: z.enum(["dmy", "mdy"], "Choose dmy or mdy").optional(),
    }),
    upload: true,
    reply: z.object({
      shifts: z.array(shiftFields.extend({ row: count, hospital_id: id })),
      problems: z.array(z.object({ row: count, message: z.string() })),
    }),
  },
  exportPosting: {
    method: "get",
    path: "/postings/:id/export.csv",
    access,
    summary: "A posting's shifts and who is confirmed, as CSV",
    download: "text/csv",
  },
} as const satisfies EndpointTable;
