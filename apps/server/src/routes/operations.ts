/** Routes for whoever runs or integrates with the server: health, the API's description, metrics. */

import { sql } from "drizzle-orm";
import { Router } from "express";
import { collectDefaultMetrics } from "prom-client";
import type { Metrics } from "../metrics";
import { bearerToken } from "../middleware/gate";
import { Refusal } from "../refusal";
import { hashSecret, matchesHash } from "../services/accounts/secrets";
import type { ServiceContext } from "../services/context";
import { describeApi } from "./openapi";

export function operationsRouter(
  context: ServiceContext,
  metrics: Metrics,
  metricsToken?: string,
): Router {
  const router = Router();

  router.get("/health", async (_request, response) => {
    await context.db.execute(sql`select 1`);
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });

  let description: object | undefined;
  router.get("/openapi.json", (_request, response) => {
    description ??= describeApi(context.publicUrl);
    response.json(description);
  });

  if (metricsToken) {
    collectDefaultMetrics({ register: metrics.registry });
    router.get("/metrics", async (request, response) => {
      if (!matchesHash(bearerToken(request) ?? "", hashSecret(metricsToken))) {
        throw new Refusal("unauthenticated", "Send METRICS_TOKEN as the bearer token.");
      }
      const figures = await metrics.scrape(context);
      response.type(metrics.registry.contentType).send(figures);
    });
  }
  return router;
}
