/** What notifications say, and which channels carry them. */

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { EVERY_CHANNEL, scene } from "./scene";

const CHANNELS = ["email", "sms", "push"];

export function messages(server: StandIn) {
  const reachable = (person, more = {}) =>
    person({ ...EVERY_CHANNEL, push_token: randomUUID(), ...more });

  test.for([
    ["every channel on", {}, CHANNELS],
    ["email off", { notify_email: false }, ["sms", "push"]],
    ["SMS off", { notify_sms: false }, ["email", "push"]],
    ["push off", { notify_push: false }, ["email", "sms"]],
    ["no mobile or push token", { mobile: null, push_token: null }, ["email"]],
  ])("with %s, a cancellation arrives in the app and on the rest", async ([, details, on]) => {
    const { admin, person, publish } = await scene(server);
    const dev = await reachable(person, details);
    const { shift } = await publish();
    await admin.assign(shift, dev);
    await admin.cancelShift(shift);
    await server.settle();

    const [told] = await dev.told("cancelled");
    for (const channel of CHANNELS) {
      const sent = server.senders[channel].sentTo(dev).at(-1)?.title.startsWith("Cancelled");
      expect([told[`${channel}_state`], sent], channel).toEqual(
        on.includes(channel) ? ["sent", true] : ["skipped", undefined],
      );
    }
  });

  test("every message about a shift names its hospital, ward, and local date and times", async () => {
    const { admin, ana, ben, hospital, publish } = await scene(server, {
      timezone: "America/Chicago",
    });
    const span = { starts_at: "2032-07-19T01:00:00Z", ends_at: "2032-07-19T04:30:00Z" };
    const { shift } = await publish({ shifts: [span] });
    await ben.request(shift);
    const booking = await admin.confirm(await ana.request(shift));
    await admin.editShift(shift, { notes: "Use the side door" });
    await admin.release(booking);

    const all = [...(await admin.told()), ...(await ana.told()), ...(await ben.told())];
    expect(new Set(all.map(({ kind }) => kind))).toEqual(
      new Set(["invite", "request_received", "confirmed", "declined", "changed", "cancelled"]),
    );
    for (const { body } of all) {
      expect(body).toContain(`${hospital.name}: Theatre 2, Sun 18 Jul, 20:00–23:30`);
    }
  });

  test("email and SMS end with a link to the list or shift, and a push carries its ids", async () => {
    const { admin, hospital, hour, hours, person, publish, until } = await scene(server);
    const dev = await reachable(person);
    const { list, shift } = await publish({ deadline: hour(25), shifts: [hours(72), hours(96)] });
    await until(1);
    await admin.assign(shift, dev);
    await server.settle();

    const paths = [`lists/${list.posting_id}`, `lists/${list.posting_id}`, `shifts/${shift.id}`];
    for (const sender of [server.senders.email, server.senders.sms]) {
      const bodies = sender.sentTo(dev).map(({ body }) => body);
      expect(bodies.map((body) => body.split("\n").at(-1))).toEqual(
        paths.map((path) => `${server.url}/app/${path}`),
      );
      for (const body of bodies) expect(body).toContain(hospital.name);
    }
    expect(server.senders.push.sentTo(dev).at(-1).target).toEqual({
      shift_id: shift.id,
      list_id: list.id,
      posting_id: list.posting_id,
    });
  });

  test("a message about many shifts shows twelve, counts the rest and gives its reason once", async () => {
    const { admin, ana, hours, publish } = await scene(server);
    const days = Array.from({ length: 15 }, (_, day) => hours(72 + 24 * day));
    const { list, shifts } = await publish({ shifts: days });
    await ana.api.requestShifts({ body: { requests: shifts.map(({ id }) => ({ shift_id: id })) } });
    await admin.cancelList(list, { reason: "Theatres are closed" });
    const [{ title, body }] = await ana.told("cancelled");
    expect(title).toBe("15 shifts cancelled");
    expect(body.split("\n").slice(12)).toEqual(["And 3 more.", "Reason: Theatres are closed"]);
  });
}
