/** Gives each call an id, a line in the log and a place in the metrics. */

import { randomUUID } from "node:crypto";
import { SECOND } from "@wardwave/core";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { Metrics } from "../metrics";

export function observeCalls(log: Logger, metrics: Metrics): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    const request_id = randomUUID();
    response.locals.requestId = request_id;
    response.setHeader("X-Request-Id", request_id);
    response.on("finish", () => {
      const elapsed = performance.now() - started;
      // The route's pattern, since a real path or query can hold what someone typed.
      const route: string = request.route?.path ?? "other";
      const call = { method: request.method, route, status: response.statusCode };
      metrics.calls.observe(call, elapsed / SECOND);
      log.info(
        { request_id, ...call, user_id: response.locals.userId, ms: Math.round(elapsed) },
        "call",
      );
    });
    next();
  };
}
