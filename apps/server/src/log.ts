/** JSON logs that never hold a code, a token, a message's text or a statement's parameters. */

import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** PostgreSQL quotes the offending value in errors of this class. */
const DATA_EXCEPTION = /^22...$/;

/** What went wrong, without the values that a failed statement carried. */
export function safeMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) return safeMessage(error.cause);
  if (error instanceof AggregateError) return safeMessage(error.errors[0]);
  if (!(error instanceof Error)) return "Something that is not an Error was thrown";
  const { code = "", message } = error as NodeJS.ErrnoException;
  return DATA_EXCEPTION.test(code) ? message.replace(/".*"/s, '"…"') : message;
}

function describeError(error: unknown): object {
  const message = safeMessage(error);
  if (!(error instanceof Error)) return { message };
  const failedQuery = error instanceof DrizzleQueryError ? error : undefined;
  const { name, code } = (failedQuery?.cause ?? error) as NodeJS.ErrnoException;
  // A stack begins with the message, which for a failed statement lists its parameters.
  const stack = error.stack?.replace(error.message, "").match(/(?<=^ +at ).*/gm);
  return { name, code, message, statement: failedQuery?.query, stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
