/** A professional asks for a shift: refusals, withdrawing, and instant booking. */

import { shiftLists } from "@wardwave/db";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { refusalOf } from "../support/builders";
import { codeOf, newsFor, scene } from "./scene";

export function requests(server: StandIn) {
  test("refusals come in the order not_eligible, full, not_open, overlap", async () => {
    const { admin, ana, ben, hour, hours, person, publish, until } = await scene(server);
    const { list, shifts } = await publish({ deadline: hour(1), shifts: [hours(72), hours(76)] });
    const [held, wanted] = shifts;
    async function refusedWith(code) {
      expect((await ana.open(wanted)).blocked_by).toBe(code);
      expect(await refusalOf(ana.request(wanted))).toMatchObject({ status: 409, code });
    }
    await admin.assign(held, ana);
    const rival = await admin.assign(wanted, ben);
    await until(1);

    expect(await codeOf((await person({}, [])).request(wanted))).toBe("not_eligible");
    await refusedWith("full");
    await admin.release(rival);
    await refusedWith("not_open");
    await admin.editList(list, { deadline: hour(48) });
    await refusedWith("overlap");
  });

  test("not_open covers no invite, and a shift that is cancelled, has started or has passed", async () => {
    const { admin, ana, ben, group, hours, publish, until } = await scene(server);
    const { shifts } = await publish(
      { shifts: [hours(1, 2), hours(2), hours(60), hours(72)] },
      { groups: [await group(ana)] },
    );
    await admin.cancelShift(shifts[2]);
    await until(3);
    for (const shift of shifts.slice(0, 3))
      expect(await codeOf(ana.request(shift))).toBe("not_open");
    expect(await codeOf(ben.request(shifts[3]))).toBe("not_open");
    expect(await ben.feed()).toEqual([]);
    expect((await ana.request(shifts[3])).status).toBe("pending");
  });

  test("a passed deadline is not_open without waiting for the scheduler", async () => {
    const { ana, hour, publish } = await scene(server);
    const { list, shift } = await publish();
    await server.settle();
    await server.db
      .update(shiftLists)
      .set({ deadline: hour(-1) })
      .where(eq(shiftLists.id, list.id));
    expect(await codeOf(ana.request(shift))).toBe("not_open");
  });

  test("confirmed for four hours, someone may take the four that follow", async () => {
    const { admin, ana, hours, publish } = await scene(server);
    const { shifts } = await publish({ shifts: [hours(72, 76), hours(76, 80)] });
    for (const shift of shifts) {
      expect((await admin.confirm(await ana.request(shift))).status).toBe("confirmed");
    }
  });

  test("a request notifies every administrator of the hospital, and no other", async () => {
    const { admin, ana, colleague, publish } = await scene(server);
    const [other, stranger] = [await colleague(), await colleague([await server.hospital()])];
    await ana.request((await publish()).shift, { note: "I can stay late" });
    const told = ["request_received"];
    expect(await newsFor(admin, other, stranger)).toEqual([told, told, []]);
    expect((await other.told())[0].body).toMatch(/Ana Silva.*I can stay late/);
  });

  test("requests made together get a result each, and send one notification", async () => {
    const { admin, ana, ben, hours, publish } = await scene(server);
    const { shifts } = await publish({ shifts: [hours(72), hours(96), hours(120)] });
    await admin.assign(shifts[1], ben);
    const body = { requests: shifts.map(({ id }) => ({ shift_id: id })) };
    expect((await ana.api.requestShifts({ body })).items).toMatchObject([
      { request: { status: "pending" }, error: null },
      { request: null, error: { code: "full" } },
      { request: { status: "pending" }, error: null },
    ]);
    expect(await admin.told()).toMatchObject([{ title: "Ana Silva asked for 2 shifts" }]);
  });

  test("a request that names an old version of the shift is stale", async () => {
    const { admin, ana, publish } = await scene(server);
    const { shift } = await publish({ instant_booking: "everyone" });
    const { version } = await admin.editShift(shift, { rate_note: "£60/h" });
    expect(await codeOf(ana.request(shift, { version: shift.version }))).toBe("stale");
    expect((await ana.request(shift, { version })).status).toBe("confirmed");
  });

  test("a pending request can be withdrawn at any time, and a confirmed one never", async () => {
    const { admin, ana, ben, hour, publish, until } = await scene(server);
    const { shift } = await publish({ deadline: hour(1), shifts: [{ slots: 2 }] });
    const pending = await ana.request(shift);
    const confirmed = await admin.confirm(await ben.request(shift));
    await until(2);
    expect((await ana.withdraw(pending)).status).toBe("withdrawn");
    expect(await refusalOf(ben.withdraw(confirmed))).toMatchObject({
      code: "not_pending",
      message: "Contact the hospital to release a confirmed shift.",
    });
  });

  test("after a decline or a withdrawal, someone may request again", async () => {
    const { admin, ana, publish } = await scene(server);
    const { shift } = await publish();
    await admin.decline(await ana.request(shift));
    await ana.withdraw(await ana.request(shift));
    const { id } = await ana.request(shift);
    expect((await ana.open(shift)).my_request).toMatchObject({ id, status: "pending" });
    expect((await admin.review(shift)).requests).toHaveLength(3);
  });

  test.for([
    [undefined, "pending", "pending"],
    ["preferred", "confirmed", "pending"],
    ["everyone", "confirmed", "confirmed"],
  ])(
    "with instant booking %s, a preferred request is %s and a wider one %s",
    async ([instant_booking, preferred, wider]) => {
      const { admin, ana, ben, group, publish } = await scene(server);
      const { list, shift } = await publish(
        { instant_booking, shifts: [{ slots: 3 }] },
        { groups: [await group(ana)] },
      );
      await admin.publish(list, { wide: true });
      expect((await ana.request(shift)).status).toBe(preferred);
      expect((await ben.request(shift)).status).toBe(wider);
    },
  );

  test("an instant booking does all that a confirm does", async () => {
    const { admin, ana, ben, publish } = await scene(server);
    const { list, shift } = await publish();
    await ben.request(shift);
    await admin.editList(list, { instant_booking: "everyone" });
    await newsFor(admin, ana, ben);
    await ana.request(shift);
    expect(await newsFor(admin, ana, ben)).toEqual([
      ["request_received"],
      ["confirmed"],
      ["declined"],
    ]);
    expect(await admin.read(list)).toMatchObject({
      status: "closed",
      shifts: [{ filled: 1, status: "filled" }],
    });
  });

  test("instant booking never applies to someone declined or released on that shift", async () => {
    const { admin, ana, ben, cara, hours, publish } = await scene(server);
    const { list, shift, shifts } = await publish({ shifts: [hours(72), hours(96)] });
    await admin.decline(await ana.request(shift));
    await cara.request(shift);
    await admin.release(await admin.assign(shift, ben));
    await admin.editList(list, { instant_booking: "everyone" });

    expect((await ana.request(shift)).status).toBe("pending");
    expect((await ben.request(shift)).status).toBe("pending");
    expect((await ben.request(shifts[1])).status).toBe("confirmed");
    expect((await cara.request(shift)).status).toBe("confirmed");
  });
}
