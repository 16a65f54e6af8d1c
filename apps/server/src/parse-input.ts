/** Checks input against its schema, and refuses it with a message for each field at fault. */

import type { z } from "zod";
import { Refusal } from "./refusal";

const MOST_FIELDS = 200;
const LONGEST_PATH = 100;

function problemsOf(issue: z.core.$ZodIssue): [path: PropertyKey[], message: string][] {
  return issue.code === "unrecognized_keys"
    ? issue.keys.map((key) => [[...issue.path, key], "This field is not accepted here"])
    : [[issue.path, issue.message]];
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues.slice(0, MOST_FIELDS).flatMap(problemsOf);
  const fields = new Map<string, string>();
  for (const [path, message] of problems.slice(0, MOST_FIELDS)) {
    const field = path.join(".").slice(0, LONGEST_PATH) || "body";
    if (!fields.has(field)) fields.set(field, message);
  }
  const [first = []] = fields;
  const others = fields.size > 1 ? ` (and ${fields.size - 1} more)` : "";
  throw new Refusal("invalid", first.join(": ") + others, { fields: Object.fromEntries(fields) });
}
