/** `wardwave serve` and its settings, with real SMTP and the gateway module from deploy/. */

import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import getPort from "get-port";
import { describe, expect, onTestFinished, test } from "vitest";
import { clientFor, newAddress } from "../support/builders";
import { eventually } from "../support/eventually";
import { runWardwave } from "../support/program";
import { hasPostgres } from "../support/suites";
import { buildersFor, failsWith, installationForTest } from "./program-checks";

const SENDERS = join(import.meta.dirname, "../../deploy/gateway-senders.mjs");

async function startGateway() {
  const gateway = { posts: [], status: 200 };
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    gateway.posts.push({ url, authorization: headers.authorization, ...(await json(request)) });
    response.writeHead(gateway.status, { Location: "/elsewhere" }).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}` });
}

test.each([
  ["Set SMTP_URL and MAIL_FROM", {}],
  ["Set MAIL_FROM", { SMTP_URL: "smtp://mail.invalid" }],
  ["PORT must be .*; DEFAULT_COUNTRY must be", { PORT: "eighty", DEFAULT_COUNTRY: "UK" }],
  ["SENDERS could not be loaded", { SENDERS: "missing.mjs" }],
  ["SENDERS exports none", { SENDERS }],
  ["SMS_GATEWAY_URL must look like", { SENDERS, SMS_GATEWAY_URL: "gateway" }],
])("it stops, and says: %s", async (words, settings) => {
  expect(await runWardwave(["serve"], settings)).toEqual(failsWith(words));
});

describe.runIf(hasPostgres)("on PostgreSQL", () => {
  test("messages go by SMTP and through the gateway, and link to PUBLIC_URL", async () => {
    const gateway = await startGateway();
    const installation = await installationForTest("postgres", {
      SENDERS,
      SMS_GATEWAY_URL: `${gateway.url}/sms`,
      PUSH_GATEWAY_URL: `${gateway.url}/push`,
      GATEWAY_TOKEN: "shared",
      PUBLIC_URL: "https://cover.example.org/",
      DEFAULT_COUNTRY: "gb",
      RETRY_BASE_MS: "0",
    });
    const server = await installation.serve();
    const site = await (await buildersFor(installation, server.url)).site({ name: "Northgate" });
    const person = await site.professional();
    await person.api.editMe({ body: { mobile: "07700 900456", push_token: "device" } });
    const list = await site.publish({ shifts: [{ ward: "A&E" }] });
    const shift_id = list.shifts[0].id;
    await eventually("the invitation", () => gateway.posts.length === 2);
    await site.admin.api.assignShift({ id: shift_id, body: { user_id: person.id } });

    const link = `https://cover.example.org/app/shifts/${shift_id}`;
    const mail = await installation.inbox.next(person.email, (m) => /^Confirmed/.test(m.subject));
    expect(mail.from.value).toEqual([{ name: "Wardwave", address: "cover@example.org" }]);
    expect(mail.text.trim()).toMatch(
      new RegExp(`Northgate: A&E, .*\\d\\d:\\d\\d.*\n${link}$`, "s"),
    );
    expect(mail.html).toMatch(new RegExp(`Northgate: A&amp;E.*<a href="${link}"`, "s"));

    await eventually("the confirmation", () => gateway.posts.length === 4);
    expect(gateway.posts.findLast(({ url }) => url === "/sms")).toMatchObject({
      authorization: "Bearer shared",
      to: "+447700900456",
      text: expect.stringMatching(new RegExp(`^Confirmed.*Northgate.*\n${link}$`, "s")),
    });
    expect(gateway.posts.findLast(({ url }) => url === "/push")).toMatchObject({
      to: "device",
      title: mail.subject,
      data: { shift_id, list_id: list.id, posting_id: list.posting_id },
    });

    gateway.status = 302;
    await site.admin.api.cancelShift({ id: shift_id });
    await expect
      .poll(async () => (await person.api.listNotifications()).items[0], { timeout: 20_000 })
      .toMatchObject({ email_state: "sent", sms_state: "failed", push_state: "failed" });
    expect(gateway.posts).toHaveLength(4 + 2 * 4);
    expect(await server.stop()).toBe(0);
  });

  test("it listens on HOST and PORT, and a SENDERS module can stand in for SMTP", async () => {
    const { folder, serve, settings } = await installationForTest("postgres", { SMTP_URL: "" });
    const own = { SENDERS: join(folder, "senders.mjs"), HOST: "localhost", PORT: await getPort() };
    const send = 'async send(user) { console.log("to", user.email); return { ok: true }; }';
    await writeFile(own.SENDERS, `setInterval(() => {}, 1000); export const email = { ${send} };`);

    const server = await serve(own);
    expect(server.url).toBe(`http://localhost:${own.PORT}`);
    const email = newAddress();
    await clientFor(server.url).requestCode({ body: { email } });
    await eventually("the code to be sent", () => server.lines.includes(`to ${email}`));
    expect(await runWardwave(["serve"], { ...settings, ...own })).toEqual(failsWith("in use"));
    expect(await server.stop("SIGINT")).toBe(0);
  });

  test("a database that cannot be opened is named without its password", async () => {
    const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: "absent" });
    url.password ||= "hidden-word";
    const result = await runWardwave(["skill", "list"], { DATABASE_URL: url.href });
    expect(result).toEqual(failsWith('DATABASE_URL: database "absent" does not exist'));
    expect(result.stderr).not.toContain(url.password);
  });
});
