/** Checks input against its schema, and refuses it with a message for each field at fault. */

import { counted } from "@wardwave/core";
import { LIMITS, TOO_MANY_SHIFTS } from "@wardwave/schemas";
import type { z } from "zod";
import { invalid, Refusal } from "./refusal";

const MOST_FIELDS = 200;
const LONGEST_PATH = 100;

function problemsOf(issue: z.core.$ZodIssue): [path: PropertyKey[], message: string][] {
  return issue.code === "unrecognized_keys"
    ? issue.keys.map((key) => [[...issue.path, key], "This field is not accepted here"])
    : [[issue.path, issue.message]];
}

/** Lists within lists can each keep to their own limit, and together take seconds to check. */
function requireFewItems(input: unknown): void {
  const unread = [input];
  let items = 0;
  for (const value of unread) {
    if (typeof value !== "object" || value === null) continue;
    const parts = Object.values(value);
    if (Array.isArray(value)) items += parts.length;
    if (Math.max(items, parts.length) > LIMITS.itemsPerCall) {
      const most = counted(LIMITS.itemsPerCall, "item");
      throw invalid("body", `At most ${most} in one call. ${TOO_MANY_SHIFTS}`);
    }
    unread.push(...parts);
  }
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  requireFewItems(input);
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
