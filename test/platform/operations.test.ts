/** Upkeep, timers after downtime, metrics, migrations and the API's description. */

import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@wardwave/core";
import { openInMemory, openPostgres, rowsOf, sessions, signInCodes, tallies } from "@wardwave/db";
import { endpoints } from "@wardwave/schemas";
import { eq, sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { newAddress } from "../support/builders";
import { openTestDatabase } from "../support/databases";
import { eventually } from "../support/eventually";
import { forEachDatabase, hasPostgres, sharedStandIn } from "../support/suites";

// The background jobs beat only when a test says so.
vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });

const METRICS_TOKEN = randomUUID();
const scrape = (url, token) =>
  fetch(`${url}/metrics`, { headers: { Authorization: `Bearer ${token}` } });

forEachDatabase((database) => {
  const server = sharedStandIn({ database, settings: { METRICS_TOKEN } });

  async function metric(name) {
    const lines = (await (await scrape(server.url, METRICS_TOKEN)).text()).split("\n");
    return Number(lines.find((line) => line.startsWith(`wardwave_${name} `)).split(" ")[1]);
  }

  async function waveInAnHour() {
    const site = await server.site();
    const person = await site.professional();
    const plan = { groups: [(await site.group([])).id], wider_wave_at: server.fromNow(HOUR) };
    await site.publish({}, plan);
    await server.settle();
    return { at: plan.wider_wave_at, sent: () => server.senders.email.sentTo(person).length };
  }

  test("a timer fires on the first beat after its time, and beats are under a second", async () => {
    const wave = await waveInAnHour();
    await server.advance(59 * MINUTE);
    expect(wave.sent()).toBe(0);
    server.clock.set(wave.at);
    vi.advanceTimersByTime(999);
    expect(await eventually("the wave", wave.sent)).toBe(1);
  });

  test("a timer that fell due during downtime fires at start, before any beat", async () => {
    const wave = await waveInAnHour();
    server.clock.set(server.fromNow(2 * HOUR));
    await server.addServer();
    expect(await eventually("the wave", wave.sent)).toBe(1);
  });

  test("metrics show the scheduler's lag and the backlog of deliveries", async () => {
    await waveInAnHour();
    expect(await metric("scheduler_lag_seconds")).toBe(0);
    server.clock.set(server.fromNow(2 * HOUR));
    expect((await metric("scheduler_lag_seconds")) / 3600).toBeCloseTo(1, 1);

    server.senders.sms.failing = true;
    await server.settle();
    expect(await metric("scheduler_lag_seconds")).toBe(0);
    expect(await metric('delivery_backlog{channel="sms"}')).toBe(1);
    expect(await metric('delivery_backlog{channel="email"}')).toBe(0);
    server.senders.sms.failing = false;
    await server.advance(MINUTE);
    expect(await metric('delivery_backlog{channel="sms"}')).toBe(0);
  });

  test("metrics need the operator's token, and are off without one", async () => {
    const { admin } = await server.site();
    for (const token of ["", admin.token])
      expect((await scrape(server.url, token)).status).toBe(401);
    const plain = await server.addServer({ METRICS_TOKEN: undefined });
    expect((await scrape(plain.url, METRICS_TOKEN)).status).toBe(404);
  });

  test("upkeep prunes expired codes, tokens and counts, and keeps the rest", async () => {
    const idle = await server.professional();
    await server.api.requestCode({ body: { email: idle.email } });
    await server.advance(31 * DAY);
    const [active, email] = [await server.professional(), newAddress()];
    await server.api.requestCode({ body: { email } });

    vi.advanceTimersByTime(10 * MINUTE);
    const lapsed = eq(tallies.key, `codes ${idle.email}`);
    await eventually("upkeep", async () => (await server.db.$count(tallies, lapsed)) === 0);
    expect(await server.db.select().from(sessions)).toMatchObject([{ user_id: active.id }]);
    expect(await server.db.select().from(signInCodes)).toMatchObject([{ email }]);
    expect(await server.db.$count(tallies, eq(tallies.key, `codes ${email}`))).toBe(1);
  });

  test("an older program refuses a database that a newer one has upgraded", async () => {
    const newer = await openTestDatabase(database);
    onTestFinished(newer.close);
    await newer.db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at)
      select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`);
    const opening = newer.url ? openPostgres(newer.url) : openInMemory(await newer.snapshot());
    await expect(opening).rejects.toThrow("A newer Wardwave has upgraded this database");
  });

  if (database !== "embedded") return;

  test("upkeep vacuums and checkpoints, which PGlite never does by itself", async () => {
    const [{ lsn, vacuums }] = await rowsOf(
      server.db,
      sql`select pg_current_wal_insert_lsn()::text as lsn,
        pg_stat_get_vacuum_count('users'::regclass) as vacuums`,
    );
    await server.skill();
    const done = sql`select 1 from pg_control_checkpoint()
      where redo_lsn > ${lsn}::pg_lsn and pg_stat_get_vacuum_count('users'::regclass) > ${vacuums}`;
    vi.advanceTimersByTime(10 * MINUTE);
    expect(await eventually("upkeep", async () => (await rowsOf(server.db, done)).length)).toBe(1);
  });

  test("/openapi.json describes every endpoint, without a token", async () => {
    const { openapi, paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const described = Object.values(paths).flatMap(Object.values);
    expect(openapi).toBe("3.1.0");
    expect(described.map(({ operationId }) => operationId).sort()).toEqual(
      Object.keys(endpoints).sort(),
    );
    const { requestBody, security } = paths["/requests"].post;
    expect(requestBody.content["application/json"].schema.required).toEqual(["shift_id"]);
    expect([security, paths["/auth/code"].post.security]).toEqual([[{ token: [] }], []]);
  });
});

describe.runIf(hasPostgres)("on an unmigrated PostgreSQL", () => {
  test("programs that start together run each migration once", async () => {
    const { db, url, close } = await openTestDatabase("postgres");
    onTestFinished(close);
    const applied = () =>
      rowsOf(db, sql`select hash from drizzle.__drizzle_migrations order by id`);
    const expected = await applied();
    await db.execute(sql`drop schema public, drizzle cascade; create schema public`);

    await Promise.all([1, 2, 3, 4].map(async () => (await openPostgres(url)).close()));
    expect(await applied()).toEqual(expected);
  });
});
