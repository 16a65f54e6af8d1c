/** An administrator confirms, declines and assigns. */

import { userSkills } from "@wardwave/db";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { refusalOf } from "../support/builders";
import { codeOf, idsOf, newsFor, scene, twoHospitals } from "./scene";

export function decisions(server: StandIn) {
  test("a confirm tests full, not_pending, not_eligible and overlap, in that order", async () => {
    const { admin, ana, ben, hours, publish } = await scene(server);
    const [held, wanted] = (await publish({ shifts: [hours(72), hours(76)] })).shifts;
    // Through the API a lost claim declines the request, so only this reaches the confirm's own test.
    const setSkill = (status) =>
      server.db.update(userSkills).set({ status }).where(eq(userSkills.user_id, ana.id));
    const withdrawn = await ana.withdraw(await ana.request(wanted));
    const pending = await ana.request(wanted);
    await admin.assign(held, ana);
    await admin.editShift(wanted, { rate_note: "£60/h" });

    expect(await codeOf(admin.confirm(pending))).toBe("overlap");
    await setSkill("rejected");
    expect(await codeOf(admin.confirm(pending))).toBe("not_eligible");
    expect(await codeOf(admin.confirm(withdrawn))).toBe("not_pending");
    await admin.assign(wanted, ben);
    expect(await codeOf(admin.confirm(withdrawn))).toBe("full");
  });

  test("only a pending request can be declined, and its owner gets the reason", async () => {
    const { admin, ana, ben, publish } = await scene(server);
    const { shift } = await publish();
    await admin.decline(await ana.request(shift), { reason: "Needs paediatric experience" });
    expect((await ana.told("declined"))[0].body).toContain("Needs paediatric experience");
    expect((await ana.open(shift)).my_request.reason).toBe("Needs paediatric experience");
    expect(await codeOf(admin.decline(await admin.assign(shift, ben)))).toBe("not_pending");
  });

  test("requests confirmed together send each professional one notification", async () => {
    const { admin, ana, ben, hours, publish } = await scene(server);
    const { shifts } = await publish({ shifts: [hours(72), hours(96), hours(120)] });
    const ids = idsOf([
      await ana.request(shifts[0]),
      await ana.request(shifts[1]),
      await ben.request(shifts[1]),
      await ben.request(shifts[2]),
    ]);
    const { items } = await admin.api.confirmRequests({ body: { ids } });
    expect(items.map(({ error }) => error?.code)).toEqual([
      undefined,
      undefined,
      "full",
      undefined,
    ]);
    expect(await ana.told("confirmed")).toMatchObject([{ title: "2 shifts confirmed" }]);
    expect(await ben.told("confirmed")).toMatchObject([{ shift_id: shifts[2].id }]);
  });

  test("after new times or a new rate, a confirm waits for the latest to be acknowledged", async () => {
    const { admin, ana, hours, publish } = await scene(server);
    const { shift } = await publish();
    const request = await ana.request(shift);
    const moved = await admin.editShift(shift, hours(74));
    expect(moved.requests).toMatchObject([{ blocked_by: "unacknowledged" }]);
    expect(await codeOf(admin.confirm(request))).toBe("unacknowledged");
    await ana.acknowledge(request, moved);

    const cheaper = await admin.editShift(shift, { rate_note: "£60/h" });
    expect(await codeOf(ana.acknowledge(request, moved))).toBe("stale");
    expect(await codeOf(admin.confirm(request))).toBe("unacknowledged");
    await ana.acknowledge(request, cheaper);
    expect((await admin.confirm(request)).status).toBe("confirmed");
  });

  test("an administrator can record that they agreed, and a new ward needs no agreement", async () => {
    const { admin, ana, ben, publish } = await scene(server);
    const { list, shift } = await publish({ shifts: [{ slots: 2 }] });
    const [first, second] = [await ana.request(shift), await ben.request(shift)];
    await admin.editShift(shift, { ward: "Recovery", notes: "Use the side door" });
    expect((await admin.confirm(first)).status).toBe("confirmed");
    await admin.editShift(shift, { rate_note: "£60/h" });
    expect((await admin.confirm(second, { agreed: true })).status).toBe("confirmed");
    const { items } = await admin.api.listListHistory({ id: list.id });
    expect(items.find(({ action }) => action === "confirmed").summary).toMatch(/Ben.*agreed/);
  });

  test("overlapping requests stay pending once one is confirmed, but wait for no decision", async () => {
    const { admin, ana, hours, publish } = await scene(server);
    const { shifts } = await publish({ shifts: [hours(72), hours(76)] });
    const first = await ana.request(shifts[0]);
    await ana.request(shifts[1]);
    async function expectWaiting(count, blocked_by) {
      const { requests } = await admin.review(shifts[1]);
      expect(requests).toMatchObject([{ status: "pending", blocked_by }]);
      const board = await admin.api.getBoard();
      expect(board.items.reduce((sum, cell) => sum + cell.pending, 0)).toBe(count);
      expect((await admin.api.listQueue()).items).toHaveLength(count);
    }
    await expectWaiting(2, null);
    await admin.confirm(first);
    await expectWaiting(0, "overlap");
    await admin.release(first);
    await expectWaiting(1, null);
  });

  test("an administrator learns that someone is busy or short of rest, but not where", async () => {
    const { north, lake, roamer } = await twoHospitals(server);
    const { shift: away } = await lake.publish({ shifts: [{ ...north.hours(72), ward: "Burns" }] });
    const { list, shifts } = await north.publish({ shifts: [north.hours(76), north.hours(85)] });
    const clashing = await roamer.request(shifts[0]);
    await roamer.request(shifts[1]);
    await lake.admin.assign(away, roamer);

    const seen = await north.admin.read(list);
    expect(seen.shifts).toMatchObject([
      { requests: [{ blocked_by: "overlap" }] },
      { requests: [{ blocked_by: null, rest_before_minutes: 300 }] },
    ]);
    const text = JSON.stringify([seen, (await refusalOf(north.admin.confirm(clashing))).message]);
    for (const secret of [lake.hospital.name, lake.hospital.id, away.id, "Burns"]) {
      expect(text).not.toContain(secret);
    }
  });

  test("requests can be decided after the deadline, and are declined at the start", async () => {
    const { admin, ana, ben, cara, hour, hours, publish, until } = await scene(server);
    const { shift } = await publish({ deadline: hour(1), shifts: [{ ...hours(3), slots: 2 }] });
    const asked = [await ana.request(shift), await ben.request(shift), await cara.request(shift)];
    await until(2);
    expect((await admin.confirm(asked[0])).status).toBe("confirmed");
    expect((await admin.decline(asked[1])).status).toBe("declined");
    await until(3);
    expect((await cara.open(shift)).my_request.status).toBe("declined");
    expect(await cara.news()).toEqual(["invite", "declined"]);
    expect(await codeOf(admin.confirm(asked[2]))).toBe("not_pending");
  });

  test("an eligible person can be assigned, invited or not, until the shift ends", async () => {
    const { admin, ana, ben, cara, group, hours, person, publish, until } = await scene(server);
    const { shift } = await publish(
      { shifts: [{ ...hours(1, 3), slots: 3 }] },
      { groups: [await group()] },
    );
    expect(await codeOf(admin.assign(shift, await person({}, [])))).toBe("not_eligible");
    await admin.assign(shift, ana);
    expect(await ana.news()).toEqual(["confirmed"]);
    expect((await ana.open(shift)).my_request.status).toBe("confirmed");
    await until(2);
    await admin.assign(shift, ben);
    await until(3);
    expect(await codeOf(admin.assign(shift, cara))).toBe("not_open");
    expect(await admin.review(shift)).toMatchObject({ filled: 2, requests: [{}, {}] });
  });

  test("an assignment is a confirm in every other way", async () => {
    const { admin, ana, ben, cara, hours, publish } = await scene(server);
    const { shift, shifts } = await publish({ shifts: [hours(72), hours(76)] });
    const { id } = await ana.request(shift);
    await ben.request(shift);
    expect(await admin.assign(shift, ana)).toMatchObject({ id, status: "confirmed" });
    expect(await ben.news()).toEqual(["invite", "declined"]);
    await newsFor(ana, cara);
    expect(await codeOf(admin.assign(shift, cara))).toBe("full");
    expect(await codeOf(admin.assign(shifts[1], ana))).toBe("overlap");
    expect((await admin.review(shifts[1])).requests).toEqual([]);
    expect(await newsFor(ana, cara)).toEqual([[], []]);
  });
}
