/** The shape of errors and pages, and the stated limits. */

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { idsOf, scene } from "./scene";
import { httpAs } from "./wire";

const MEGABYTE = 1024 * 1024;
const NOT_ALLOWED = { code: "not_allowed", message: "not allowed" };

export function errorsAndLimits(server: StandIn) {
  async function desk() {
    const here = await scene(server);
    const call = httpAs(server, here.admin);
    const heading = { title: "March", deadline: here.hour(48) };
    const saveList = (status, fields) =>
      call(status, "POST /lists", {
        ...heading,
        hospital_id: here.hospital.id,
        shifts: [],
        ...fields,
      });
    return { ...here, call, heading, saveList };
  }

  test("no token is 401, the wrong role or hospital 403, and an unknown record 404", async () => {
    const { ana, call, colleague, group, publish, admin } = await desk();
    const { list, shift } = await publish();
    const stranger = httpAs(server, await colleague([await server.hospital()]));
    const routes = [
      ["GET /lists/:id", list.id],
      ["POST /lists/:id/cancel", list.id],
      ["POST /postings/:id/cancel", list.posting_id],
      ["PATCH /shifts/:id", shift.id],
      ["POST /requests/:id/confirm", (await ana.request(shift)).id],
      ["DELETE /groups/:id", await group()],
      ["POST /verifications/:id/approve", (await admin.cardOf(ana, "verified")).id],
    ];
    for (const [pattern, id] of routes) {
      const route = pattern.replace(":id", id);
      expect((await httpAs(server)(401, route)).code).toBe("unauthenticated");
      expect(await httpAs(server, ana)(403, route)).toEqual(NOT_ALLOWED);
      expect(await stranger(403, route)).toEqual(NOT_ALLOWED);
      expect((await call(404, pattern.replace(":id", randomUUID()))).code).toBe("not_found");
    }
    expect(await call(403, "POST /requests", { shift_id: shift.id })).toEqual(NOT_ALLOWED);
    expect((await call(404, "GET /lists/nonsense")).code).toBe("not_found");
  });

  test("a body that is not JSON is 400, and a refusal is 409 with a code and a message", async () => {
    const { ana, call, publish } = await desk();
    expect((await call(400, "POST /lists", '{"title":')).code).toBe("malformed");
    const { id } = await ana.request((await publish()).shift);
    expect(await call(409, `POST /requests/${id}/release`)).toEqual({
      code: "not_confirmed",
      message: expect.any(String),
    });
  });

  test("a 422 gives the path of every bad field, and values at the limits pass", async () => {
    const { call, hospital, newShift, saveList } = await desk();
    const sized = (over) => ({
      title: "t".repeat(80 + over),
      shifts: [
        newShift({ slots: 1 - over, rate_note: "r".repeat(80 + over) }),
        newShift({ slots: 20 + over, notes: "n".repeat(500 + over) }),
      ],
    });
    await saveList(201, sized(0));
    expect(await saveList(422, sized(1))).toEqual({
      code: "invalid",
      message: expect.any(String),
      fields: {
        title: "At most 80 characters",
        "shifts.0.slots": "At least 1 slot",
        "shifts.0.rate_note": "At most 80 characters",
        "shifts.1.slots": "At most 20 slots",
        "shifts.1.notes": "At most 500 characters",
      },
    });
    expect((await saveList(422, { title: " " })).fields).toHaveProperty("title");
    for (const [status, length] of [
      [422, 0],
      [201, 60],
      [422, 61],
    ]) {
      await call(status, "POST /groups", { hospital_id: hospital.id, name: "g".repeat(length) });
    }
  });

  test("a page has 50 items unless asked for up to 200, and ends with a null cursor", async () => {
    const { admin, ana, publish } = await desk();
    const call = httpAs(server, ana);
    const { list, shifts } = await publish({ shifts: Array(51).fill({}) });
    const first = await call(200, "GET /shifts/open");
    const last = await call(200, `GET /shifts/open?cursor=${first.next}`);
    expect([first.items.length, last.next]).toEqual([50, null]);
    expect(idsOf([...first.items, ...last.items]).sort()).toEqual(idsOf(shifts).sort());
    expect((await call(200, "GET /shifts/open?limit=200")).items).toHaveLength(51);
    expect((await call(422, "GET /shifts/open?limit=201")).fields.limit).toContain("200");
    await admin.cancelList(list);
  });

  test("a shift lasts at most 72 h", async () => {
    const { call, hour, hours, newShift, saveList } = await desk();
    const { shifts } = await saveList(201, { shifts: [newShift(hours(100, 172))] });
    const refusals = [
      await saveList(422, { shifts: [newShift(hours(100, 172.25))] }),
      await call(422, `PATCH /shifts/${shifts[0].id}`, { starts_at: hour(99) }),
    ];
    for (const { message } of refusals) expect(message).toContain("72 hours");
  });

  test("a posting has at most 2,000 shifts and 100 hospitals", async () => {
    const { call, heading, newShift, saveList } = await desk();
    const shifts = (count) => Array(count).fill(newShift());
    const posting = (hospitals, each) =>
      call(422, "POST /postings", {
        ...heading,
        lists: Array.from({ length: hospitals }, () => ({
          hospital_id: randomUUID(),
          shifts: shifts(each),
        })),
      });
    const full = await saveList(201, { shifts: shifts(2000) });
    const refusals = [
      await call(422, `POST /lists/${full.id}/shifts`, newShift()),
      await saveList(422, { shifts: shifts(2001) }),
      await posting(3, 667),
    ];
    for (const { message } of refusals) expect(message).toContain("2,000 shifts");
    expect((await posting(101, 0)).message).toContain("100 hospitals");
  });

  test("a JSON body has at most 2 MB, and an import 5 MB", async () => {
    const { call, saveList } = await desk();
    expect(await saveList(413, { title: "t".repeat(2 * MEGABYTE) })).toEqual({
      code: "too_large",
      message: expect.stringContaining("2 MB"),
    });
    expect(await call(413, "POST /imports/preview", "x".repeat(5 * MEGABYTE + 1))).toEqual({
      code: "too_large",
      message: expect.stringContaining("5 MB"),
    });
  });
}
