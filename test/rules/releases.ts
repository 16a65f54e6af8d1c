/** Freeing a confirmed person's slot, with or without a search for cover. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeOf, newsFor, scene } from "./scene";

const [RELEASED, OFFERED] = [["cancelled"], ["invite"]];

export function releases(server: StandIn) {
  /** Ana got the slot and Ben lost it. Cara was invited too, and Dev is in the wider pool. */
  async function filledShift(list = {}) {
    const here = await scene(server);
    const { admin, ana, ben, cara, hour, hours } = here;
    const dev = await here.person();
    const published = await here.publish(
      { deadline: hour(2), shifts: [hours(6, 14)], ...list },
      { groups: [await here.group(ana, ben, cara)] },
    );
    await ben.request(published.shift);
    const booking = await admin.confirm(await ana.request(published.shift));
    async function release(how?) {
      await newsFor(ana, ben, cara, dev);
      expect((await admin.release(booking, how)).status).toBe("cancelled");
      await server.settle();
      return newsFor(ana, ben, cara, dev);
    }
    return { ...here, ...published, dev, release };
  }

  test("only a confirmed person can be released", async () => {
    const { admin, ana, publish } = await scene(server);
    const request = await ana.request((await publish()).shift);
    expect(await codeOf(admin.release(request))).toBe("not_confirmed");
  });

  test("a plain release frees the slot, and offers it to those who lost it", async () => {
    const { admin, ana, hour, list, release } = await filledShift();
    expect(await release({ reason: "Off sick" })).toEqual([RELEASED, OFFERED, [], []]);
    expect((await ana.told("cancelled"))[0].body).toContain("Off sick");
    expect(await admin.read(list)).toMatchObject({
      status: "preferred",
      deadline: hour(2),
      shifts: [{ filled: 0, status: "open" }],
    });
  });

  test("a plain release offers nothing that cannot be requested", async () => {
    const { admin, list, release, until } = await filledShift();
    await until(3);
    expect(await release()).toEqual([RELEASED, [], [], []]);
    expect((await admin.read(list)).status).toBe("closed");
  });

  test.for([
    ["before", 1.5],
    ["after", 4],
  ])("replace, %s the deadline, offers it to all invitees until it starts", async ([, at]) => {
    const { admin, hour, list, release, until } = await filledShift();
    await until(at);
    expect(await release({ replace: true })).toEqual([RELEASED, OFFERED, OFFERED, []]);
    expect(await admin.read(list)).toMatchObject({ status: "preferred", deadline: hour(6) });
  });

  test("replace never brings a later deadline forward", async () => {
    const { admin, hour, list, release } = await filledShift();
    await admin.editList(list, { deadline: hour(30) });
    await release({ replace: true });
    expect((await admin.read(list)).deadline).toBe(hour(30));
  });

  test("wide opens the wider pool too, with one notification each", async () => {
    const { admin, list, release } = await filledShift();
    expect(await release({ replace: true, wide: true })).toEqual([
      RELEASED,
      OFFERED,
      OFFERED,
      OFFERED,
    ]);
    expect((await admin.read(list)).status).toBe("open");
  });

  test("someone assigned without an invite is not asked to cover their own release", async () => {
    const { admin, ana, ben, group, publish } = await scene(server);
    const { shift } = await publish({}, { groups: [await group()] });
    await admin.release(await admin.assign(shift, ana), { replace: true, wide: true });
    expect(await newsFor(ana, ben)).toEqual([["confirmed", "cancelled"], OFFERED]);
    expect((await ana.request(shift)).status).toBe("pending");
  });

  test("once a shift has started, replace posts the rest, and the board counts one gap", async () => {
    const { admin, ana, ben, hour, list, release, shift, until } = await filledShift();
    await admin.editList(list, { instant_booking: "everyone" });
    await until(8);
    expect(await release({ replace: true })).toEqual([RELEASED, OFFERED, OFFERED, []]);
    expect(await codeOf(ben.request(shift))).toBe("not_open");

    const [rest] = (await ben.api.listOpenShifts()).items;
    expect(rest).toMatchObject({ ward: shift.ward, ends_at: hour(14), slots: 1 });
    expect(rest.starts_at > hour(8) && rest.starts_at < hour(9)).toBe(true);
    async function gaps() {
      const { items, totals } = await admin.api.getBoard({ query: { from: "2028-01-01" } });
      return [items.reduce((sum, cell) => sum + cell.slots - cell.filled, 0), totals.unfilled];
    }
    expect(await gaps()).toEqual([1, 1]);
    expect((await ana.request(rest)).status).toBe("pending");
    expect((await ben.request(rest)).status).toBe("confirmed");
    expect(await gaps()).toEqual([0, 0]);
  });

  test("a shift that started unfilled can be reposted, once", async () => {
    const { admin, ana, ben, hours, publish, until } = await scene(server);
    const { shift } = await publish({ shifts: [{ ...hours(1), slots: 3 }] });
    const repost = () => admin.api.repostShift({ id: shift.id });
    await admin.assign(shift, ana);
    expect(await codeOf(repost())).toBe("not_open");
    await until(2);
    const rest = await repost();
    expect(await repost()).toMatchObject({ id: rest.id, slots: 2 });
    expect(await ben.feed()).toEqual([rest.id]);
  });

  test("assigning someone to a reposted shift takes that slot off the repost", async () => {
    const { admin, ana, ben, cara, hours, publish, until } = await scene(server);
    const { shift } = await publish({ shifts: [{ ...hours(1), slots: 2 }] });
    await until(2);
    const rest = await admin.api.repostShift({ id: shift.id });
    await cara.request(rest);
    await admin.assign(shift, ana);
    expect(await admin.review(rest)).toMatchObject({ status: "open", slots: 1 });
    await admin.assign(shift, ben);
    expect((await cara.told("cancelled"))[0].body).toContain("Cover has been found");
    expect((await admin.api.getBoard()).totals.unfilled).toBe(0);
  });

  test("after a sick call, administrators are reminded halfway to the start, not at once", async () => {
    const { admin, release, until } = await filledShift();
    await until(4);
    await release({ replace: true });
    expect(await admin.told("reminder")).toEqual([]);
    await until(5.1);
    expect(await admin.told("reminder")).toHaveLength(1);
  });
}
