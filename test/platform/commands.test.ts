/** The operator's commands, through the built program. */

import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { clientFor, newAddress, refusalOf } from "../support/builders";
import { listenLive } from "../support/live-listener";
import { runWardwave } from "../support/program";
import { forEachDatabase, onPostgres } from "../support/suites";
import { failsWith, installationForTest } from "./program-checks";

const NORTHGATE = ["--name", "Northgate", "--timezone", "Europe/London"];

forEachDatabase((kind) => {
  test("every command takes effect at once in a running server", async () => {
    const { operate, run, serve, signIn } = await installationForTest(kind);
    const { url } = await serve();
    const email = newAddress();

    const { id } = await operate("hospital", "add", ...NORTHGATE, "--phone", "020 7946 0000");
    const edited = await operate("hospital", "edit", "--id", id, "--address", "1 High Street");
    expect(edited).toMatchObject({
      name: "Northgate",
      phone: "020 7946 0000",
      address: "1 High Street",
    });
    const skill = await operate("skill", "add", "--name", "Anasthetics");
    await operate("skill", "rename", "--id", skill.id, "--name", "Anaesthetics");
    expect(await run("skill", "add", "--name", "anaesthetics")).toEqual(
      failsWith("already a skill"),
    );

    const link = ["--email", email.toUpperCase(), "--hospital", id];
    await operate("admin", "grant", ...link, "--name", "Mira Shah");
    expect(await operate("admin", "list")).toMatchObject([{ email, hospital_ids: [id] }]);
    const admin = await signIn(url, email);
    expect(admin).toMatchObject({ role: "admin", name: "Mira Shah" });
    expect((await admin.api.listHospitals()).items).toEqual([edited]);
    expect((await admin.api.listSkills()).items).toEqual([{ id: skill.id, name: "Anaesthetics" }]);

    const screen = await listenLive(url, admin);
    await operate("admin", "revoke", ...link);
    expect(await screen.hears("refresh")).toEqual({ topic: "profile" });
    screen.close();
    expect((await refusalOf(admin.api.listLists())).code).toBe("not_allowed");

    const askForCode = () => clientFor(url).requestCode({ body: { email } });
    await Promise.all(Array.from({ length: 4 }, askForCode));
    expect((await refusalOf(askForCode())).code).toBe("rate_limited");
    await operate("account", "unlock", "--email", email);
    await askForCode();
  });
});

test("commands that run together, with no server, take turns at the embedded database", async () => {
  const { operate, run } = await installationForTest("embedded");
  const [hospital] = await Promise.all([
    operate("hospital", "add", ...NORTHGATE),
    operate("skill", "add", "--name", "Surgery"),
  ]);
  expect(await operate("skill", "list")).toMatchObject([{ name: "Surgery" }]);
  expect((await run("hospital", "list")).stdout).toMatch(
    new RegExp(`^ID +NAME +TIMEZONE .*\n${hospital.id}  Northgate  Europe/London `),
  );
});

test("a second server is refused the embedded database, and a killed one leaves no lock", async () => {
  const { operate, run, serve } = await installationForTest("embedded", { PORT: "0" });
  const server = await serve();
  const skill = await operate("skill", "add", "--name", "Surgery");
  expect(await run("serve")).toEqual(failsWith("already using DATA_DIR"));
  await server.stop("SIGKILL");
  expect(await operate("skill", "list")).toEqual([skill]);
});

onPostgres((server) => {
  const run = (...args) => runWardwave(args, { DATABASE_URL: server.databaseUrl });

  describe("a failure is one line on standard error", () => {
    test.each([
      ["--timezone", ["hospital", "add", "--name", "Northgate"]],
      ["IANA timezone", ["hospital", "add", "--name", "Northgate", "--timezone", "BST", "--json"]],
      ["Did you mean hospital", ["hospitl", "list"]],
      ["no such skill", ["skill", "rename", "--id", randomUUID(), "--name", "Surgery"]],
      [
        "no such hospital",
        ["admin", "grant", "--email", "a@example.org", "--hospital", randomUUID()],
      ],
      ["email", ["account", "unlock", "--email", "nobody"]],
    ])("%s", async (words, args) => {
      expect(await run(...args)).toEqual(failsWith(words));
    });
  });

  test("a professional with an active request is not made an administrator", async () => {
    const site = await server.site();
    const person = await site.professional();
    await person.api.requestShift({ body: { shift_id: (await site.publish()).shifts[0].id } });
    const link = ["--email", person.email, "--hospital", site.hospital.id];
    expect(await run("admin", "grant", ...link)).toEqual(failsWith("second address"));
    expect((await person.api.getMe()).role).toBe("professional");
  });
});
