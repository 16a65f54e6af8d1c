/** A command's result for a person to read: a record as labelled lines, a list as a table. */

/** `--json` has these too. */
const SELDOM_WANTED = /^(auth_subject|reg_number|notify_\w+|push_token|created_at|report_to)$/;

function cellsOf(record: object): [label: string, text: string][] {
  return Object.entries(record)
    .filter(([label]) => !SELDOM_WANTED.test(label))
    .map(([label, value]) => [label, String(value ?? "").replace(/\p{Cc}+/gu, " ") || "-"]);
}

function inColumns(rows: string[][]): string {
  const widths = rows[0]?.map((_, at) => Math.max(...rows.map((row) => row[at]?.length ?? 0)));
  const lines = rows.map((row) => row.map((cell, at) => cell.padEnd(widths?.[at] ?? 0)).join("  "));
  return lines.map((line) => line.trimEnd()).join("\n");
}

export function describeResult(result: object): string {
  if (!Array.isArray(result)) return inColumns(cellsOf(result));
  const records = result.map(cellsOf);
  const headings = records[0]?.map(([label]) => label.toUpperCase());
  if (!headings) return "There are none yet.";
  return inColumns([headings, ...records.map((cells) => cells.map(([, text]) => text))]);
}
