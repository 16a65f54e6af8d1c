/** Who is invited when: ladders, latecomers and passes. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeOf, newsFor, scene } from "./scene";

const INVITED = ["invite"];

export function waves(server: StandIn) {
  /** Ana at once, Ben at hour 2 and the wider pool at hour 4. */
  async function ladder() {
    const here = await scene(server);
    const { ana, ben, cara, group, hour } = here;
    const groups = [await group(ana), await group(ben)];
    const later = [{ groups: [groups[1]], at: hour(2) }];
    const published = await here.publish(
      {},
      { groups: [groups[0]], later, wider_wave_at: hour(4) },
    );
    const news = () => newsFor(ana, ben, cara);
    expect(await news()).toEqual([INVITED, [], []]);
    return { ...here, ...published, groups, news };
  }

  test("a ladder invites each group at its time, and then the wider pool", async () => {
    const { admin, list, news, until } = await ladder();
    await until(1.9);
    expect(await news()).toEqual([[], [], []]);
    await until(2);
    expect(await news()).toEqual([[], INVITED, []]);
    expect((await admin.read(list)).status).toBe("preferred");
    await until(4);
    expect(await news()).toEqual([[], [], INVITED]);
    expect(await admin.read(list)).toMatchObject({
      status: "open",
      invited: { preferred: 2, wider: 1 },
    });
  });

  test("a wave sent by hand does not go again at its time", async () => {
    const { admin, groups, list, news, until } = await ladder();
    await admin.publish(list, { groups });
    expect(await news()).toEqual([[], INVITED, []]);
    expect((await admin.publish(list, { wide: true })).status).toBe("open");
    expect(await news()).toEqual([[], [], INVITED]);
    await until(5);
    expect(await news()).toEqual([[], [], []]);
  });

  test("a waiting wave can be moved or called off", async () => {
    const { admin, hour, list, news, until } = await ladder();
    const step_id = (await admin.api.listWaves({ id: list.id })).items[1].id;
    await admin.editList(list, { wider_wave_at: hour(8) });
    await admin.api.moveWave({ id: list.id, step_id, body: { at: hour(6) } });
    await until(5);
    expect(await news()).toEqual([[], [], []]);
    await admin.editList(list, { wider_wave_at: null });
    await until(9);
    expect(await news()).toEqual([[], INVITED, []]);
    expect(await codeOf(admin.api.dropWave({ id: list.id, step_id }))).toBe("not_open");
  });

  test("someone in two invited groups gets one invite", async () => {
    const { ana, group, publish } = await scene(server);
    const { list } = await publish({}, { groups: [await group(ana), await group(ana)] });
    expect(list.invited).toEqual({ preferred: 1, wider: 0 });
    expect(await ana.news()).toEqual(INVITED);
  });

  test("a wave that reaches nobody is foretold, and allowed", async () => {
    const { admin, group, hospital, publish, skill } = await scene(server);
    const [empty, rare] = [await group(), await server.skill()];
    const lists = [{ hospital_id: hospital.id, skill_ids: [skill.id, rare.id], steps: [[empty]] }];
    expect((await admin.api.measureReach({ body: { lists } })).items).toMatchObject([
      { steps: [0], wider: 3, uncovered_skill_ids: [rare.id] },
    ]);
    const { list } = await publish({}, { groups: [empty] });
    expect(list).toMatchObject({ status: "preferred", invited: { preferred: 0, wider: 0 } });
  });

  test("only an open, future shift makes someone eligible for a list, until one reopens", async () => {
    const { admin, group, hospital, hours, person, publish, until } = await scene(server);
    const surgery = await server.skill();
    const surgeon = () => person({}, [hospital], [surgery]);
    const [dev, eve] = [await surgeon(), await surgeon()];
    const surgical = [1, 60, 70].map((at) => ({ ...hours(at), skill_id: surgery.id }));
    const { list, shifts } = await publish(
      { shifts: [...surgical, hours(90)] },
      { groups: [await group()] },
    );
    const booking = await admin.assign(shifts[1], eve);
    await admin.cancelShift(shifts[2]);
    await until(1);
    await admin.publish(list, { wide: true });
    expect(await dev.news()).toEqual([]);

    await admin.release(booking);
    expect(await dev.news()).toEqual(INVITED);
    expect(await dev.feed()).toEqual([shifts[1].id]);
  });

  test("someone verified later is invited then, if their wave has gone", async () => {
    const { admin, hospital, person, publish, shift: preferredOnly, until } = await ladder();
    const dev = await person({}, []);
    await dev.save({ hospital_ids: [hospital.id] });
    await publish();
    await publish();
    await admin.approve(await admin.cardOf(dev));
    expect((await dev.news()).sort()).toEqual(["invite", "verification"]);
    expect(await dev.feed()).toHaveLength(2);
    await until(4);
    expect(await dev.feed()).toContain(preferredOnly.id);
  });

  test("someone who joins a group is invited then, if its wave has gone", async () => {
    const { admin, cara, groups, list } = await ladder();
    await admin.api.addMember({ id: groups[1], user_id: cara.id });
    expect(await cara.news()).toEqual([]);
    await admin.api.addMember({ id: groups[0], user_id: cara.id });
    expect(await cara.news()).toEqual(INVITED);
    expect((await admin.read(list)).invited).toEqual({ preferred: 2, wider: 0 });
  });

  test("a shift added for another skill invites its holders whose wave has gone", async () => {
    const { admin, groups, hospital, list, news, newShift, person } = await ladder();
    const surgery = await server.skill();
    const surgeon = () => person({}, [hospital], [surgery]);
    const [member, outsider] = [await surgeon(), await surgeon()];
    await admin.api.addMember({ id: groups[0], user_id: member.id });
    await admin.addShift(list, newShift({ skill_id: surgery.id }));
    expect(await newsFor(member, outsider)).toEqual([INVITED, []]);
    expect(await news()).toEqual([[], [], []]);
  });

  test("leaving a group, or deleting it, takes back no invite", async () => {
    const { admin, ana, groups, news, shift, until } = await ladder();
    await admin.api.removeMember({ id: groups[0], user_id: ana.id });
    expect(await ana.feed()).toEqual([shift.id]);
    for (const id of groups) await admin.api.deleteGroup({ id });
    expect((await ana.request(shift)).status).toBe("pending");
    await until(4);
    expect(await news()).toEqual([[], INVITED, INVITED]);
  });

  test("only an invitee can pass, and they can still request", async () => {
    const { ana, cara, list, shift } = await ladder();
    expect(await codeOf(cara.pass(list))).toBe("not_allowed");
    await ana.pass(list);
    expect(await ana.feed()).toEqual([shift.id]);
    expect((await ana.request(shift)).status).toBe("pending");
  });

  test("when every invitee has passed, the next scheduled wave goes at once", async () => {
    const { admin, ana, ben, list, news } = await ladder();
    await ana.pass(list);
    expect(await news()).toEqual([[], INVITED, []]);
    await ben.pass(list);
    expect(await news()).toEqual([[], [], INVITED]);
    expect((await admin.read(list)).status).toBe("open");
    expect(await admin.news()).toEqual([]);
  });

  test("a wave brought forward that reaches nobody new brings the next one too", async () => {
    const { admin, ana, groups, list, news } = await ladder();
    await admin.api.deleteGroup({ id: groups[1] });
    await ana.pass(list);
    expect(await news()).toEqual([[], INVITED, INVITED]);
  });

  test("with no wave scheduled, the administrators are told once and nothing widens", async () => {
    const { admin, ana, ben, cara, group, publish } = await scene(server);
    const { list, shift } = await publish({}, { groups: [await group(ana, ben)] });
    await ana.pass(list);
    expect(await admin.news()).toEqual([]);
    await ben.pass(list);
    expect(await newsFor(admin, cara)).toEqual([["reminder"], []]);
    expect((await admin.read(list)).status).toBe("preferred");

    await admin.offer(shift);
    for (const person of [ana, ben]) await person.pass(list);
    expect(await admin.news()).toEqual([]);
  });
}
