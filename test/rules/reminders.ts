/** When each reminder goes, to whom, and that it goes only once. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { scene } from "./scene";

const reminded = (...people) =>
  Promise.all(people.map(async (person) => (await person.told("reminder")).length));

export function reminders(server: StandIn) {
  /** Checks that each person has no reminder just before the hour, and one at it. */
  async function expectRemindedAt(at, { until }, ...people) {
    await until(at - 0.1);
    expect(await reminded(...people)).toEqual(people.map(() => 0));
    await until(at + 0.05);
    expect(await reminded(...people)).toEqual(people.map(() => 1));
  }

  test("invitees and administrators are reminded 24 h before the deadline", async () => {
    const here = await scene(server);
    const other = await here.colleague();
    const { list } = await here.publish({ deadline: here.hour(30), shifts: [{ slots: 3 }] });
    await expectRemindedAt(6, here, here.ana, here.admin, other);
    expect(await other.told()).toMatchObject([
      { list_id: list.id, body: expect.stringContaining("3 slots unfilled") },
    ]);
  });

  test("with less than 24 h to go, the reminder is at the midpoint of each person's wait", async () => {
    const here = await scene(server);
    const { admin, ana, ben, group, hour } = here;
    await here.publish(
      { deadline: hour(10) },
      { groups: [await group(ana)], wider_wave_at: hour(4) },
    );
    await here.until(4);
    await expectRemindedAt(5, here, ana, admin);
    await expectRemindedAt(7, here, ben);
  });

  test("a request in any status, or a pass, stops the deadline reminder", async () => {
    const { admin, ana, ben, cara, hour, hours, person, publish, until } = await scene(server);
    const [passer, silent] = [await person(), await person()];
    const { list, shift } = await publish({ deadline: hour(25), shifts: [hours(72), hours(96)] });
    await ana.request(shift);
    await ben.withdraw(await ben.request(shift));
    await admin.decline(await cara.request(shift));
    await passer.pass(list);
    await until(1);
    expect(await reminded(ana, ben, cara, passer, silent)).toEqual([0, 0, 0, 0, 1]);
  });

  test("nobody is reminded of a closed list, or with nothing left to request", async () => {
    const { admin, ana, ben, cara, hour, publish, until } = await scene(server);
    const closed = await publish({ deadline: hour(25) });
    const open = await publish({ deadline: hour(25) });
    await admin.assign(closed.shift, ana);
    await ben.save({ skill_ids: [] });
    await until(1);
    expect(await reminded(ana, ben)).toEqual([0, 0]);
    for (const person of [cara, admin]) {
      expect(await person.told("reminder")).toMatchObject([{ list_id: open.list.id }]);
    }
  });

  test("a confirmed person is reminded 12 h before the start, though the list has closed", async () => {
    const here = await scene(server);
    const { shift } = await here.publish({ shifts: [here.hours(14)] });
    await here.admin.confirm(await here.ana.request(shift));
    await expectRemindedAt(2, here, here.ana);
    expect(await here.ana.told("reminder")).toMatchObject([{ shift_id: shift.id }]);
  });

  test("a shift confirmed less than 12 h ahead gets no reminder", async () => {
    const { admin, ana, hours, publish, until } = await scene(server);
    await admin.assign((await publish({ shifts: [hours(11)] })).shift, ana);
    await until(10);
    expect(await reminded(ana)).toEqual([0]);
  });

  test("someone released 20 h before the start gets no 12 h reminder", async () => {
    const { admin, ana, ben, hours, publish, until } = await scene(server);
    const { shift } = await publish({ shifts: [{ ...hours(21), slots: 2 }] });
    const booking = await admin.assign(shift, ana);
    await admin.assign(shift, ben);
    await until(1);
    await admin.release(booking);
    await until(10);
    expect(await reminded(ana, ben)).toEqual([0, 1]);
  });

  test("a new deadline moves a reminder that has not gone, and repeats none", async () => {
    const here = await scene(server);
    const { admin, ana, hour, until } = here;
    const { list } = await here.publish({ deadline: hour(26) });
    await admin.editList(list, { deadline: hour(28) });
    await expectRemindedAt(4, here, ana, admin);
    await admin.editList(list, { deadline: hour(30) });
    await until(7);
    expect(await reminded(ana, admin)).toEqual([1, 1]);
  });

  test("a new start moves a reminder that has not gone, and repeats none", async () => {
    const here = await scene(server);
    const { admin, ana, hours, until } = here;
    const { shift } = await here.publish({ shifts: [hours(14)] });
    await admin.assign(shift, ana);
    await admin.editShift(shift, hours(16));
    await expectRemindedAt(4, here, ana);
    await admin.editShift(shift, hours(18));
    await until(7);
    expect(await reminded(ana)).toEqual([1]);
  });

  test("two restarts around a reminder's time send one reminder", async () => {
    const { admin, ana, hour, publish, until } = await scene(server);
    await publish({ deadline: hour(25) });
    await until(0.9);
    await server.restart(() => server.clock.set(hour(1.1)));
    await server.restart();
    expect(await reminded(ana, admin)).toEqual([1, 1]);
  });

  test("after downtime, a late reminder goes only if it is still useful", async () => {
    const { admin, ana, ben, cara, hour, hours, publish } = await scene(server);
    const { shifts } = await publish({
      deadline: hour(10),
      shifts: [hours(2, 4), hours(13), hours(20)],
    });
    await admin.assign(shifts[1], ana);
    await admin.assign(shifts[2], ben);
    await server.restart(() => server.clock.set(hour(14)));
    expect(await reminded(admin, ana, ben, cara)).toEqual([0, 0, 1, 0]);
  });

  test("an unfilled start, everyone passing and the deadline each remind administrators once", async () => {
    const { admin, ana, ben, group, hour, hours, publish, until } = await scene(server);
    const { list, shifts } = await publish(
      { deadline: hour(2), shifts: [hours(3), hours(4)] },
      { groups: [await group(ana)] },
    );
    await admin.assign(shifts[0], ben);
    await ana.pass(list);
    for (const at of [1.5, 3, 4, 5]) await until(at);
    expect(await admin.told("reminder")).toMatchObject([
      { title: "Everyone has passed: Theatre cover" },
      { title: "Still unfilled: Theatre cover" },
      { title: expect.stringContaining("Started unfilled"), shift_id: shifts[1].id },
    ]);
  });
}
