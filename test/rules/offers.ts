/** New work on a published list: who is offered it, and how a closed list reopens. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeOf, newsFor, scene } from "./scene";

const OFFERED = ["invite"];

export function offers(server: StandIn) {
  test("an offer goes to invitees who are eligible and free, and were not turned down", async () => {
    const { admin, ana, ben, cara, hours, person, publish } = await scene(server);
    const [busy, declined, released] = [await person(), await person(), await person()];
    const { list, shift, shifts } = await publish({ shifts: [hours(72), hours(76)] });
    await admin.assign(shifts[1], busy);
    await admin.decline(await declined.request(shift));
    await admin.release(await admin.assign(shift, released));
    await ana.pass(list);
    await ben.request(shift);
    await cara.save({ skill_ids: [] });
    const everyone = [ana, ben, cara, busy, declined, released];
    await newsFor(...everyone);

    expect((await admin.offer(shift)).offered).toBe(1);
    expect(await newsFor(...everyone)).toEqual([OFFERED, [], [], [], [], []]);
    expect((await ana.open(shift)).invite.passed_at).toBeNull();
  });

  test("a shift can be offered again after a rate rise, unless it is filled or cancelled", async () => {
    const { admin, ana, ben, publish, until } = await scene(server);
    const { shift } = await publish();
    await admin.offer(shift);
    await admin.editShift(shift, { rate_note: "£120/h" });
    await admin.offer(shift);
    expect((await ana.told())[2]).toMatchObject({
      shift_id: shift.id,
      body: expect.stringContaining("£120/h"),
    });
    await admin.assign(shift, ben);
    await until(1);
    expect(await codeOf(admin.offer(shift))).toBe("full");
    await admin.cancelShift(shift);
    expect(await codeOf(admin.offer(shift))).toBe("not_open");
  });

  const NEW_WORK = {
    "a new shift": ({ list }, { newShift, hours }) => ["addShift", list, newShift(hours(72))],
    "another slot on a filled shift": ({ shift }) => ["editShift", shift, { slots: 2 }],
  };

  for (const [work, callFor] of Object.entries(NEW_WORK)) {
    test(`${work} is offered, and returns a closed list to its last status`, async () => {
      const here = await scene(server);
      const { admin, ana, ben, cara } = here;
      const published = await here.publish({}, { groups: [await here.group(ana, ben)] });
      await admin.assign(published.shift, ana);
      await newsFor(ana, ben, cara);

      const [action, record, body] = callFor(published, here);
      await admin[action](record, body);
      expect(await newsFor(ana, ben, cara)).toEqual([[], OFFERED, []]);
      expect(await admin.read(published.list)).toMatchObject({
        status: "preferred",
        deadline: here.hour(48),
      });
    });

    test(`${work} moves a passed deadline to its start, as a rehearsal foretells`, async () => {
      const here = await scene(server);
      const { admin, ana, ben, hour } = here;
      const published = await here.publish({ deadline: hour(1) });
      await admin.assign(published.shift, ana);
      await here.until(2);
      await ben.news();

      const [action, record, body] = callFor(published, here);
      const foretold = await admin.api.rehearse({ body: { action, id: record.id, body } });
      expect(foretold.deadline_moves_to).toBe(hour(72));
      const shift = await admin[action](record, body);
      expect(shift.list).toMatchObject({ status: "open", deadline: hour(72) });
      expect(await ben.news()).toEqual(OFFERED);
      expect((await ben.request(shift)).status).toBe("pending");
    });
  }

  test("a wave that fell due while a list was closed goes when it reopens", async () => {
    const { admin, ana, ben, cara, group, hour, newShift, publish, until } = await scene(server);
    const later = [{ groups: [await group(ben)], at: hour(1) }];
    const plan = { groups: [await group(ana)], later, wider_wave_at: hour(2) };
    const { list, shift } = await publish({}, plan);
    await admin.assign(shift, ana);
    await until(3);
    expect(await newsFor(ben, cara)).toEqual([[], []]);

    await ana.news();
    await admin.addShift(list, newShift());
    expect(await newsFor(ana, ben, cara)).toEqual([OFFERED, OFFERED, OFFERED]);
    expect(await admin.read(list)).toMatchObject({
      status: "open",
      invited: { preferred: 2, wider: 1 },
    });
  });

  test("a later deadline reopens a closed list only if it has an open slot", async () => {
    const { admin, ana, hour, publish, until } = await scene(server);
    const [unfilled, full] = [await publish({ deadline: hour(1) }), await publish()];
    await admin.assign(full.shift, ana);
    await until(2);
    expect((await admin.editList(unfilled.list, { deadline: hour(50) })).status).toBe("open");
    expect((await admin.editList(full.list, { deadline: hour(50) })).status).toBe("closed");
  });
}
