/** The product's acceptance checks, through the API. "10. Offline" needs a screen, so it is in e2e/. */

import { randomUUID } from "node:crypto";
import { MINUTE } from "@wardwave/core";
import { expect, onTestFinished, test } from "vitest";
import { asProfessional, EVERY_CHANNEL, newsFor, scene, twoHospitals } from "../rules/scene";
import { clientFor, newAddress, refusalOf } from "../support/builders";
import { codeIn } from "../support/smtp-inbox";
import { onBothDatabases } from "../support/suites";

onBothDatabases(
  (server) => {
    async function signUpAndSetUp(hospital, skill) {
      const email = newAddress();
      await server.api.requestCode({ body: { email } });
      await server.settle();
      const code = codeIn(server.senders.email.sentTo({ email })[0].title);
      const { token, user } = await server.api.signUp({ body: { email, code } });
      const newcomer = asProfessional({ ...user, token, api: clientFor(server.url, token) });
      await newcomer.save({
        name: "Dev Rao",
        mobile: "+44 7700 900123",
        reg_number: "GMC 7012345",
        skill_ids: [skill.id],
        hospital_ids: [hospital.id],
      });
      return newcomer;
    }
    const claims = (status) => ({ skills: [{ status }], rights: [{ status }] });

    test("1. Empty app", async () => {
      const dev = await signUpAndSetUp(await server.hospital(), await server.skill());
      expect(await dev.api.getMe()).toMatchObject({ role: "professional", ...claims("pending") });
      expect(await dev.feed()).toEqual([]);
    });

    test("2. Verification", async () => {
      const { admin, hospital } = await scene(server, { name: "Hospital A" });
      const dev = await signUpAndSetUp(hospital, await server.skill("Anaesthetics"));
      await admin.approve(await admin.cardOf(dev));
      expect(await dev.api.getMe()).toMatchObject(claims("verified"));
      expect(await dev.told()).toMatchObject([
        { kind: "verification", body: expect.stringMatching(/Hospital A.*Anaesthetics/) },
      ]);
    });

    test("3. Preferred wave", async () => {
      const { admin, ana, group, hospital, person, publish } = await scene(server);
      const withoutTheSkill = await person({}, [hospital], [await server.skill()]);
      const { list } = await publish({}, { groups: [await group(ana, withoutTheSkill)] });
      expect(list.status).toBe("preferred");
      expect((await admin.api.listInvitees(list)).items).toMatchObject([
        { user_id: ana.id, wave: "preferred" },
      ]);
    });

    test("4. Filtering", async () => {
      const { north, lake } = await twoHospitals(server);
      const withoutRights = await north.person({}, [north.hospital], [lake.skill]);
      const { shift } = await lake.publish();
      expect(await withoutRights.feed()).toEqual([]);
      expect(await lake.ana.feed()).toEqual([shift.id]);
    });

    test("5. Wider wave", async () => {
      const { admin, ana, ben, cara, group, publish } = await scene(server);
      const plan = { groups: [await group(ana)], wider_wave_at: server.fromNow(MINUTE) };
      const { list, shift } = await publish({}, plan);
      expect(await newsFor(ana, ben, cara)).toEqual([["invite"], [], []]);
      await server.advance(MINUTE);
      expect(await admin.read(list)).toMatchObject({
        status: "open",
        invited: { preferred: 1, wider: 2 },
      });
      expect(await newsFor(ana, ben, cara)).toEqual([[], ["invite"], ["invite"]]);
      expect(await ben.feed()).toEqual([shift.id]);
    });

    test("6. Request", async () => {
      const { admin, ana, publish } = await scene(server);
      const { shift } = await publish();
      expect((await ana.request(shift)).status).toBe("pending");
      expect(await admin.told()).toMatchObject([{ kind: "request_received", shift_id: shift.id }]);
    });

    test("7. Filling a shift", async () => {
      const { admin, ana, ben, publish } = await scene(server);
      const { shift } = await publish();
      const first = await ana.request(shift);
      await ben.request(shift);
      await newsFor(ana, ben);
      await admin.confirm(first);
      expect(await admin.review(shift)).toMatchObject({
        filled: 1,
        status: "filled",
        requests: [{ status: "confirmed" }, { status: "declined" }],
      });
      expect(await newsFor(ana, ben)).toEqual([["confirmed"], ["declined"]]);
    });

    test("8. Overlap refused", async () => {
      const { admin, ana, publish } = await scene(server);
      const { shifts } = await publish({
        shifts: [
          { starts_at: "2032-02-02T08:00:00Z", ends_at: "2032-02-02T16:00:00Z" },
          { starts_at: "2032-02-02T14:00:00Z", ends_at: "2032-02-02T22:00:00Z" },
        ],
      });
      await admin.confirm(await ana.request(shifts[0]));
      expect(await refusalOf(ana.request(shifts[1]))).toMatchObject({
        status: 409,
        code: "overlap",
        message: expect.stringContaining("overlaps"),
      });
    });

    test("9. Reminder", async () => {
      const { hour, person, publish, until } = await scene(server);
      const dev = await person({ ...EVERY_CHANNEL, notify_sms: false, push_token: randomUUID() });
      await publish({ deadline: hour(25) });
      await until(0.9);
      expect(await dev.told("reminder")).toEqual([]);
      for (const at of [1.1, 2, 24]) await until(at);

      const reminders = await dev.told("reminder");
      expect(reminders).toMatchObject([
        { email_state: "sent", sms_state: "skipped", push_state: "sent" },
      ]);
      const copies = (channel) =>
        server.senders[channel].sentTo(dev).filter(({ title }) => title === reminders[0].title);
      expect(["email", "sms", "push"].map((channel) => copies(channel).length)).toEqual([1, 0, 1]);
    });

    test("11. Channel failure", async () => {
      const { admin, person, publish } = await scene(server);
      const dev = await person(EVERY_CHANNEL);
      const request = await dev.request((await publish()).shift);
      await server.settle();
      const { sms } = server.senders;
      sms.attempts.length = 0;
      sms.failing = true;
      onTestFinished(() => {
        sms.failing = false;
      });
      await admin.confirm(request);
      await server.settle();

      for (const [retry, minutes] of [0.5, 2, 8].entries()) {
        expect(await dev.told("confirmed")).toMatchObject([{ sms_state: null }]);
        expect(sms.attempts).toHaveLength(1 + retry);
        await server.advance(minutes * MINUTE);
      }
      expect(await dev.told("confirmed")).toMatchObject([
        { sms_state: "failed", email_state: "sent" },
      ]);
      await server.advance(40 * MINUTE);
      expect(sms.attempts.filter(({ user }) => user.id === dev.id)).toHaveLength(4);
    });
  },
  { now: "2032-01-05T09:00:00Z" },
);
