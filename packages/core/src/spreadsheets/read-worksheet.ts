/**
 * Reads the shifts in a sheet's cells. The server runs it for a preview, and the app runs it again
 * after each choice. Every row comes back as a shift, with its problems, or as named and ignored.
 */

import {
  type DateOrder,
  LIMITS,
  type Skill,
  TOO_MANY_SHIFTS,
  type Worksheet,
  type WorksheetRow,
} from "@wardwave/schemas";
import { counted } from "../sentences";
import { quoted, type RowText } from "./cell-text";
import {
  describeColumns,
  MOST_COLUMNS,
  type WorksheetColumn,
  type WorksheetLayout,
  widthOf,
} from "./columns";
import { type DateReader, dateReaderFor } from "./date-text";
import { withoutFormulaGuard } from "./formula-guard";
import { foldName, indexNames, type Named } from "./names";
import {
  type ImportHospital,
  type ImportRow,
  type NameMatch,
  type NameQuestion,
  readRow,
} from "./read-row";
import { surveyTimes, type TimePart } from "./row-times";

/** All that can be matched or suggested. */
export interface ImportCatalogue {
  hospitals: readonly ImportHospital[];
  skills: readonly Skill[];
}

export interface ImportChoices {
  layout: WorksheetLayout;
  dates?: DateOrder;
  /** Fills in for a missing Ward column. */
  ward?: string;
  /** An id for each question's key. `hospital` and `skill` fill in for missing columns. */
  matches?: Record<string, string | undefined>;
}

export interface WorksheetReading {
  rows: ImportRow[];
  columns: WorksheetColumn[];
  /** What no column gives, so that no row can be read. */
  lacking: TimePart[];
  questions: NameQuestion[];
  dates: Omit<DateReader, "read">;
  ignoredRows: WorksheetRow[];
}

interface SortedRows {
  headings?: string[];
  body: WorksheetRow[];
  ignored: WorksheetRow[];
}

function sortRows({ rows }: Worksheet, { headingRow }: WorksheetLayout): SortedRows {
  const headings = rows.find(({ row }) => row === headingRow)?.cells;
  const isBody = ({ row, cells }: WorksheetRow): boolean =>
    row > headingRow && !cells.every((cell, place) => cell === (headings?.[place] ?? ""));
  return {
    headings,
    body: rows.filter(isBody),
    ignored: rows.filter((each) => each.row !== headingRow && !isBody(each)),
  };
}

/** Why a sheet is too large to read, or null when it is not. */
export function sizeProblem(sheet: Worksheet, layout: WorksheetLayout): string | null {
  const { length } = sortRows(sheet, layout).body;
  if (length > LIMITS.shiftsPerPosting) {
    return `${TOO_MANY_SHIFTS}, and this has ${counted(length, "row")}. Split it into parts.`;
  }
  return widthOf(sheet) > MOST_COLUMNS ? `At most ${MOST_COLUMNS} columns can be read.` : null;
}

/** Matches each spelling once, and adds a question for each name that needs an answer. */
function nameMatcher<Item extends Named>(
  kind: NameQuestion["kind"],
  items: readonly Item[],
  { matches }: ImportChoices,
  questions: Map<string, NameQuestion>,
): (text?: string) => NameMatch<Item> {
  const index = indexNames(items);
  const seen = new Map<string | undefined, NameMatch<Item>>();

  function match(text?: string): NameMatch<Item> {
    const known = index.find(text ?? "");
    if (known) return { item: known };
    const key = text === undefined ? kind : `${kind}:${foldName(text)}`;
    const item = items.find(({ id }) => id === matches?.[key]);
    const question = questions.get(key) ?? {
      key,
      kind,
      text: text ?? null,
      suggestion: (text && index.suggest(text)) || null,
      answer: item?.id ?? null,
      rows: 0,
    };
    questions.set(key, question);
    return { item, question };
  }

  return (text) => {
    const found = seen.get(text) ?? match(text);
    seen.set(text, found);
    if (found.question) found.question.rows += 1;
    return found;
  };
}

function textOf(cells: string[], { layout, ward }: ImportChoices): RowText {
  const read = Object.entries(layout.columns).map(([role, place]) => [
    role,
    withoutFormulaGuard(cells[place] ?? ""),
  ]);
  return Object.fromEntries(ward ? [["ward", ward], ...read] : read);
}

export function readWorksheet(
  sheet: Worksheet,
  catalogue: ImportCatalogue,
  choices: ImportChoices,
): WorksheetReading {
  const { headings, body, ignored } = sortRows(sheet, choices.layout);
  const lines = body.map(({ row, cells }) => {
    const text = textOf(cells, choices);
    return { row, cells, text, ...surveyTimes(text) };
  });

  const questions = new Map<string, NameQuestion>();
  const readers = {
    hospital: nameMatcher("hospital", catalogue.hospitals, choices, questions),
    skill: nameMatcher("skill", catalogue.skills, choices, questions),
    dates: dateReaderFor(
      lines.flatMap(({ dates }) => dates),
      choices.dates,
    ),
  };

  const places = Object.values(choices.layout.columns);
  const rows = lines.map(({ row, cells, text }): ImportRow => {
    const read = readRow(row, text, readers);
    // An unquoted separator in a note cuts it short and pushes the rest past the last heading.
    const spilt = cells.find(
      (cell, place) => cell && headings && place >= headings.length && !places.includes(place),
    );
    if (!spilt) return read;
    const problem = `${quoted(spilt)} is past the last heading, so a cell may have been split in two`;
    return { ...read, shift: null, problems: [problem, ...read.problems] };
  });

  return {
    rows,
    columns: describeColumns(sheet, choices.layout),
    lacking: (["date", "start", "end"] as const).filter(
      (part) => lines.length > 0 && !lines.some(({ has }) => has[part]),
    ),
    questions: [...questions.values()],
    dates: readers.dates,
    ignoredRows: ignored,
  };
}
