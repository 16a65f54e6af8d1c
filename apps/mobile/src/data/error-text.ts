/** What to tell someone about a call that failed. */

import { ApiError } from "@wardwave/api";
import { SENTENCES } from "@wardwave/core";

/** True when the server gave no verdict, so that the same call may yet succeed. */
export function isOutage(error: unknown): boolean {
  return !(error instanceof ApiError) || ["unreachable", "server_error"].includes(error.code);
}

export function errorText(error: unknown): string {
  return error instanceof ApiError && !isOutage(error) ? error.message : SENTENCES.serverError;
}
