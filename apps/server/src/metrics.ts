/** Prometheus metrics. The backlog and the lag are read from the database when they are scraped. */

import { iso, millis, SECOND } from "@wardwave/core";
import { deliveries } from "@wardwave/db";
import { CHANNELS } from "@wardwave/schemas";
import { count, min } from "drizzle-orm";
import { Counter, Gauge, Histogram, Registry } from "prom-client";
import { oldestDueTimer } from "./jobs/timers";
import type { ServiceContext } from "./services/context";

export interface Metrics {
  registry: Registry;
  calls: Histogram<"method" | "route" | "status">;
  sends: Counter<"channel" | "result">;
  liveConnections: Gauge;
  scrape(context: ServiceContext): Promise<string>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const named = <Label extends string>(name: string, help: string, ...labelNames: Label[]) => ({
    name: `wardwave_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  const backlog = new Gauge(named("delivery_backlog", "Deliveries yet to settle", "channel"));
  const deliveryLag = new Gauge(
    named("delivery_lag_seconds", "How long the oldest due delivery has waited", "channel"),
  );
  const schedulerLag = new Gauge(
    named("scheduler_lag_seconds", "How long the oldest due timer has waited"),
  );

  return {
    registry,
    calls: new Histogram(named("call_seconds", "Time to answer", "method", "route", "status")),
    sends: new Counter(named("sends_total", "Attempts to send a message", "channel", "result")),
    liveConnections: new Gauge(named("live_connections", "Open live connections")),
    async scrape(context) {
      const now = context.clock.now();
      const secondsSince = (due?: string | null): number =>
        Math.max(0, millis(now) - millis(due ?? iso(now))) / SECOND;

      const queues = await context.db
        .select({ channel: deliveries.channel, size: count(), oldest: min(deliveries.due_at) })
        .from(deliveries)
        .groupBy(deliveries.channel);
      for (const channel of CHANNELS) {
        const queue = queues.find((row) => row.channel === channel);
        backlog.set({ channel }, queue?.size ?? 0);
        deliveryLag.set({ channel }, secondsSince(queue?.oldest));
      }
      schedulerLag.set(secondsSince(await oldestDueTimer(context)));
      return registry.metrics();
    },
  };
}
