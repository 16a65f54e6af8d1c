/** What a list needs in order to go out, who sees it, and when it closes. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { badFields, codeOf, idsOf, newsFor, scene, twoHospitals } from "./scene";

export function publishing(server: StandIn) {
  test("a draft may be empty or in the past, but cannot be published so", async () => {
    const { admin, ana, draft, hour, hours } = await scene(server);
    const drafts = {
      shifts: await draft({ shifts: [] }),
      "shifts.0.starts_at": await draft({ shifts: [hours(-1), hours(72)] }),
      deadline: await draft({ deadline: hour(-1) }),
    };
    for (const [field, list] of Object.entries(drafts)) {
      expect(await badFields(admin.publish(list, { wide: true }))).toEqual([field]);
      expect(await admin.read(list)).toMatchObject({ status: "draft", published_at: null });
    }
    expect(await ana.news()).toEqual([]);
  });

  test("a draft is hidden from professionals", async () => {
    const { ana, draft } = await scene(server);
    const [shift] = (await draft()).shifts;
    expect(await ana.feed()).toEqual([]);
    expect(await codeOf(ana.open(shift))).toBe("not_allowed");
    expect(await codeOf(ana.request(shift))).toBe("not_open");
  });

  test("every wave goes after now and before the deadline", async () => {
    const { admin, draft, group, hour } = await scene(server);
    const [list, groups, second] = [await draft(), [await group()], [await group()]];
    for (const at of [hour(-1), hour(48), hour(49)]) {
      const refused = (plan) => badFields(admin.publish(list, { groups, ...plan }));
      expect(await refused({ wider_wave_at: at })).toEqual(["wider_wave_at"]);
      expect(await refused({ later: [{ groups: second, at }] })).toEqual(["later.0.at"]);
    }
  });

  test("a plan names at least one group, and only the hospital's own", async () => {
    const { north, lake } = await twoHospitals(server);
    const both = await north.colleague([north.hospital, lake.hospital]);
    const [list, own, foreign] = [await north.draft(), await north.group(), await lake.group()];
    const later = [{ groups: [foreign], at: north.hour(1) }];
    expect(await badFields(both.publish(list, { groups: [] }))).toEqual(["groups"]);
    expect(await badFields(both.publish(list, { groups: [own, foreign] }))).toEqual(["groups"]);
    expect(await badFields(both.publish(list, { groups: [own], later }))).toEqual([
      "later.0.groups",
    ]);
  });

  test("eligibility needs both the skill and the right, both verified", async () => {
    const { ana, hospital, person, publish, skill } = await scene(server);
    const [noRight, noSkill] = [await person({}, []), await person({}, [hospital], [])];
    await noRight.save({ hospital_ids: [hospital.id] });
    await noSkill.save({ skill_ids: [skill.id] });
    const { list, shift } = await publish();

    expect(list).toMatchObject({ status: "open", invited: { preferred: 0, wider: 3 } });
    expect(await newsFor(ana, noRight, noSkill)).toEqual([["invite"], [], []]);
    for (const outsider of [noRight, noSkill]) {
      expect(await outsider.feed()).toEqual([]);
      expect(await codeOf(outsider.request(shift))).toBe("not_eligible");
    }
  });

  test("Open shifts shows matching, open, future shifts of live lists, soonest first", async () => {
    const { admin, ana, ben, hours, publish, until } = await scene(server);
    const otherSkill = { ...hours(90), skill_id: (await server.skill()).id };
    const { shifts } = await publish({
      shifts: [hours(1), hours(60), hours(70), hours(80), otherSkill],
    });
    const [soon, filled, cancelled, open] = shifts;
    const { shift: between } = await publish({ shifts: [hours(50)] });
    await admin.assign(filled, ben);
    await admin.cancelShift(cancelled);

    expect(await ana.feed()).toEqual(idsOf([soon, between, open]));
    await until(1);
    expect(await ana.feed()).toEqual(idsOf([between, open]));
    await until(48);
    expect(await ana.feed()).toEqual([]);
  });

  test("a list closes when every shift is filled or cancelled", async () => {
    const { admin, ana, hours, publish } = await scene(server);
    const { list, shifts } = await publish({ shifts: [hours(72), hours(96)] });
    await admin.assign(shifts[0], ana);
    expect((await admin.read(list)).status).toBe("open");
    await admin.cancelShift(shifts[1]);
    expect((await admin.read(list)).status).toBe("closed");
  });

  test("a list closes when its deadline passes, and then takes no more waves", async () => {
    const { admin, ana, group, hour, publish, until } = await scene(server);
    const { list } = await publish({ deadline: hour(2) }, { groups: [await group(ana)] });
    await until(1.9);
    expect((await admin.read(list)).status).toBe("preferred");
    await until(2);
    expect((await admin.read(list)).status).toBe("closed");
    expect(await codeOf(admin.publish(list, { wide: true }))).toBe("not_open");
  });

  test("urgent cover goes wide with no history, and otherwise by the last urgent plan", async () => {
    const { admin, ana, group, hospital, hour, hours, newShift } = await scene(server);
    async function post(at, more = {}) {
      const body = { hospital_id: hospital.id, shift: newShift(hours(at)), ...more };
      return (await admin.api.postUrgentCover({ body })).lists[0];
    }
    expect(await post(4)).toMatchObject({ status: "open", deadline: hour(4) });
    const plan = { groups: [await group(ana)], later: [], wider: { after_minutes: 120 } };
    await post(4, { plan });

    const squeezed = await post(1);
    expect(squeezed).toMatchObject({ status: "preferred", invited: { preferred: 1, wider: 0 } });
    expect(squeezed.wider_wave_at < hour(1)).toBe(true);
    expect(await badFields(post(-1))).toEqual(["shift.starts_at"]);
    expect((await admin.api.listLists()).items).toHaveLength(3);
  });
}
