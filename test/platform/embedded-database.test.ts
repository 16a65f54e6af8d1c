/** The three ways in which PGlite, left to itself, loses data. */

import { fstatSync, fsyncSync, readdirSync, statSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { FolderInUse, openEmbedded, rowsOf, skills } from "@wardwave/db";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import { createEmbeddedFolder } from "../support/databases";

vi.mock("node:fs", async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const parent = await mkdtemp(join(tmpdir(), "wardwave-"));
// Longer than a socket's path can be.
const folder = join(parent, "a long folder name ".repeat(8));
await createEmbeddedFolder(folder);
let database = await openEmbedded(folder);
afterAll(async () => {
  await database.close();
  await rm(parent, { recursive: true });
});

test("a commit has synced the write-ahead log by the time that it returns", async () => {
  fsyncSync.mockClear();
  await database.db.insert(skills).values({ name: "Anaesthetics" });
  const wal = join(folder, "database/pg_wal");
  const segments = readdirSync(wal).map((name) => statSync(join(wal, name)).ino);
  expect(segments).toContain(fstatSync(fsyncSync.mock.lastCall[0]).ino);
});

test("compacting reuses the room of dead rows", async () => {
  async function churn() {
    await database.db.execute(sql`
      insert into tallies select n::text, n, now() from generate_series(1, 5000) n`);
    await database.db.execute(sql`delete from tallies`);
    await database.compact();
    return (await rowsOf(database.db, sql`select pg_relation_size('tallies')::int as size`))[0]
      .size;
  }
  const first = await churn();
  expect(await churn()).toBeLessThanOrEqual(first);
});

test("nobody else can open the folder, or reach its lock as another user", async () => {
  const refusal = await openEmbedded(folder).catch((error) => error);
  expect(refusal).toBeInstanceOf(FolderInUse);
  refusal.holder.destroy();
  for (const part of ["lock", "database"]) expect(statSync(join(folder, part)).mode & 0o7).toBe(0);
});

test("of many that open the folder together, at most one gets it", async () => {
  await database.close();
  const tries = await Promise.allSettled(Array.from({ length: 6 }, () => openEmbedded(folder)));
  for (const { reason } of tries) reason?.holder.destroy();
  const winners = tries.flatMap(({ value }) => value ?? []);
  expect(winners.length).toBeLessThanOrEqual(1);
  database = winners[0] ?? (await openEmbedded(folder));
  expect(await database.db.select().from(skills)).toMatchObject([{ name: "Anaesthetics" }]);
});
