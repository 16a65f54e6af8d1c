import { mkdtemp, rm } from "node:fs/promises";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LIST_STATUSES, REQUEST_STATUSES } from "@wardwave/schemas";
import { readSettings } from "@wardwave/server";
import { clientFor } from "@wardwave/test/support/builders";
import { afterAll, beforeAll, expect, test } from "vitest";
import { type Demo, startDemo } from "./demo";
import { askForCode, signIn } from "./mailbox/sign-in";
import { LOGINS } from "./region/people";

let folder: string;
let demo: Demo;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "wardwave-demo-"));
  demo = await startDemo({ folder, settings: readSettings({ PORT: "0", LOG_LEVEL: "error" }) });
}, 180_000);

afterAll(async () => {
  await demo?.stop();
  await rm(folder, { recursive: true });
});

test("each test login signs in with a code from the mailbox, to work in every state", async () => {
  const [administrator, professional] = await Promise.all(
    LOGINS.map(async ({ email, name }) => {
      const api = clientFor(demo.url, (await signIn(demo, email)).token);
      expect((await api.getMe()).name).toBe(name);
      return api;
    }),
  );

  const lists = (await administrator.listLists()).items;
  const requests = lists.flatMap((list) => list.shifts).flatMap((shift) => shift.requests);
  expect(new Set(lists.map(({ status }) => status))).toEqual(new Set(LIST_STATUSES));
  expect(new Set(requests.map(({ status }) => status))).toEqual(new Set(REQUEST_STATUSES));
  expect(requests.some((request) => request.rest_before_minutes)).toBe(true);
  expect((await administrator.listVerifications()).pending).toBeGreaterThan(0);

  const shifts = (await professional.listOpenShifts()).items;
  for (const mark of ["is_new", "was", "instant", "clash_shift_id", "my_request"] as const) {
    expect(
      shifts.some((shift) => shift[mark]),
      mark,
    ).toBe(true);
  }
});

test("the mailbox's switch makes a sender fail", async () => {
  await fetch(`${demo.mailboxUrl}/failure`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ channel: "email", failing: true }),
  });
  expect((await askForCode(demo, "newcomer@example.org")).failed).toBe(true);
});

test("the mailbox answers only to a loopback name", async () => {
  const status = await new Promise((resolve) =>
    get(`${demo.mailboxUrl}/messages`, { headers: { Host: "example.org" } }, (response) =>
      resolve(response.resume().statusCode),
    ),
  );
  expect(status).toBe(403);
});
