/** An administrator's routes, as an integrator calls them. */

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { idsOf, scene } from "./scene";
import { expectPerson, expectRecord, httpAs } from "./wire";

export function administratorRoutes(server: StandIn) {
  async function desk() {
    const here = await scene(server);
    const call = httpAs(server, here.admin);
    /** Checks that a create takes the client's id, and that repeating it answers 200. */
    async function create(route, fields) {
      const body = { id: randomUUID(), ...fields };
      const record = await call(201, route, body);
      expect(record.id).toBe(body.id);
      expect(await call(200, route, body)).toEqual(record);
      return record;
    }
    return { ...here, call, create };
  }

  test("POST, GET and PATCH /lists, and their publish and cancel", async () => {
    const { admin, ana, call, create, group, hospital, hour, hours, newShift } = await desk();
    const heading = { title: "March", hospital_id: hospital.id, deadline: hour(48) };
    const shifts = [newShift(hours(96)), newShift(hours(72))];
    const list = await create("POST /lists", { ...heading, shifts });
    expectRecord("List", list, {
      ...heading,
      status: "draft",
      created_by: admin.id,
      instant_booking: "off",
      shifts: shifts.toReversed(),
    });
    expect(await call(200, "GET /lists")).toEqual({ items: [list], next: null });
    expect(await call(200, `GET /lists/${list.id}`)).toEqual(list);

    const changes = { title: "April", deadline: hour(50), instant_booking: "preferred" };
    const edit = { ...changes, version: list.version };
    expectRecord("List", await call(200, `PATCH /lists/${list.id}`, edit), changes);
    const later = [{ groups: [await group()], at: hour(1) }];
    const plan = { groups: [await group(ana)], later, wider_wave_at: hour(2) };
    await call(422, `POST /lists/${list.id}/publish`);
    expectRecord("List", await call(200, `POST /lists/${list.id}/publish`, plan), {
      status: "preferred",
      wider_wave_at: hour(2),
      published_at: expect.stringMatching(/Z$/),
    });
    expectRecord("List", await call(200, `POST /lists/${list.id}/publish`, { wide: true }), {
      status: "open",
      invited: { preferred: 1, wider: 2 },
    });
    expectRecord("List", await call(200, `POST /lists/${list.id}/cancel`), { status: "cancelled" });
  });

  test("POST /lists/:id/shifts, PATCH /shifts/:id, and a shift's assign and cancel", async () => {
    const { ana, call, create, newShift, publish } = await desk();
    const fields = newShift({ rate_note: "£95/h", notes: "Hips" });
    const shift = await create(`POST /lists/${(await publish()).list.id}/shifts`, fields);
    expectRecord("Shift", shift, { ...fields, filled: 0, status: "open" });
    const path = `/shifts/${shift.id}`;
    const edited = await call(200, `PATCH ${path}`, { slots: 2, version: shift.version });
    expectRecord("Shift", edited, { ...fields, slots: 2 });
    const assigned = await call(200, `POST ${path}/assign`, { user_id: ana.id });
    expectRecord("ShiftRequest", assigned, { status: "confirmed" });
    expectRecord("Shift", await call(200, `POST ${path}/cancel`), { status: "cancelled" });
  });

  test("POST /requests/:id/confirm, /decline and /release need no body", async () => {
    const { ana, ben, call, publish } = await desk();
    const { list, shift } = await publish();
    const [first, second] = [await ana.request(shift), await ben.request(shift)];
    const [listed] = (await call(200, `GET /lists/${list.id}`)).shifts[0].requests;
    expectRecord("ShiftRequest", listed, { blocked_by: null });
    expectPerson(listed.user, ana);
    for (const [{ id }, action, status] of [
      [second, "decline", "declined"],
      [first, "confirm", "confirmed"],
      [first, "release", "cancelled"],
    ]) {
      const decided = await call(200, `POST /requests/${id}/${action}`);
      expectRecord("ShiftRequest", decided, { id, status, decided_at: expect.any(String) });
    }
  });

  test("POST and GET /postings, and their publish, export and cancel", async () => {
    const { admin, ana, call, create, hospital, hour, newShift, skill } = await desk();
    const night = { starts_at: "2032-07-18T19:00:00Z", ends_at: "2032-07-19T07:00:00Z" };
    const lists = [{ hospital_id: hospital.id, shifts: [newShift(), newShift(night)] }];
    const posting = await create("POST /postings", { title: "July", deadline: hour(48), lists });
    const [list] = posting.lists;
    const path = `/postings/${posting.id}`;
    expectRecord("List", list, { posting_id: posting.id, title: "July", status: "draft" });
    expect(await call(200, `GET ${path}`)).toEqual(posting);
    const plans = { lists: [{ id: list.id, wide: true }] };
    expect((await call(200, `POST ${path}/publish`, plans)).lists[0].status).toBe("open");

    await admin.cancelShift(list.shifts[0]);
    await admin.assign(list.shifts[1], ana);
    expect((await call(200, `GET ${path}/export.csv`)).trim().split(/\r?\n/)).toEqual([
      "Hospital,Ward,Skill,Date,Start,End date,End,Slots,Rate,Notes,Confirmed",
      `${hospital.name},Theatre 2,${skill.name},2032-07-18,20:00,2032-07-19,08:00,1,,,Ana Silva`,
    ]);
    expect((await call(200, "GET /board?from=2032-07-18&to=2032-07-18")).items).toMatchObject([
      { hospital_id: hospital.id, date: "2032-07-18", slots: 1, filled: 1, pending: 0 },
    ]);
    expect((await call(200, `POST ${path}/cancel`)).lists[0].status).toBe("cancelled");
  });

  test("POST /imports/preview saves nothing, and GET /board leaves out drafts", async () => {
    const { call, hospital, hour, skill } = await desk();
    const route = `POST /imports/preview?hospital=${hospital.id}&skill=${skill.id}`;
    const file =
      "Ward,Date,Start,End,Slots\nICU,05/04/2032,08:00,16:00,2\nICU,06/04/2032,08:00,16:00,21";
    expect((await call(422, route, file)).code).toBe("ambiguous_dates");
    const { shifts, problems } = await call(200, `${route}&dates=dmy`, file);
    expect(shifts).toMatchObject([
      {
        row: 2,
        hospital_id: hospital.id,
        skill_id: skill.id,
        starts_at: "2032-04-05T07:00:00.000Z",
      },
    ]);
    expect(problems).toMatchObject([{ row: 3, message: expect.stringContaining("20") }]);
    expect((await call(200, "GET /lists")).items).toEqual([]);

    await call(201, "POST /lists", {
      title: "A",
      hospital_id: hospital.id,
      deadline: hour(1),
      shifts,
    });
    expect((await call(200, "GET /board?from=2032-04-01&to=2032-04-30")).items).toEqual([]);
  });

  test("/groups and their members", async () => {
    const { admin, ana, call, create, hospital, person } = await desk();
    const group = await create("POST /groups", { hospital_id: hospital.id, name: "Regulars" });
    const path = `/groups/${group.id}`;
    expectRecord("Group", group, { name: "Regulars", created_by: admin.id, members: [] });
    expect(await call(200, "GET /groups")).toEqual({ items: [group], next: null });
    expect(await call(200, `GET ${path}`)).toEqual(group);
    expectRecord("Group", await call(200, `PATCH ${path}`, { name: "Nights" }), { name: "Nights" });

    await call(200, `PUT ${path}/members/${ana.id}`);
    const { members } = await call(200, `PUT ${path}/members/${ana.id}`);
    expect(members).toHaveLength(1);
    expectPerson(members[0], ana);
    const unverified = await person({}, []);
    await unverified.save({ hospital_ids: [hospital.id] });
    expect((await call(409, `PUT ${path}/members/${unverified.id}`)).code).toBe("not_eligible");
    await call(200, `DELETE ${path}/members/${ana.id}`);
    expect((await call(200, `DELETE ${path}/members/${ana.id}`)).members).toEqual([]);
    await call(200, `DELETE ${path}`);
    await call(404, `GET ${path}`);
  });

  test("GET /professionals finds people with a verified right, ignoring case and accents", async () => {
    const { call, hospital, person, skill } = await desk();
    const zoe = await person({ name: "Zoë Müller" });
    const unskilled = await person({ name: "Zoe Adams" }, [hospital], []);
    await (await person({ name: "Zoe Pending" }, [])).save({ hospital_ids: [hospital.id] });
    const search = async (query) =>
      (await call(200, `GET /professionals?hospital=${hospital.id}&${query}`)).items;
    expect(idsOf(await search("q=ZO%C3%8B"))).toEqual([unskilled.id, zoe.id]);
    expect(idsOf(await search(`q=zoe&skill=${skill.id}`))).toEqual([zoe.id]);
    expectPerson((await search("q=muller"))[0], zoe);
  });

  test("GET /verifications, and a card's approve and reject", async () => {
    const { ana, call, skill } = await desk();
    await ana.save({ reg_number: "GMC 1" });
    const [card, ...others] = (await call(200, "GET /verifications")).items;
    expect(others).toEqual([]);
    expectPerson(card.user, ana);
    const path = `/verifications/${card.id}`;
    const verified = { status: "verified" };
    expectRecord("Card", await call(200, `POST ${path}/approve`), {
      right: verified,
      skills: [verified],
    });
    expect((await call(200, "GET /verifications?status=pending")).items).toEqual([]);
    expect((await call(200, "GET /verifications?status=verified")).items).toHaveLength(3);

    expect((await call(422, `POST ${path}/reject`)).fields).toHaveProperty("reason");
    const body = { skill_ids: [skill.id], reason: "Lapsed" };
    expectRecord("Card", await call(200, `POST ${path}/reject`, body), {
      right: verified,
      skills: [{ status: "rejected", reason: "Lapsed" }],
    });
  });
}
