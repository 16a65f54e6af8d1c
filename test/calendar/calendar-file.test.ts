/** The iCalendar download, as read by a parser that shares no code with its writer. */

import ICAL from "ical.js";
import { expect, test } from "vitest";
import { refusalOf } from "../support/builders";
import { sharedStandIn } from "../support/suites";

const server = sharedStandIn({ now: "2032-07-01T09:00:00Z" });

async function requested(details = {}, hospital = {}) {
  const site = await server.site(hospital);
  const person = await site.professional();
  const [shift] = (await site.publish({ shifts: [details] })).shifts;
  if (!shift) throw new Error("The list has no shift");
  const request = await person.api.requestShift({ body: { shift_id: shift.id } });
  return { site, admin: site.admin.api, person, shift, request };
}

async function confirmed(details = {}, hospital = {}) {
  const made = await requested(details, hospital);
  await made.admin.confirmRequest({ id: made.request.id });

  async function download() {
    const text = await made.person.api.getCalendarFile({ id: made.shift.id });
    const calendar = ICAL.Component.fromString(text);
    const events = calendar.getAllSubcomponents("vevent");
    expect(events).toHaveLength(1);
    const event = new ICAL.Event(events[0]);
    return {
      event,
      instants: [event.startDate, event.endDate].map((time) => time.toJSDate().toISOString()),
      method: calendar.getFirstPropertyValue("method"),
      status: event.component.getFirstPropertyValue("status"),
    };
  }
  return { ...made, download };
}

test("07:30 in London in July starts at 06:30Z", async () => {
  const { download } = await confirmed({ starts_at: "2032-07-18T07:30:00+01:00" });
  const { event, instants } = await download();
  expect(instants).toEqual(["2032-07-18T06:30:00.000Z", "2032-07-18T14:30:00.000Z"]);
  expect(event.startDate.zone.tzid).toBe("UTC");
});

test("a night on which the clocks go back lasts 13 hours", async () => {
  const { download } = await confirmed({
    starts_at: "2032-10-30T20:00:00+01:00",
    ends_at: "2032-10-31T08:00:00+00:00",
  });
  expect((await download()).instants).toEqual([
    "2032-10-30T19:00:00.000Z",
    "2032-10-31T08:00:00.000Z",
  ]);
});

test.each([
  ["commas, line breaks and accents", "Ask for Zoë, José or Łukasz; bleep 4\\7.\n\nCafé: level 2"],
  ["500 characters that fold across lines", "é麻🩺,".repeat(100)],
  ["lines that look like iCalendar", "Bring ID\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Another"],
])("notes with %s arrive intact", async (_, notes) => {
  const { download, site } = await confirmed(
    { notes, ward: "Réanimation, aile B; 2" },
    { address: "1 Rue de l'Hôpital,\nMontréal" },
  );
  const { event } = await download();
  expect(event.description.slice(0, notes.length)).toBe(notes);
  expect(event.summary).toContain("Réanimation, aile B; 2");
  expect(event.location).toBe(`${site.hospital.name}, 1 Rue de l'Hôpital,\nMontréal`);
});

test("a later file updates or cancels the same event", async () => {
  const { download, admin, shift, request } = await confirmed();
  const first = await download();

  const moved = { starts_at: "2032-07-20T09:00:00.000Z", ends_at: "2032-07-20T17:00:00.000Z" };
  await admin.editShift({ id: shift.id, body: moved });
  const second = await download();
  expect(second.instants).toEqual([moved.starts_at, moved.ends_at]);
  expect(second.event.uid).toBe(first.event.uid);
  expect(second.event.sequence).toBeGreaterThan(first.event.sequence);

  await admin.releaseRequest({ id: request.id });
  const third = await download();
  expect([third.method, third.status]).toEqual(["CANCEL", "CANCELLED"]);
  expect(third.event.uid).toBe(first.event.uid);
  expect(third.event.sequence).toBeGreaterThan(second.event.sequence);
});

test("there is no file for a pending request, or for someone else's shift", async () => {
  const { person, shift } = await requested();
  const stranger = await server.professional();
  const call = { id: shift.id };
  expect((await refusalOf(person.api.getCalendarFile(call))).code).toBe("not_confirmed");
  expect((await refusalOf(stranger.api.getCalendarFile(call))).code).toBe("not_allowed");
});
