/** The one error that a call can throw. */

import type { ErrorCode, ErrorReply } from "@wardwave/schemas";

export class ApiError extends Error {
  /** `unreachable` when no answer came, so a write may or may not have happened. */
  readonly code: ErrorCode | "unreachable";
  readonly status: number | null;
  readonly fields: Record<string, string>;
  readonly subjects: Record<string, string>;

  constructor(status: number | null, reply: ErrorReply | undefined, cause: unknown) {
    super(reply?.message ?? "The server did not give a usable answer", { cause });
    this.name = "ApiError";
    this.status = status;
    this.code = reply?.code ?? (status === null ? "unreachable" : "server_error");
    this.fields = reply?.fields ?? {};
    this.subjects = reply?.subjects ?? {};
  }
}
