/** Reads the shifts in a file for an administrator, and saves nothing. */

import {
  columnLabel,
  findLayout,
  formatDate,
  type ImportCatalogue,
  listed,
  readWorksheet,
  sheetsWithShifts,
  sizeProblem,
  type WorksheetReading,
} from "@wardwave/core";
import { hospitals, skills } from "@wardwave/db";
import type { ImportPreview, ImportQuery } from "@wardwave/schemas";
import { inArray } from "drizzle-orm";
import { invalid, Refusal } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { readCells } from "./cells";
import { unreadable } from "./refusals";

async function catalogueFor({ db }: ServiceContext, caller: Caller): Promise<ImportCatalogue> {
  return {
    hospitals: await db.select().from(hospitals).where(inArray(hospitals.id, caller.hospitalIds)),
    skills: await db.select().from(skills),
  };
}

function ambiguousDates({ readings }: WorksheetReading["dates"]): Refusal {
  const either = readings.find(({ dmy, mdy }) => dmy && mdy);
  const long = (date: string): string => formatDate(date, "D MMMM YYYY");
  const doubt =
    either?.dmy && either.mdy
      ? `"${either.text}" could be ${long(either.dmy)} or ${long(either.mdy)}`
      : "Some dates have the day first and others the month";
  const message = `${doubt}. Choose dmy for day first, or mdy for month first.`;
  return new Refusal("ambiguous_dates", message, { fields: { dates: message } });
}

function sentences(problems: string[]): string {
  return problems.map((problem) => (problem.endsWith("?") ? problem : `${problem}.`)).join(" ");
}

export async function previewImport(
  context: ServiceContext,
  caller: Caller,
  bytes: Buffer,
  { hospital, skill, ward, dates, sheet: sheetName }: ImportQuery,
): Promise<ImportPreview> {
  if (hospital) requireHospital(caller, hospital);
  const catalogue = await catalogueFor(context, caller);
  if (skill && !catalogue.skills.some(({ id }) => id === skill)) {
    throw invalid("skill", "There is no such skill.");
  }

  const sheets = await readCells(bytes);
  const [sheet = sheets[0], ...unread] = sheetName
    ? sheets.filter(({ name }) => name === sheetName)
    : sheetsWithShifts(sheets);
  if (sheetName && sheet.name !== sheetName) throw invalid("sheet", "There is no such sheet.");

  const layout = findLayout(sheet);
  const tooLarge = sizeProblem(sheet, layout);
  if (tooLarge) throw unreadable(tooLarge);
  if (!layout.headingRow) {
    throw unreadable(
      "No row of headings was found. Name the columns Hospital, Ward, Skill, Date, Start and End, and save the file as CSV UTF-8 or XLSX.",
    );
  }

  const reading = readWorksheet(sheet, catalogue, {
    layout,
    dates,
    ward,
    matches: { hospital, skill },
  });
  if (reading.rows.length === 0) throw unreadable("There are no shifts under the headings.");
  if (reading.lacking.length > 0) {
    throw unreadable(`No column was found for ${listed(reading.lacking.map(columnLabel))}.`);
  }
  if (reading.dates.ambiguous && !dates) throw ambiguousDates(reading.dates);

  return {
    shifts: reading.rows.flatMap(({ row, shift }) => (shift ? [{ row, ...shift }] : [])),
    problems: [
      ...unread.map(({ name }) => ({
        row: layout.headingRow,
        message: `The sheet "${name}" has shifts too, but only "${sheet.name}" was read. Choose each sheet in turn.`,
      })),
      ...reading.rows
        .filter(({ shift }) => !shift)
        .map(({ row, problems }) => ({ row, message: sentences(problems) })),
    ],
    ignored_columns: reading.columns.filter(({ role }) => !role).map(({ name }) => name),
    ignored_rows: reading.ignoredRows.map(({ row }) => row),
    ignored_sheets: sheets.filter((each) => each !== sheet).map(({ name }) => name),
  };
}
