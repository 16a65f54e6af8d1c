/** Turns any error into the API's reply. Only a refusal's own words reach the client. */

import { SECOND, SENTENCES } from "@wardwave/core";
import { isDatabaseAway } from "@wardwave/db";
import { ERROR_STATUS, type ErrorReply } from "@wardwave/schemas";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { notFound, Refusal } from "../refusal";
import { LimitReached } from "../services/accounts/limits";

const SERVER_ERROR: ErrorReply = { code: "server_error", message: SENTENCES.serverError };

export function answerError(log: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    // Express throws this for a path that it cannot decode.
    const error = thrown instanceof URIError ? notFound("record") : thrown;
    if (error instanceof Refusal) {
      const status = ERROR_STATUS[error.reply.code];
      if (status === 401) response.set("WWW-Authenticate", "Bearer");
      if (error instanceof LimitReached) {
        response.set("Retry-After", String(Math.ceil(error.waitMs / SECOND)));
      }
      response.status(status).json(error.reply);
      return;
    }
    log.error({ request_id: response.locals.requestId, err: error }, "call failed");
    if (response.headersSent) response.destroy();
    else response.status(isDatabaseAway(error) ? 503 : 500).json(SERVER_ERROR);
  };
}
