/** The routes for everyone and for professionals, as an integrator calls them. */

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeIn } from "../support/smtp-inbox";
import { idsOf, scene, twoHospitals } from "./scene";
import { expectRecord, httpAs } from "./wire";

export function personalRoutes(server: StandIn) {
  test("GET /health and /openapi.json need no token", async () => {
    const call = httpAs(server);
    await call(200, "GET /health");
    expect((await call(200, "GET /openapi.json")).paths).toHaveProperty(["/shifts/open", "get"]);
  });

  test("POST /auth/code, /signup, /signin and /signout, with an address in any case", async () => {
    const call = httpAs(server);
    async function credentials(email) {
      await call(202, "POST /auth/code", { email });
      await server.settle();
      const sent = server.senders.email.sentTo({ email: "ana.silva@example.org" });
      return { email, code: codeIn(sent.at(-1).title) };
    }
    const first = await credentials("Ana.Silva@Example.org");
    expect((await call(404, "POST /auth/signin", first)).code).toBe("no_account");
    const { user } = await call(201, "POST /auth/signup", first);
    const switches = { notify_email: true, notify_sms: true, notify_push: true };
    expectRecord("User", user, { role: "professional", ...switches });
    expect((await call(401, "POST /auth/signin", first)).code).toBe("bad_code");

    const session = await call(
      200,
      "POST /auth/signin",
      await credentials("ana.silva@example.org "),
    );
    expect(session.user.id).toBe(user.id);
    await httpAs(server, session)(204, "POST /auth/signout");
    await httpAs(server, session)(401, "GET /me");
  });

  test("GET and PATCH /me", async () => {
    const { ana, hospital } = await scene(server);
    const call = httpAs(server, ana);
    const me = await call(200, "GET /me");
    expectRecord("User", me, { id: ana.id });
    expectRecord("UserSkill", me.skills[0]);
    expectRecord("AdmittingRight", me.rights[0]);

    const details = {
      name: "Ana S",
      notify_email: true,
      notify_push: false,
      push_token: randomUUID(),
    };
    const { id } = await server.skill();
    expect(await call(200, "PATCH /me", { ...details, skill_ids: [id] })).toMatchObject({
      ...details,
      skills: [{ skill_id: id, status: "pending" }],
      rights: [{ hospital_id: hospital.id, status: "verified" }],
    });
    for (const body of [
      { role: "admin" },
      { email: "other@example.org" },
      { mobile: "12" },
      { skill_ids: [randomUUID()] },
      { hospital_ids: [randomUUID()] },
    ]) {
      const { fields } = await call(422, "PATCH /me", { name: "Lost", ...body });
      expect(Object.keys(fields)).toEqual(Object.keys(body));
    }
    expect(await call(200, "PATCH /me")).toMatchObject({ name: "Ana S", role: "professional" });
  });

  test("a mobile number in any ordinary spelling is stored as E.164", async () => {
    const call = httpAs(server, await server.professional());
    for (const mobile of [
      "07700 900123",
      "(07700) 900-123",
      "+44 (0)7700 900123",
      "00447700900123",
    ]) {
      expect((await call(200, "PATCH /me", { mobile })).mobile).toBe("+447700900123");
    }
    expect((await call(200, "PATCH /me", { mobile: "+1 312.555.0123" })).mobile).toBe(
      "+13125550123",
    );
  });

  test("GET /hospitals and /skills", async () => {
    const call = httpAs(server, (await scene(server)).ana);
    expectRecord("Hospital", (await call(200, "GET /hospitals")).items[0]);
    expectRecord("Skill", (await call(200, "GET /skills")).items[0]);
  });

  test("GET /notifications and PATCH /notifications/:id/read", async () => {
    const { ana, ben, publish } = await scene(server);
    const call = httpAs(server, ana);
    await publish();
    const { list } = await publish();
    const { items, ...rest } = await call(200, "GET /notifications");
    expect(rest).toEqual({ next: null, unread: 2 });
    expectRecord("Notification", items[0], { list_id: list.id, read: false });

    const route = `PATCH /notifications/${items[0].id}/read`;
    await httpAs(server, ben)(403, route);
    expectRecord("Notification", await call(200, route), { read: true });
    expect((await call(200, "GET /notifications")).unread).toBe(1);
  });

  test("GET /shifts/open with its filters, and GET /shifts/:id", async () => {
    const { north, lake, roamer } = await twoHospitals(server);
    const call = httpAs(server, roamer);
    await lake.publish();
    const { list, shift } = await north.publish();
    const detail = await call(200, `GET /shifts/${shift.id}`);
    expectRecord("OfferedShift", detail, {
      hospital: { id: north.hospital.id, timezone: "Europe/London" },
      skill: north.skill,
      list: { id: list.id, deadline: list.deadline },
      my_request: null,
      blocked_by: null,
    });
    const filters = {
      hospital: north.hospital.id,
      skill: north.skill.id,
      posting: list.posting_id,
    };
    for (const [name, id] of Object.entries(filters)) {
      expect(await call(200, `GET /shifts/open?${name}=${id}`)).toEqual({
        items: [detail],
        next: null,
      });
    }
    const unfiltered = await call(200, "GET /shifts/open?hospital=&skill=&from=&to=&posting=");
    expect(unfiltered.items).toHaveLength(2);
    await httpAs(server, lake.ana)(403, `GET /shifts/${shift.id}`);
  });

  test("POST, GET and DELETE /requests", async () => {
    const { ana, ben, publish } = await scene(server);
    const call = httpAs(server, ana);
    const { shift } = await publish();
    const id = randomUUID();
    const body = { id, shift_id: shift.id, version: shift.version, note: "Any ward" };
    const pending = { id, user_id: ana.id, status: "pending", decided_at: null };
    expectRecord("ShiftRequest", await call(201, "POST /requests", body), pending);
    expect(await call(200, "POST /requests", body)).toMatchObject(pending);
    expect(await call(200, "POST /requests", { shift_id: shift.id })).toMatchObject(pending);

    const { items } = await call(200, "GET /requests?segment=requested");
    expect(idsOf(items)).toEqual([id]);
    expectRecord("OfferedShift", items[0].shift, { my_request: { id }, blocked_by: null });
    await call(422, "GET /requests?segment=soon");

    await httpAs(server, ben)(403, `DELETE /requests/${id}`);
    expectRecord("ShiftRequest", await call(200, `DELETE /requests/${id}`), {
      status: "withdrawn",
    });
    expect(idsOf((await call(200, "GET /requests?segment=past")).items)).toEqual([id]);
  });

  test("POST /requests/:id/acknowledge and GET /shifts/:id/calendar.ics", async () => {
    const { admin, ana, publish } = await scene(server);
    const call = httpAs(server, ana);
    const { shift } = await publish();
    const { id } = await admin.assign(shift, ana);
    const { version } = await admin.editShift(shift, { rate_note: "£95/h" });
    expect((await call(422, `POST /requests/${id}/acknowledge`)).fields).toHaveProperty("version");
    expectRecord("ShiftRequest", await call(200, `POST /requests/${id}/acknowledge`, { version }));
    expect((await call(200, "GET /requests?segment=confirmed")).items).toMatchObject([
      { id, unacknowledged: false, shift: { status: "filled", blocked_by: null } },
    ]);
    expect(await call(200, `GET /shifts/${shift.id}/calendar.ics`)).toMatch(/^BEGIN:VCALENDAR/);
  });

  test("POST /lists/:id/pass", async () => {
    const { ana, publish } = await scene(server);
    const { list } = await publish();
    const invite = await httpAs(server, ana)(200, `POST /lists/${list.id}/pass`);
    expectRecord("Invite", invite, { list_id: list.id, user_id: ana.id, wave: "wider" });
  });
}
