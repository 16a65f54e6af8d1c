/** The Express app: what every call passes through, in order. */

import cors from "cors";
import express, { type Express } from "express";
import type { Metrics } from "./metrics";
import { answerError } from "./middleware/answer-error";
import { createGate } from "./middleware/gate";
import { observeCalls } from "./middleware/observe-calls";
import { securityHeaders } from "./middleware/security-headers";
import { notFound } from "./refusal";
import { operationsRouter } from "./routes/operations";
import { apiRouter } from "./routes/router";
import { webAppRouter } from "./routes/web-app";
import type { Authenticate } from "./services/accounts/sessions";
import type { ServiceContext } from "./services/context";
import type { Settings } from "./settings";

export interface AppParts {
  context: ServiceContext;
  settings: Settings;
  authenticate: Authenticate;
  metrics: Metrics;
  webRoot?: string;
}

export function createApp({
  context,
  settings,
  authenticate,
  metrics,
  webRoot,
}: AppParts): Express {
  const app = express();
  app.set("trust proxy", settings.TRUSTED_PROXIES).disable("etag").disable("x-powered-by");

  app.use(observeCalls(context.log, metrics), securityHeaders(context.publicUrl));
  const origins = settings.CORS_ORIGINS;
  if (origins.length > 0) app.use(cors({ origin: origins.includes("*") || origins, maxAge: 600 }));

  app.use(apiRouter(context, createGate(context, authenticate, settings.RATE_LIMIT_PER_MINUTE)));
  app.use(operationsRouter(context, metrics, settings.METRICS_TOKEN));
  if (webRoot) app.use(webAppRouter(webRoot));

  app.use((_request, _response, next) => next(notFound("route")));
  app.use(answerError(context.log));
  return app;
}
