/** Turns one row's text into a shift, or says everything that is wrong with it. */

import { type Hospital, type ImportedShift, type Skill, shiftFields } from "@wardwave/schemas";
import { type LocalSpan, readLocalSpan, type SpanProblem } from "../shift-times";
import { plain, quoted, type RowText } from "./cell-text";
import { columnLabel } from "./columns";
import type { DateReader } from "./date-text";
import { readRowTimes } from "./row-times";

export type ImportHospital = Pick<Hospital, "id" | "name" | "timezone">;

/** Something that the administrator can answer once for every row that it touches. */
export interface NameQuestion {
  /** The key of its answer in `ImportChoices.matches`. */
  key: string;
  kind: "hospital" | "skill";
  /** As first written: empty for a blank cell, and null when the sheet has no such column. */
  text: string | null;
  suggestion: { id: string; name: string } | null;
  /** The id that was chosen. */
  answer: string | null;
  rows: number;
}

export interface ImportRow {
  row: number;
  text: RowText;
  /** As much as was understood, for showing the row and for mending it. */
  hospital?: ImportHospital;
  skill?: Skill;
  times: LocalSpan;
  slots: number | null;
  /** Null exactly when there are problems. */
  shift: ImportedShift | null;
  problems: string[];
}

export interface NameMatch<Item> {
  item?: Item;
  question?: NameQuestion;
}

export interface RowReaders {
  hospital(text?: string): NameMatch<ImportHospital>;
  skill(text?: string): NameMatch<Skill>;
  dates: DateReader;
}

const CELL_ERROR = /^#(?:N\/A|DIV\/0!|NAME\?|[A-Z]+!)$/;
const details = shiftFields.pick({ ward: true, slots: true, rate_note: true, notes: true });
type Detail = keyof typeof details.shape;

function nameProblem({ kind, text, suggestion }: NameQuestion): string {
  if (text === null) return `There is no ${columnLabel(kind)} column. Choose a ${kind}`;
  if (!text) return `The ${kind} is missing`;
  const unknown = kind === "skill" ? "a known skill" : "one of your hospitals";
  const hint = suggestion ? `. Did you mean "${suggestion.name}"?` : "";
  return `${quoted(text)} is not ${unknown}${hint}`;
}

function detailProblem(field: Detail, written: string | undefined, message: string): string {
  if (written === undefined) return "There is no Ward column. Name a ward";
  if (!written) return "The ward is missing";
  if (field === "slots") return `${message}, not ${quoted(written)}`;
  return `${columnLabel(field)}: ${message.toLowerCase()}`;
}

function spanProblemText({ kind, message }: SpanProblem): string {
  return kind === "repeated" ? `${message}: (first) or (second)` : message;
}

function readSlots(text: string): number | null {
  if (!text) return 1;
  // "2.00" is a formatted 2, but "2.000" could be two thousand.
  return /^\d{1,9}(?:[.,]00?)?$/.test(text) ? Number.parseInt(text, 10) : null;
}

export function readRow(row: number, text: RowText, readers: RowReaders): ImportRow {
  const hospital = readers.hospital(text.hospital);
  const skill = readers.skill(text.skill);
  const zone = hospital.item?.timezone;
  const times = readRowTimes(text, readers.dates, zone);
  const span = zone && times.problems.length === 0 ? readLocalSpan(times.local, zone) : null;
  const slots = readSlots(plain(text.slots));
  const fields = details.safeParse({ rate_note: null, notes: null, ...text, slots });

  const problems = [
    ...[hospital, skill].flatMap(({ item, question }) =>
      !item && question ? [nameProblem(question)] : [],
    ),
    ...times.problems,
    ...(span && !span.ok ? [spanProblemText(span.problem)] : []),
    ...(fields.error?.issues ?? []).map(({ path: [field], message }) =>
      detailProblem(field as Detail, text[field as Detail], message),
    ),
    ...(["ward", "rate_note", "notes"] as const)
      .filter((field) => CELL_ERROR.test(text[field] ?? ""))
      .map((field) => `${columnLabel(field)} holds a formula's error, ${text[field]}`),
  ];

  const shift =
    problems.length === 0 && hospital.item && skill.item && span?.ok && fields.success
      ? { hospital_id: hospital.item.id, skill_id: skill.item.id, ...span.value, ...fields.data }
      : null;
  return {
    row,
    text,
    hospital: hospital.item,
    skill: skill.item,
    times: times.local,
    slots,
    shift,
    problems,
  };
}
