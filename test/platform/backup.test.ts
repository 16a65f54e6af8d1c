/** Backing up, restoring, and moving between the two databases, through the built program. */

import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { openEmbedded, skills } from "@wardwave/db";
import { systemClock } from "@wardwave/server";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { clientFor, createBuilders } from "../support/builders";
import { eventually } from "../support/eventually";
import { createInstallation, runWardwave } from "../support/program";
import { forEachDatabase, hasPostgres } from "../support/suites";
import { failsWith, installationForTest } from "./program-checks";

const original = await createInstallation("embedded");
const file = join(original.folder, "backup.gz");
const saved = {};

/** Each table's rows, in a fixed order. */
async function rowsIn(backup) {
  const [, ...batches] = String(gunzipSync(await readFile(backup)))
    .trim()
    .split("\n");
  return batches
    .map((line) => JSON.parse(line))
    .flatMap(({ table, rows }) => rows.map((row) => `${table} ${JSON.stringify(row)}`))
    .sort();
}

beforeAll(async () => {
  const database = await openEmbedded(original.settings.DATA_DIR);
  const build = createBuilders("", { db: database.db, clock: systemClock, announce() {} });
  const site = await build.site();
  const person = await site.professional({ name: "Zoë O'Brien" });
  // More rows than one batch holds.
  await database.db
    .insert(skills)
    .values(Array.from({ length: 2100 }, (_, n) => ({ name: `${n}` })));
  await database.close();

  const { url } = await original.serve();
  const [admin, professional] = [site.admin, person].map(({ token }) => clientFor(url, token));
  const shifts = [build.shift(site.skill, { notes: 'Ask for "Bay 2" \\ 🩺\nthen sign in' })];
  const { id } = await admin.createList({
    body: { title: "Nights", hospital_id: site.hospital.id, deadline: shifts[0].starts_at, shifts },
  });
  const published = await admin.publishList({ id, body: { wide: true } });
  const request = await professional.requestShift({ body: { shift_id: published.shifts[0].id } });
  const list = await admin.getList({ id });
  for (const api of [admin, professional]) {
    await eventually("the mail", async () => (await api.listNotifications()).items[0].email_state);
  }
  await original.operate("backup", "--file", file);
  Object.assign(saved, { site, person, list, request });
});
afterAll(original.remove);

describe("a running embedded site's backup, restored", () => {
  forEachDatabase((kind) => {
    test("has every row, and work carries on where it stopped", async () => {
      const { site, person, list, request } = saved;
      const copy = await installationForTest(kind);
      const rows = await rowsIn(file);
      expect(await copy.operate("restore", "--file", file)).toEqual({ file, rows: rows.length });

      const { url } = await copy.serve();
      const again = await copy.operate("backup", "--file", join(copy.folder, "again.gz"));
      expect(await rowsIn(again.file)).toEqual(rows);

      const admin = clientFor(url, site.admin.token);
      expect(await admin.getList({ id: list.id })).toEqual(list);
      await admin.confirmRequest({ id: request.id });
      const { items } = await (await copy.signIn(url, person.email)).api.listNotifications();
      expect(items.map(({ kind }) => kind)).toEqual(["confirmed", "invite"]);
    });
  });
});

test("a backup is private, never overwrites a file, and never copies the wrong folder", async () => {
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await original.run("backup", "--file", file)).toEqual(failsWith("already exists"));
  const elsewhere = { DATA_DIR: join(original.folder, "mistyped") };
  expect(await runWardwave(["backup", "--file", `${file}.2`], elsewhere)).toEqual(
    failsWith("no database in"),
  );
  expect(await readdir(original.folder)).toEqual(["backup.gz", "data"]);
});

test("a restore is refused while a server has the embedded database", async () => {
  expect(await original.run("restore", "--file", file)).toEqual(failsWith("Stop the server"));
});

test.runIf(hasPostgres)("a restore takes only a whole backup, into an empty database", async () => {
  const copy = await installationForTest("postgres");
  const whole = await readFile(file);
  async function restore(bytes) {
    await writeFile(join(copy.folder, "given"), bytes);
    return copy.run("restore", "--file", join(copy.folder, "given"));
  }
  expect(await restore(whole.subarray(0, -20))).toEqual(failsWith("damaged"));
  expect(await restore("Ward,Skill")).toEqual(failsWith("not a Wardwave backup"));
  expect(await restore(gzipSync('{"wardwave":"9.0.0","schema":1}'))).toEqual(failsWith("9.0.0"));
  expect((await restore(whole)).status).toBe(0);
  expect(await restore(whole)).toEqual(failsWith("already has records"));
});
