/** Every read of a busy two-hospital posting: its shape, its paging, and who may see what. */

import { DAY, HOUR } from "@wardwave/core";
import { type Collection, type Endpoint, endpoints } from "@wardwave/schemas";
import { beforeAll, describe, expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { type Actor, refusalOf } from "../support/builders";
import { listenLive } from "../support/live-listener";
import { onBothDatabases } from "../support/suites";
import {
  hospitalReads,
  OVERVIEW_READS,
  perform,
  postingReads,
  professionalReads,
  type Read,
} from "./every-read";

async function busyPosting(server: StandIn) {
  const here = await server.hospital({ name: "Northgate" });
  const away = await server.hospital({ name: "Lakeview", timezone: "America/Chicago" });
  const skill = await server.skill();
  await server.skill();
  const coordinator = await server.admin([here, away]);
  const local = await server.admin([here]);
  const both = await server.professional([here, away], [skill], { name: "Amara Okafor" });
  const rival = await server.professional([here], [skill], { name: "Tomás Reyes" });
  const stranger = await server.professional([away], [skill], { name: "Lakeview Locum" });
  for (const hospital_ids of [[here.id, away.id], [away.id]]) {
    const { api } = await server.professional();
    await api.editMe({ body: { hospital_ids, skill_ids: [skill.id] } });
  }

  const { api } = coordinator;
  const groups = [];
  for (const { id, name } of [here, away]) {
    const group = await api.createGroup({ body: { hospital_id: id, name: `${name} team` } });
    groups.push(await api.addMember({ id: group.id, user_id: both.id }));
  }
  const section = (hospital: typeof here, hours: number[]) => ({
    hospital_id: hospital.id,
    shifts: hours.map((hour) =>
      server.shift(skill, {
        ward: `${hospital.name} ward`,
        rate_note: `${hospital.name} rate`,
        starts_at: server.fromNow(3 * DAY + hour * HOUR),
        slots: 3,
      }),
    ),
  });
  const lists = [section(away, [10, 26]), section(here, [0, 24, 48])];
  const draft = await api.createPosting({
    body: { title: "Theatres", deadline: server.fromNow(DAY), lists },
  });
  const posting = await api.publishPosting({
    id: draft.id,
    body: { lists: draft.lists.map(({ id }) => ({ id, wide: true })) },
  });
  const [awayList, hereList] = posting.lists;

  const request = (who: Actor, { id }: { id: string }) =>
    who.api.requestShift({ body: { shift_id: id } });
  const clashing = await request(both, hereList.shifts[1]);
  for (const shift of [hereList.shifts[0], ...awayList.shifts]) {
    await api.confirmRequest(await request(both, shift));
  }
  for (const shift of hereList.shifts) await request(rival, shift);
  await request(stranger, awayList.shifts[0]);

  const ownReads = [
    ...OVERVIEW_READS,
    ...postingReads(posting.id),
    ...hospitalReads(hereList, groups[0].id),
  ];
  return {
    ...{
      coordinator,
      local,
      both,
      rival,
      stranger,
      posting,
      hereList,
      awayList,
      clashing,
      ownReads,
    },
    awayGroup: groups[1],
    secrets: [
      "Lakeview",
      "Chicago",
      ...[away, awayList, ...awayList.shifts, groups[1], stranger].map(({ id }) => id),
    ],
    calls: [
      ...ownReads.map((read) => ({ who: coordinator, read })),
      ...professionalReads(hereList.shifts[0].id).map((read) => ({ who: both, read })),
    ],
  };
}

function endpointOf([name]: Read): Endpoint {
  return endpoints[name];
}

function withQuery([name, call]: Read, query: object): Read {
  const given = call as { query?: object } | undefined;
  return [name, { ...given, query: { ...given?.query, ...query } }] as Read;
}

function expectNone(secrets: string[], reply: unknown, where: string) {
  const text = JSON.stringify(reply);
  expect(
    secrets.filter((secret) => text.includes(secret)),
    where,
  ).toEqual([]);
}

onBothDatabases((server) => {
  let scene: Awaited<ReturnType<typeof busyPosting>>;
  const collections = () => scene.calls.filter(({ read }) => endpointOf(read).query?.shape.cursor);
  beforeAll(async () => {
    scene = await busyPosting(server);
    await server.settle();
  });

  describe("every read", () => {
    test("is tried here", () => {
      const gets = Object.entries(endpoints).flatMap(([name, { method }]) =>
        method === "get" ? name : [],
      );
      expect(scene.calls.map(({ read }) => read[0])).toEqual(expect.arrayContaining(gets));
    });

    test("answers with its schema's fields, and no others", async () => {
      for (const { who, read } of scene.calls) {
        const reply = await perform(who, read);
        expect(reply, read[0]).toEqual(endpointOf(read).reply?.parse(reply) ?? expect.any(String));
      }
    });

    test("gives the same items one page at a time as all at once", async () => {
      for (const { who, read } of collections()) {
        const whole = (await perform(who, read)) as Collection<unknown>;
        const pages: unknown[][] = [];
        let cursor: string | null | undefined;
        do {
          const page = (await perform(who, withQuery(read, { limit: 1, cursor }))) as typeof whole;
          pages.push(page.items);
          cursor = page.next;
        } while (cursor);
        expect(pages, read[0]).toEqual(whole.items.map((item) => [item]));
        expect(whole.next).toBeNull();
      }
    });

    test("refuses a cursor that it did not give", async () => {
      const cursors = ["nonsense", '["x"]', '["2032-02-31T00:00:00.000Z",1]', "[1,2,3]"];
      for (const { who, read } of collections()) {
        for (const text of cursors) {
          const cursor = Buffer.from(text).toString("base64url");
          const { status, fields } = await refusalOf(perform(who, withQuery(read, { cursor })));
          expect([status, ...Object.keys(fields)], read[0]).toEqual([422, "cursor"]);
        }
      }
    });

    test("answers 404 for an id that is not known", async () => {
      for (const { who, read } of scene.calls.filter(({ read }) =>
        endpointOf(read).path.includes(":id"),
      )) {
        const unknown = [read[0], { id: crypto.randomUUID() }] as Read;
        expect((await refusalOf(perform(who, unknown))).code, read[0]).toBe("not_found");
      }
    });
  });

  describe("an administrator of one hospital of a posting", () => {
    test("finds nothing of the other in any reply or export", async () => {
      for (const read of scene.ownReads) {
        expectNone(scene.secrets, await perform(scene.local, read), read[0]);
      }
      expect(await scene.coordinator.api.exportPosting(scene.posting)).toContain("Lakeview");
    });

    test("gets totals of their own hospital alone", async () => {
      const { api } = scene.local;
      expect(await api.getPostingSummary(scene.posting)).toMatchObject({
        slots: 9,
        filled: 1,
        pending: 3,
      });
      expect((await api.getBoard()).totals).toEqual({ unfilled: 8, next_24h: 0, to_decide: 3 });
      expect((await api.listVerifications()).pending).toBe(1);
    });

    test("is refused each read that names the other's records", async () => {
      for (const read of hospitalReads(scene.awayList, scene.awayGroup.id)) {
        const { status, message } = await refusalOf(perform(scene.local, read));
        expect([status, message], read[0]).toEqual([403, "not allowed"]);
      }
    });

    test("cannot count the other's group by asking for its reach", async () => {
      const { hospital_id, shifts } = scene.hereList;
      const question = {
        hospital_id,
        skill_ids: [shifts[0].skill_id],
        steps: [[scene.awayGroup.id]],
      };
      const { items } = await scene.local.api.measureReach({ body: { lists: [question] } });
      expect(items[0].steps).toEqual([0]);
    });

    test("learns that someone is busy or short of rest, but not where", async () => {
      const { shifts } = await scene.local.api.getList(scene.hereList);
      expect(shifts[0].requests[0].rest_after_minutes).toBeCloseTo(120, -1);
      expect(shifts[1].requests[0].blocked_by).toBe("overlap");
      const refusal = await refusalOf(scene.local.api.confirmRequest(scene.clashing));
      expect(refusal.code).toBe("overlap");
      expectNone(scene.secrets, [refusal.message, refusal.subjects], "the refusal");
    });

    test("hears nothing of the other in live events", async () => {
      const { coordinator, local, posting, awayList, hereList } = scene;
      const live = await listenLive(server.url, local);
      await coordinator.api.editShift({ id: awayList.shifts[0].id, body: { slots: 4 } });
      await coordinator.api.cancelShift({ id: awayList.shifts[1].id });
      await coordinator.api.editPosting({ id: posting.id, body: { title: "Theatre cover" } });
      const { seq } = await local.api.editList({ id: hereList.id, body: { title: "Theatres" } });
      await live.hears(
        "list_changed",
        (event) => event.seq === seq && event.list_id === hereList.id,
      );
      live.close();
      expectNone(scene.secrets, live.heard, "live events");
      expectNone(scene.secrets, await local.api.listNotifications(), "the inbox");
    });
  });

  test("a professional is never shown another professional", async () => {
    const { both, rival, stranger, local, hereList } = scene;
    const others = [rival, stranger].flatMap(({ id, name, email }) => [id, name, email]);
    const [{ id }] = hereList.shifts;
    const live = await listenLive(server.url, both);
    await local.api.assignShift({ id, body: { user_id: rival.id } });
    await live.hears("list_changed", ({ shifts }) => shifts[0]?.filled === 2);
    live.close();

    expectNone(others, live.heard, "live events");
    for (const read of professionalReads(id))
      expectNone(others, await perform(both, read), read[0]);
  });
});
