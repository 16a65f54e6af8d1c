/** Headers, forwarded addresses, the rate of calls, and what the log may hold. */

import { fileURLToPath } from "node:url";
import { MINUTE } from "@wardwave/core";
import { createLog, readSettings } from "@wardwave/server";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { clientFor, refusalOf } from "../support/builders";
import { codeIn } from "../support/smtp-inbox";
import { sharedStandIn } from "../support/suites";

const lines = [];
const server = sharedStandIn({
  log: createLog("debug", { write: (line) => lines.push(line) }),
  senders: {
    sms: { send: async (_, title, body) => ({ ok: false, error: `No: ${title} ${body}` }) },
  },
  webRoot: fileURLToPath(new URL("../fixtures/web", import.meta.url)),
});
beforeEach(() => server.advance(MINUTE));

/** Another server on the same database, with only these settings changed from the defaults. */
async function serverWith(environment) {
  return (await server.addServer(readSettings(environment))).url;
}

async function statusesFrom(url, path, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const reply = await fetch(url + path, {
      method: "POST",
      headers: { "X-Forwarded-For": address },
    });
    statuses.push(reply.status);
  }
  return statuses;
}

test("every reply has the security headers, and no other site may read it", async () => {
  const url = await serverWith({ PUBLIC_URL: "https://cover.example.org" });
  const statuses = { "/health": 200, "/me": 401, "/app/lists": 200, "/app/index.html": 200 };
  for (const [path, expected] of Object.entries(statuses)) {
    const { status, headers } = await fetch(url + path, {
      headers: { Origin: "https://other.example" },
    });
    expect(status, path).toBe(expected);
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age"),
    });
    expect(headers.get("content-security-policy").split(";")).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(headers.has("access-control-allow-origin") || headers.has("x-powered-by")).toBe(false);
  }
});

test("CORS_ORIGINS admits only the origins that it names", async () => {
  const url = await serverWith({ CORS_ORIGINS: "https://rota.example" });
  const allowed = async (Origin) =>
    (await fetch(`${url}/health`, { headers: { Origin } })).headers.get(
      "access-control-allow-origin",
    );
  expect(await allowed("https://rota.example")).toBe("https://rota.example");
  expect(await allowed("https://other.example")).toBeNull();
});

test.each([
  ["", [422, 422, 429, 429, 429]],
  ["10.0.0.0/8", [422, 422, 429, 429, 429]],
  ["loopback", [422, 422, 422, 429, 422]],
])("with TRUSTED_PROXIES=%s, forwarded addresses get %j", async (TRUSTED_PROXIES, statuses) => {
  const url = await serverWith({ TRUSTED_PROXIES, RATE_LIMIT_PER_MINUTE: "2" });
  const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1", "192.0.2.9, 192.0.2.1", "192.0.2.2"];
  expect(await statusesFrom(url, "/auth/code", addresses)).toEqual(statuses);
});

test("calls count against the account on every server, or else against the address", async () => {
  const limited = { RATE_LIMIT_PER_MINUTE: "2" };
  const [one, two] = [await serverWith(limited), await serverWith(limited)];
  expect(await statusesFrom(one, "/lists", ["", "", ""])).toEqual([401, 401, 429]);

  const [busy, colleague] = [await server.professional(), await server.professional()];
  for (const url of [one, two]) await clientFor(url, busy.token).getMe();
  expect((await refusalOf(clientFor(one, busy.token).getMe())).code).toBe("rate_limited");
  await clientFor(one, colleague.token).getMe();
  await server.advance(MINUTE);
  await clientFor(one, busy.token).getMe();
});

test("each call is a line of JSON with the id that its reply carries", async () => {
  const person = await server.professional();
  const reply = await fetch(`${server.url}/me`, {
    headers: { Authorization: `Bearer ${person.token}` },
  });
  const request_id = reply.headers.get("x-request-id");
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ request_id, route: "/me", status: 200, user_id: person.id }),
  );
});

test("no code, token, search, message or statement's parameter reaches the log", async () => {
  const site = await server.site();
  const { email } = await site.professional();
  await server.api.requestCode({ body: { email } });
  await server.settle();
  const code = codeIn(server.senders.email.sent.at(-1).title);
  const { token } = await server.api.signIn({ body: { email, code } });
  await site.publish({ title: "Confidential title", shifts: [{ ward: "Confidential ward" }] });
  await site.admin.api.listProfessionals({
    query: { hospital: site.hospital.id, q: "Confidential" },
  });
  await server.settle();

  // The first quotes the whole row in its detail, and the second the value in its message.
  for (const check of ["name = ''", "name::int > 0"]) {
    await server.db.execute(
      sql.raw(`alter table users add constraint trap check (${check}) not valid`),
    );
    const failure = await refusalOf(site.admin.api.editMe({ body: { name: "Confidential name" } }));
    await server.db.execute(sql`alter table users drop constraint trap`);
    expect(failure).toMatchObject({ status: 500, message: "Something went wrong, try again" });
  }

  const log = lines.join("");
  expect(log).toMatch(/send failed.*violates check constraint.*invalid input syntax/s);
  expect(log).not.toMatch(
    new RegExp(`Confidential|\\b${code}\\b|${token}|${site.admin.token}|${email}`),
  );
});
