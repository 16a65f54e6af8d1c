/** What a professional reads: Open shifts, Shift detail, My shifts and the inbox. */

import { DAY, HOUR } from "@wardwave/core";
import { describe, expect, test } from "vitest";
import { refusalOf } from "../support/builders";
import { onBothDatabases } from "../support/suites";
import { idsOf } from "./every-read";

onBothDatabases(
  (server) => {
    const startsIn = (ms: number, details = {}) => ({ starts_at: server.fromNow(ms), ...details });

    describe("Open shifts", () => {
      test("holds only open shifts that they are invited to and eligible for, soonest first", async () => {
        const site = await server.site();
        const [me, colleague] = [await site.professional(), await site.professional()];
        const otherSkill = await server.skill();
        const { shifts } = await site.publish({
          shifts: [3, 4, 5, 6]
            .map((day) => startsIn(day * DAY))
            .concat(startsIn(7 * DAY, { skill_id: otherSkill.id })),
        });
        const between = await site.publish({ shifts: [startsIn(4 * DAY)] });
        const draft = await site.draft();
        const uninvited = await site.publish({}, { groups: [(await site.group([colleague])).id] });
        await site.admin.api.assignShift({ id: shifts[1].id, body: { user_id: colleague.id } });
        await site.admin.api.cancelShift({ id: shifts[2].id });

        expect(idsOf(await me.api.listOpenShifts())).toEqual([
          shifts[0].id,
          between.shifts[0].id,
          shifts[3].id,
        ]);
        expect((await me.api.getShift(shifts[1])).blocked_by).toBe("full");
        expect((await me.api.getShift(shifts[2])).blocked_by).toBe("not_open");
        for (const hidden of [shifts[4], draft.shifts[0], uninvited.shifts[0]]) {
          expect((await refusalOf(me.api.getShift(hidden))).code).toBe("not_allowed");
        }

        await server.advance(2 * DAY + HOUR);
        expect(idsOf(await me.api.listOpenShifts())).toEqual([]);
      });

      test("filters by hospital, skill and posting", async () => {
        const [north, river] = [await server.site(), await server.site()];
        const me = await server.professional(
          [north.hospital, river.hospital],
          [north.skill, river.skill],
        );
        const first = await north.publish({
          shifts: [startsIn(3 * DAY), startsIn(4 * DAY, { skill_id: river.skill.id })],
        });
        const second = await river.publish({ shifts: [startsIn(5 * DAY)] });
        const [a, b, c] = idsOf({ items: [...first.shifts, ...second.shifts] });
        const found = async (query: object) => idsOf(await me.api.listOpenShifts({ query }));

        expect(await found({})).toEqual([a, b, c]);
        expect(await found({ hospital: north.hospital.id })).toEqual([a, b]);
        expect(await found({ skill: river.skill.id })).toEqual([b, c]);
        expect(await found({ hospital: north.hospital.id, skill: river.skill.id })).toEqual([b]);
        expect(await found({ posting: second.posting_id })).toEqual([c]);
        expect(await found({ hospital: crypto.randomUUID() })).toEqual([]);

        await me.api.editMe({
          body: { hospital_ids: [north.hospital.id], skill_ids: [river.skill.id] },
        });
        expect(await found({})).toEqual([b]);
      });

      test.each([
        ["Pacific/Kiritimati", "2032-07-18", "2032-07-17T10:00Z", "2032-07-18T10:00Z"],
        ["America/Chicago", "2032-07-18", "2032-07-18T05:00Z", "2032-07-19T05:00Z"],
        ["Europe/London", "2032-10-31", "2032-10-30T23:00Z", "2032-11-01T00:00Z"],
      ])("in %s, %s runs from %s to %s, as on the board", async (timezone, date, start, end) => {
        const site = await server.site({ timezone });
        const me = await site.professional();
        const edges = [start, end].flatMap((edge) => [Date.parse(edge) - 1, Date.parse(edge)]);
        const list = await site.publish({
          shifts: edges.map((at) => ({ starts_at: new Date(at).toISOString() })),
        });
        const ids = idsOf({ items: list.shifts });
        const query = { from: date, to: date };

        expect(idsOf(await me.api.listOpenShifts({ query }))).toEqual(ids.slice(1, 3));
        expect(idsOf(await me.api.listOpenShifts({ query: { from: date } }))).toEqual(ids.slice(1));
        expect(idsOf(await me.api.listOpenShifts({ query: { to: date } }))).toEqual(
          ids.slice(0, 3),
        );
        expect(idsOf(await site.admin.api.listBoardShifts({ query }))).toEqual(ids.slice(1, 3));
        expect((await site.admin.api.getBoard({ query })).items).toMatchObject([
          { date, slots: 2 },
        ]);
      });

      test("carries all of Shift detail, whatever their standing on each shift", async () => {
        const site = await server.site({ phone: "020 7946 0140", report_to: 'Desk "B"\nLevel 2' });
        const me = await site.professional();
        const list = await site.publish({
          shifts: [72, 74, 96, 120, 144].map((hours) => startsIn(hours * HOUR, { slots: 2 })),
        });
        const [booked, , asked, refused] = list.shifts;
        const request = ({ id }: { id: string }) => me.api.requestShift({ body: { shift_id: id } });
        await site.admin.api.confirmRequest(await request(booked));
        await me.api.withdrawRequest(await request(asked));
        await request(asked);
        await site.admin.api.declineRequest(await request(refused));
        await site.admin.api.editList({ id: list.id, body: { instant_booking: "everyone" } });

        const { items } = await me.api.listOpenShifts();
        expect(items).toMatchObject([
          {
            my_request: { status: "confirmed" },
            blocked_by: null,
            filled: 1,
            hospital: site.hospital,
          },
          { my_request: null, blocked_by: "overlap", clash_shift_id: booked.id },
          { my_request: { status: "pending" }, blocked_by: null },
          { my_request: { status: "declined" }, blocked_by: null, instant: false },
          { my_request: null, instant: true, invite: { wave: "wider" } },
        ]);
        expect(items).toEqual(await Promise.all(items.map((shift) => me.api.getShift(shift))));
      });

      test("marks a shift as new or changed until they open it", async () => {
        const site = await server.site();
        const me = await site.professional();
        const [{ id }] = (
          await site.publish({ shifts: [{ rate_note: "£90/h" }, startsIn(5 * DAY)] })
        ).shifts;
        const marks = async () =>
          (await me.api.listOpenShifts()).items.map((shift) => [
            shift.is_new,
            shift.was?.rate_note,
          ]);
        const open = async () =>
          me.api.markShiftSeen({ id, body: { version: (await me.api.getShift({ id })).version } });

        expect(await marks()).toEqual([
          [true, undefined],
          [true, undefined],
        ]);
        await open();
        await site.admin.api.editShift({ id, body: { rate_note: "£100/h" } });
        await site.admin.api.editShift({ id, body: { rate_note: "£110/h" } });
        expect(await marks()).toEqual([
          [false, "£90/h"],
          [true, undefined],
        ]);
        await open();
        await server.advance(DAY + HOUR);
        expect(await marks()).toEqual([
          [false, undefined],
          [false, undefined],
        ]);
      });
    });

    test("My shifts sorts requests into segments, and the schedule holds the active ones", async () => {
      const site = await server.site();
      const me = await site.professional();
      const { shifts } = await site.publish({
        shifts: [1, 3, 4, 5, 6, 7].map((day) => startsIn(day * DAY)),
      });
      const requests = shifts.map(({ id }) => ({ id: crypto.randomUUID(), shift_id: id }));
      await me.api.requestShifts({ body: { requests } });
      const [worked, confirmed, pending, declined, withdrawn, cancelled] = idsOf({
        items: requests,
      });
      await site.admin.api.confirmRequests({ body: { ids: [worked, confirmed, cancelled] } });
      await site.admin.api.declineRequest({ id: declined });
      await me.api.withdrawRequest({ id: withdrawn });
      await site.admin.api.releaseRequest({ id: cancelled });
      const segment = async (segment: "requested" | "confirmed" | "past") =>
        idsOf(await me.api.listMyRequests({ query: { segment } }));

      await server.advance(DAY + HOUR);
      expect(await segment("confirmed")).toEqual([worked, confirmed]);
      await server.advance(8 * HOUR);
      expect(await segment("requested")).toEqual([pending]);
      expect(await segment("confirmed")).toEqual([confirmed]);
      expect(await segment("past")).toEqual([cancelled, withdrawn, declined, worked]);
      expect((await me.api.listCommitments()).items).toMatchObject(
        ["confirmed", "confirmed", "pending"].map((status, n) => ({
          status,
          shift_id: shifts[n].id,
          hospital_name: site.hospital.name,
          timezone: site.hospital.timezone,
        })),
      );
    });

    test("the inbox is newest first, and counts the unread beyond its page", async () => {
      const site = await server.site();
      const me = await site.professional();
      const lists = [await site.publish(), await site.publish(), await site.publish()];
      const page = await me.api.listNotifications({ query: { limit: 2 } });
      expect(page.items.map((item) => item.posting_id)).toEqual([
        lists[2].posting_id,
        lists[1].posting_id,
      ]);
      expect(page.unread).toBe(3);
      await me.api.readNotification(page.items[0]);
      expect((await me.api.listNotifications()).unread).toBe(2);
    });
  },
  { now: "2032-03-01T09:00:00Z" },
);
