/** What an administrator reads about people: wave figures, reach, the directory and verification. */

import { HOUR } from "@wardwave/core";
import { describe, expect, test } from "vitest";
import { onBothDatabases } from "../support/suites";
import { idsOf } from "./every-read";

onBothDatabases((server) => {
  describe("waves", () => {
    async function ladder() {
      const site = await server.site();
      const people = [];
      for (const name of ["Eve", "Dan", "Cy", "Bo", "Al", "Fay"])
        people.push(await site.professional({ name }));
      const unskilled = await server.professional([site.hospital]);
      const core = await site.group([...people.slice(0, 4), unskilled], "Core");
      const regulars = await site.group(people.slice(3, 5), "Regulars");
      const plan = {
        groups: [core.id],
        later: [{ groups: [regulars.id], at: server.fromNow(HOUR) }],
        wider_wave_at: server.fromNow(2 * HOUR),
      };
      return { site, api: site.admin.api, people, core, regulars, plan };
    }

    test("reach foretells what each step then invites, counting a person once", async () => {
      const { site, api, core, regulars, plan } = await ladder();
      const rare = await server.skill();
      const question = {
        hospital_id: site.hospital.id,
        skill_ids: [site.skill.id, rare.id],
        steps: [[core.id], [regulars.id]],
      };
      const reach = async (more = {}) =>
        (await api.measureReach({ body: { lists: [{ ...question, ...more }] } })).items[0];
      expect(await reach()).toMatchObject({
        steps: [4, 1],
        wider: 1,
        uncovered_skill_ids: [rare.id],
      });
      expect(await reach({ steps: [] })).toMatchObject({ steps: [], wider: 6 });
      expect(await reach({ skill_ids: [] })).toMatchObject({ steps: [0, 0], wider: 0 });

      const list = await site.publish({}, plan);
      const figures = async () =>
        (await api.listWaves(list)).items.map((step) => [step.invited, step.reach]);
      expect(list.next_wave_at).toBe(plan.later[0].at);
      expect(await reach({ list_id: list.id })).toMatchObject({ steps: [0, 1], wider: 1 });
      expect(await figures()).toEqual([
        [4, 0],
        [0, 1],
        [0, 1],
      ]);
      await server.advance(HOUR);
      expect(await figures()).toEqual([
        [4, 0],
        [1, 0],
        [0, 1],
      ]);
      await server.advance(HOUR);
      expect(await figures()).toEqual([
        [4, 0],
        [1, 0],
        [1, 0],
      ]);
      expect(await api.getList(list)).toMatchObject({
        invited: { preferred: 5, wider: 1 },
        next_wave_at: null,
      });
    });

    test("each step counts who saw, requested and passed, and lists those who answered first", async () => {
      const { site, api, people, core, plan } = await ladder();
      const [requester, passer, looker] = people;
      const list = await site.publish({ shifts: [{}, {}] }, plan);
      await requester.api.requestShifts({
        body: { requests: list.shifts.map(({ id }) => ({ shift_id: id })) },
      });
      await passer.api.passList(list);
      await looker.api.markListsSeen({ body: { list_ids: [list.id] } });
      await api.deleteGroup(core);
      await server.advance(HOUR);
      await server.advance(HOUR);

      const [first] = (await api.listWaves(list)).items;
      expect(first).toMatchObject({
        groups: [{ name: "Core" }],
        invited: 4,
        seen: 3,
        requested: 1,
        passed: 1,
      });
      const names = async (step?: string) =>
        (await api.listInvitees({ id: list.id, query: { step } })).items.map(
          ({ user }) => user.name,
        );
      expect(await names()).toEqual(["Eve", "Dan", "Cy", "Al", "Bo", "Fay"]);
      expect(await names(first.id)).toEqual(["Eve", "Dan", "Cy", "Bo"]);
      expect(await names("wider")).toEqual(["Fay"]);
    });
  });

  describe("the directory", () => {
    test("sorts and searches without regard to case or accents", async () => {
      const site = await server.site();
      const names = [
        "Ángel Núñez",
        "anna_bell",
        "Łukasz Søren",
        "Siobhán O'Neill",
        "Zoë Müller",
        "李明",
      ];
      for (const [n, name] of [...names.entries()].reverse()) {
        await site.professional({ name, email: `staff${n}@example.org`, reg_number: `GMC 70${n}` });
      }
      const search = async (q?: string) =>
        (await site.admin.api.listProfessionals({ query: { q } })).items.map(({ name }) =>
          names.indexOf(name),
        );

      const expected = {
        "": [0, 1, 2, 3, 4, 5],
        "ANGEL nunez": [0],
        ÁNNA: [1],
        _: [1],
        "lukasz soren": [2],
        "o'neill": [3],
        "O’Neill": [3],
        "Mu\u0308ller": [4],
        "muller zoe": [4],
        李: [5],
        "STAFF2@": [2],
        "gmc 704": [4],
        "%": [],
        "\\": [],
      };
      for (const [q, places] of Object.entries(expected))
        expect(await search(q), q).toEqual(places);
    });

    test("holds verified people only, filters by skill, and says who is busy", async () => {
      const site = await server.site();
      const { api } = site.admin;
      const skilled = await site.professional({ name: "Ada" });
      const unskilled = await server.professional([site.hospital], [], { name: "Bea" });
      await unskilled.api.editMe({ body: { skill_ids: [site.skill.id] } });
      await (await server.professional()).api.editMe({
        body: { hospital_ids: [site.hospital.id] },
      });
      const { shifts } = await site.publish({ shifts: [{}, {}] });
      await api.assignShift({ id: shifts[0].id, body: { user_id: skilled.id } });

      expect(await api.listProfessionals({ query: { shift: shifts[1].id } })).toMatchObject({
        items: [{ id: skilled.id }, { id: unskilled.id }],
        skills: { [skilled.id]: [site.skill.name], [unskilled.id]: [] },
        busy: [skilled.id],
      });
      expect(idsOf(await api.listProfessionals({ query: { skill: site.skill.id } }))).toEqual([
        skilled.id,
      ]);
    });
  });

  test("a card waits while its right is pending, or is verified with a skill pending", async () => {
    const site = await server.site();
    const { api } = site.admin;
    const claims = { hospital_ids: [site.hospital.id], skill_ids: [site.skill.id] };
    await site.professional({ name: "Settled" });
    for (const [name, hospitals] of [
      ["Applicant", []],
      ["Élève", [site.hospital]],
      ["Rejected", []],
    ] as const) {
      await (await server.professional([...hospitals], [], { name })).api.editMe({ body: claims });
    }
    const [rejected] = (await api.listVerifications({ query: { q: "rejected" } })).items;
    await api.rejectVerification({ id: rejected.id, body: { reason: "Not known here" } });
    const names = async (query: object) =>
      (await api.listVerifications({ query })).items.map(({ user }) => user.name);

    expect(await names({})).toEqual(["Applicant", "Élève"]);
    expect(await names({ q: "eleve" })).toEqual(["Élève"]);
    expect(await names({ status: "verified" })).toEqual(["Élève", "Settled"]);
    expect((await api.listVerifications({ query: { limit: 1, q: "nobody" } })).pending).toBe(2);
  });
});
