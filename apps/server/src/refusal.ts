/** The one error type. Its message is safe to show; any other error goes only to the log. */

import { SENTENCES } from "@wardwave/core";
import type { ErrorCode, ErrorReply } from "@wardwave/schemas";

export class Refusal extends Error {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, details?: Pick<ErrorReply, "fields" | "subjects">) {
    super(message);
    this.name = "Refusal";
    this.reply = { code, message, ...details };
  }
}

export function notAllowed(): Refusal {
  return new Refusal("not_allowed", SENTENCES.notAllowed);
}

export function notFound(what: string): Refusal {
  return new Refusal("not_found", `There is no such ${what}.`);
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal("invalid", message, { fields: { [field]: message } });
}

export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw notFound(what);
  return row;
}
