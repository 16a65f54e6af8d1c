import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import { SECOND } from "@wardwave/core";
import { openEmbedded, openPostgres } from "@wardwave/db";
import { createLog, createSmtpSender, readSettings, startServer } from "@wardwave/server";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { MovableClock } from "../stand-in/clock";
import { eventually } from "../support/eventually";
import { createInstallation } from "../support/program";
import { forEachDatabase } from "../support/suites";
import { buildersOn } from "./harness/fleet";
import { isLong, seed, timeout } from "./harness/size";
import { selectNotificationsRequiringEmail } from "./model/expected-emails";
import { brokenInvariants, excess } from "./model/invariants";
import { byId, readState } from "./model/state";
import { createStories } from "./traffic/shift-stories";

const KILLS = isLong ? 50 : 3;
const CALLERS = 4;

/** Serves the installation from this process, where the test can read its rows and move its clock. */
async function inThisProcess({ settings }, aheadMs, work) {
  const database = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openEmbedded(settings.DATA_DIR));
  const clock = new MovableClock();
  clock.set(Date.now() + aheadMs);
  const server = await startServer({
    database,
    clock,
    senders: { email: createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM, 20) },
    settings: readSettings({ ...settings, PORT: "0" }),
    log: createLog("error"),
  });
  return work(server, database.db).finally(() => server.stop().then(database.close));
}

/** Reads a copy of an embedded folder, so that the program is the one to recover the original. */
async function stateLeftBy({ settings, folder }, scope) {
  const copy = join(folder, "copy");
  await rm(copy, { recursive: true, force: true });
  if (!settings.DATABASE_URL) {
    await cp(join(settings.DATA_DIR, "database"), join(copy, "database"), { recursive: true });
  }
  const { db, close } = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openEmbedded(copy));
  return readState(db, scope).finally(close);
}

async function prepare({ url }, db) {
  const build = buildersOn(db, url);
  const sites = [await build.site(), await build.site()];
  const hospitals = sites.map(({ hospital }) => hospital);
  const [{ skill }] = sites;
  const admin = await build.admin(hospitals);
  const professionals = await Promise.all(
    Array.from({ length: 12 }, () => build.professional(hospitals, [skill])),
  );
  const groups = await Promise.all(sites.map((site) => site.group(professionals.slice(0, 4))));
  return {
    scope: { hospitals, people: [admin, ...sites.map((site) => site.admin), ...professionals] },
    stories: createStories(build, { hospitals, skill, groups, admin, professionals }),
  };
}

forEachDatabase((kind) => {
  test(`${KILLS} kills under load lose nothing (seed ${seed})`, { timeout }, async () => {
    const installation = await createInstallation(kind);
    onTestFinished(installation.remove);
    const { scope, stories } = await inThisProcess(installation, 0, prepare);
    const { acknowledged } = stories;

    const writeCounts = fc.noBias(fc.integer({ min: 10, max: 70 }));
    for (const writeCount of fc.sample(writeCounts, { seed, numRuns: KILLS })) {
      const server = await installation.serve();
      const killAtWriteCount = acknowledged.length + writeCount;
      await Promise.all([
        ...Array.from({ length: CALLERS }, () => stories.tellUntilKilled(server.url)),
        eventually("writes", () => acknowledged.length >= killAtWriteCount, timeout).then(() =>
          server.stop("SIGKILL"),
        ),
      ]);
      expect(brokenInvariants(await stateLeftBy(installation, scope))).toEqual({});
    }

    const state = await inThisProcess(installation, 30 * SECOND, async (server, db) => {
      await server.settle();
      return readState(db, scope);
    });
    expect(stories.lostFrom(state)).toEqual([]);
    expect(brokenInvariants(state)).toEqual({});
    expect(state.deliveries).toEqual([]);

    const expectedEmails = selectNotificationsRequiringEmail(state).map(
      ({ user_id, title, body }) => [byId(state.users, user_id).email, title, body],
    );
    const received = installation.inbox.mails.map(({ recipients, subject, text }) => [
      recipients,
      subject,
      text.replace(/\s+http\S+\s*$/, ""),
    ]);
    expect(excess(expectedEmails, received), "every due message arrives").toEqual([]);
    if (isLong) {
      const emailedTwice = excess(received, expectedEmails).length;
      console.info({
        kind,
        acknowledged: acknowledged.length,
        emailsDue: expectedEmails.length,
        emailedTwice,
      });
    }
  });
});
