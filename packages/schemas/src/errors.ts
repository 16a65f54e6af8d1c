/** Every error that the API gives, with its HTTP status. */

import { z } from "zod";
import { id } from "./primitives";

export const ERROR_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  bad_code: 401,
  not_allowed: 403,
  not_found: 404,
  no_account: 404,
  not_eligible: 409,
  full: 409,
  not_open: 409,
  overlap: 409,
  not_pending: 409,
  not_confirmed: 409,
  stale: 409,
  unacknowledged: 409,
  below_filled: 409,
  has_requests: 409,
  too_large: 413,
  invalid: 422,
  ambiguous_dates: 422,
  rate_limited: 429,
  server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  subjects: z
    .record(z.string(), id)
    .optional()
    .describe("For a path in `fields` that is about a stored shift or list, its id."),
});
export type ErrorReply = z.output<typeof errorReply>;
