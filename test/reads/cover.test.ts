/** What an administrator reads about cover: the board, the order of lists, the queue and history. */

import { allPages } from "@wardwave/api";
import { DAY, HOUR, iso, millis } from "@wardwave/core";
import { describe, expect, test } from "vitest";
import type { Actor } from "../support/builders";
import { onBothDatabases } from "../support/suites";
import { idsOf } from "./every-read";

const request = (who: Actor, { id }: { id: string }) =>
  who.api.requestShift({ body: { shift_id: id } });

onBothDatabases((server) => {
  /** Moves to the next midnight, and gives times as hours from it. */
  async function newDay() {
    const midnight = Math.ceil(millis(server.clock.now()) / DAY) * DAY;
    await server.moveTo(midnight);
    return {
      at: (hour: number, details = {}) => ({ starts_at: iso(midnight + hour * HOUR), ...details }),
      date: (day: number) => iso(midnight + day * DAY).slice(0, 10),
    };
  }

  describe("the board", () => {
    test("counts published shifts by day, and each total opens its shifts", async () => {
      const { at, date } = await newDay();
      const site = await server.site({ timezone: "UTC" });
      const { api } = site.admin;
      const [one, two] = [await site.professional(), await site.professional()];
      const { shifts } = await site.publish({
        shifts: [at(8, { slots: 3 }), at(10), at(56), at(58), at(80, { slots: 2 })],
      });
      await site.draft({ shifts: [at(9)] });
      await request(one, shifts[1]);
      await api.confirmRequest(await request(one, shifts[0]));
      await request(two, shifts[0]);
      await api.confirmRequest(await request(two, shifts[2]));
      await api.cancelShift({ id: shifts[3].id });

      const totals = { unfilled: 5, next_24h: 3, to_decide: 1 };
      const cells = [
        { date: date(0), slots: 4, filled: 1, pending: 1, next_24h: 3 },
        { date: date(2), slots: 1, filled: 1, pending: 0, next_24h: 0 },
        { date: date(3), slots: 2, filled: 0, pending: 0, next_24h: 0 },
      ].map((cell) => ({ ...cell, hospital_id: site.hospital.id }));
      expect(await api.getBoard()).toEqual({ items: cells, totals });
      expect(await api.getBoard({ query: { from: date(1), to: date(2) } })).toEqual({
        items: [cells[1]],
        totals,
      });

      const behind = async (query: object) => idsOf(await api.listBoardShifts({ query }));
      const [first, second, filled, , last] = idsOf({ items: shifts });
      expect(await behind({})).toEqual([first, second, filled, last]);
      expect(await behind({ only: "unfilled" })).toEqual([first, second, last]);
      expect(await behind({ only: "next_24h" })).toEqual([first, second]);
    });

    test("counts a night that began yesterday until it ends, and once when it is reposted", async () => {
      const { at } = await newDay();
      const site = await server.site({ timezone: "UTC" });
      const { api } = site.admin;
      const [night] = (await site.publish({ shifts: [at(22, { slots: 2 })] })).shifts;
      const gaps = async () => idsOf(await api.listBoardShifts({ query: { only: "unfilled" } }));

      await server.advance(25 * HOUR);
      expect(await api.getBoard()).toMatchObject({
        items: [],
        totals: { unfilled: 2, next_24h: 2 },
      });
      expect(await gaps()).toEqual([night.id]);
      const rest = await api.repostShift({ id: night.id });
      expect((await api.getBoard()).totals.unfilled).toBe(2);
      expect(await gaps()).toEqual([rest.id]);
      expect((await api.reviewShift(night)).reposted).toBe(2);
      await server.advance(6 * HOUR);
      expect((await api.getBoard()).totals.unfilled).toBe(0);
    });
  });

  describe("postings", () => {
    test("come in order of need on every page, and filter by status and title", async () => {
      const { at } = await newDay();
      const site = await server.site();
      const { api } = site.admin;
      const worker = await site.professional();
      const filled = await site.publish({ title: "100% cover" });
      await api.assignShift({ id: filled.shifts[0].id, body: { user_id: worker.id } });
      const soon = await site.publish({ title: "Théâtres", shifts: [at(30)] });
      const draft = await site.draft({ title: "Next month" });
      const later = await site.publish({ title: "ICU nights", shifts: [at(90)] });
      const cancelled = await api.cancelList(await site.publish({ title: "Endoscopy" }));
      const postings = async (query: object) =>
        (await allPages((page) => api.listPostings({ query: { ...page, ...query } }))).map(
          ({ title }) => title,
        );

      const byNeed = [soon, later, draft, cancelled, filled].map(({ title }) => title);
      for (const limit of [1, 2, 50]) expect(await postings({ limit })).toEqual(byNeed);
      expect(await postings({ status: "open" })).toEqual(["Théâtres", "ICU nights"]);
      expect(await postings({ status: "closed" })).toEqual(["100% cover"]);
      expect(await postings({ q: "THEAT" })).toEqual(["Théâtres"]);
      expect(await postings({ q: "%" })).toEqual(["100% cover"]);
      expect(await postings({ q: "night", status: "draft" })).toEqual([]);

      expect(idsOf(await api.listLists())).toEqual(
        idsOf({ items: [cancelled, later, draft, soon, filled] }),
      );
      expect(idsOf(await api.listLists({ query: { status: "draft" } }))).toEqual([draft.id]);
    });

    test("sum their hospitals, leave out cancelled shifts, and narrow to one hospital", async () => {
      const { at } = await newDay();
      const [north, river, skill] = [
        await server.hospital(),
        await server.hospital(),
        await server.skill(),
      ];
      const { api } = await server.admin([north, river]);
      const lists = [north, river].map(({ id }, n) => ({
        hospital_id: id,
        shifts: [server.shift(skill, at(60 + n, { slots: 2 + n }))],
      }));
      const { id, lists: saved } = await api.createPosting({
        body: { title: "Both", deadline: server.fromNow(DAY), lists },
      });
      await api.publishPosting({
        id,
        body: { lists: saved.map((list) => ({ id: list.id, wide: true })) },
      });

      expect((await api.listPostings()).items).toMatchObject([
        { id, slots: 5, next_gap_at: at(60).starts_at },
      ]);
      expect((await api.listPostings({ query: { hospital: river.id } })).items).toMatchObject([
        { slots: 3, lists: [{ hospital_id: river.id }] },
      ]);
      await api.cancelList(saved[0]);
      expect((await api.listPostings()).items).toMatchObject([
        { status: "open", slots: 3, next_gap_at: at(61).starts_at },
      ]);
      await api.cancelPosting({ id });
      expect((await api.listPostings()).items).toMatchObject([{ status: "cancelled", slots: 0 }]);
    });
  });

  test("the queue holds what can be decided, soonest shift first, then who asked first", async () => {
    const { at } = await newDay();
    const site = await server.site();
    const [one, two] = [await site.professional(), await site.professional()];
    const { shifts } = await site.publish({ shifts: [at(60), at(84), at(86)] });
    const late = await request(one, shifts[1]);
    await request(two, shifts[1]);
    const soon = [await request(two, shifts[0]), await request(one, shifts[0])];
    await site.admin.api.confirmRequest(await request(two, shifts[2]));
    expect(idsOf(await site.admin.api.listQueue())).toEqual(idsOf({ items: [...soon, late] }));
  });

  test("a request shows the person's groups, work here, rest and failed channels", async () => {
    const { at } = await newDay();
    const site = await server.site();
    const worker = await site.professional();
    const group = await site.group([worker], "Core team");
    const { shifts } = await site.publish(
      { shifts: [at(1), at(60), at(76), at(95)] },
      { groups: [group.id] },
    );
    const [worked, before, wanted, after] = shifts;
    for (const shift of [worked, before, after])
      await site.admin.api.confirmRequest(await request(worker, shift));
    await request(worker, wanted);
    await server.settle();
    server.senders.sms.failing = true;
    await site.admin.api.editShift({ id: wanted.id, body: { rate_note: "£80/h" } });
    for (let attempt = 0; attempt < 4; attempt++) await server.advance(3 * HOUR);
    server.senders.sms.failing = false;

    expect((await site.admin.api.reviewShift(wanted)).requests).toMatchObject([
      {
        user: { name: worker.name },
        skills: [site.skill.name],
        groups: ["Core team"],
        wave: "preferred",
        shifts_worked: 1,
        rest_before_minutes: 8 * 60,
        rest_after_minutes: null,
        eligible: true,
        blocked_by: "unacknowledged",
        failed_channels: ["sms"],
      },
    ]);
  });

  test("history says who did what, newest first, for a list or one shift", async () => {
    const site = await server.site();
    const worker = await site.professional();
    const { id, shifts } = await site.publish({ shifts: [{}, { ward: "Ward 9" }] });
    await site.admin.api.confirmRequest(await request(worker, shifts[0]));
    await server.advance(2 * DAY + HOUR);

    const { items } = await site.admin.api.listListHistory({ id });
    const entries = [
      { action: "closed", actor: null },
      { action: "confirmed", actor: { id: site.admin.id, name: site.admin.name } },
      { action: "requested", actor: { id: worker.id } },
    ];
    expect(items.slice(0, 3)).toMatchObject(entries);
    expect(items.map(({ action }) => action)).toContain("published");
    const ofShift = await site.admin.api.listListHistory({ id, query: { shift: shifts[0].id } });
    expect(ofShift.items).toMatchObject(entries.slice(1));
  });

  test("suggestions put the commonest wards and rate notes first", async () => {
    const site = await server.site();
    await site.draft({
      shifts: [{ ward: "A&E" }, { ward: "ICU", rate_note: "£90/h" }, { ward: "ICU" }],
    });
    expect(await site.admin.api.getSuggestions(site.hospital)).toEqual({
      wards: ["ICU", "A&E"],
      rate_notes: ["£90/h"],
    });
  });
});
