import { createSmtpSender } from "@wardwave/server";
import ICAL from "ical.js";
import Papa from "papaparse";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startSmtpInbox } from "../support/smtp-inbox";
import { hasPostgres, sharedStandIn } from "../support/suites";
import { send } from "./harness/send";
import { AWKWARD, createAwkwardList, oneLine } from "./routes/awkward-text";

const inbox = await startSmtpInbox();
afterAll(inbox.stop);
const server = sharedStandIn({
  database: hasPostgres ? "postgres" : "embedded",
  senders: { email: createSmtpSender(inbox.settings.SMTP_URL, inbox.settings.MAIL_FROM, 2) },
});

const scene = {};
beforeAll(async () => {
  Object.assign(scene, await createAwkwardList(server));
  await server.settle();
  await scene.admin.api.confirmRequest({ id: scene.request.id });
  await server.settle();
});

test("an email gains no header and no recipient", () => {
  const { person, admin } = scene;
  const addressed = inbox.mails.map(({ recipients, to }) => [recipients, to.value]);
  const toPerson = [[person.email], [{ address: person.email, name: oneLine(AWKWARD.person) }]];
  const toAdmin = [[admin.email], [{ address: admin.email, name: admin.name }]];
  expect(addressed.sort()).toEqual([toPerson, toAdmin, toPerson].sort());

  const headers = inbox.mails.flatMap(({ headerLines }) => headerLines.map(({ key }) => key));
  expect([...new Set(headers)].sort().join()).toBe(
    "auto-submitted,content-type,date,from,message-id,mime-version,subject,to",
  );
  expect(inbox.to(person.email)[0].subject).toContain(oneLine(AWKWARD.title));
});

test("an email's HTML gains no element and no link", () => {
  const [request] = inbox.to(scene.admin.email);
  expect(request.text).toContain(AWKWARD.remark);
  expect(request.html).toContain("-£5 &amp;amp; \\n, &quot;more&quot;; &lt;img src=x");
  for (const { html } of inbox.mails) {
    expect(html.replace(/<(!doctype|\/?(html|body|div|h1|p|br|a))\b[^<>]*>/g, "")).not.toMatch(
      /[<>]/,
    );
    expect(html.match(/(?<=<a ).*?\/app\//g)).toEqual([`href="${server.url}/app/`]);
  }
});

test("a calendar file gains no event and no property", async () => {
  const text = await scene.person.api.getCalendarFile({ id: scene.shift.id });
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents();
  expect(events).toHaveLength(1);
  const { summary, location, description } = new ICAL.Event(events[0]);
  expect(summary).toBe([scene.skill.name, oneLine(AWKWARD.ward), scene.hospital.name].join(" · "));
  expect(location).toBe(`${scene.hospital.name}, ${AWKWARD.notes}`);
  for (const typed of [AWKWARD.notes, AWKWARD.remark, AWKWARD.rate_note]) {
    expect(description).toContain(typed);
  }
});

test("a CSV export gains no row, no column and no formula, and its name no path", async () => {
  const call = { name: "exportPosting", as: scene.admin, id: scene.list.posting_id };
  const { text, headers } = await send(server.url, call);
  const { data, errors } = Papa.parse(text, { header: true, delimiter: ",", skipEmptyLines: true });
  expect(errors).toEqual([]);
  expect(data).toMatchObject([
    {
      Hospital: `'${scene.hospital.name}`,
      Ward: `'${oneLine(AWKWARD.ward)}`,
      Skill: `'${scene.skill.name}`,
      Rate: `'${AWKWARD.rate_note}`,
      Notes: `'${AWKWARD.notes}`,
      Confirmed: `'${oneLine(AWKWARD.person)}`,
    },
  ]);
  expect(headers.get("x-injected")).toBeNull();
  expect(headers.get("content-disposition")).toMatch(/^attachment; filename="[^"/\\]+\.csv"$/);
});
