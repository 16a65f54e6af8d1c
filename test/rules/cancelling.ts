/** Cancelling a shift, a list, or what remains of a list. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeOf, newsFor, scene } from "./scene";

const TOLD = ["cancelled"];
const CANCELLED = { status: "cancelled" };

export function cancelling(server: StandIn) {
  /** Ana is confirmed, and Ben pending, on each of two shifts. */
  async function busyList() {
    const here = await scene(server);
    const { admin, ana, ben, cara, hours } = here;
    const published = await here.publish({
      shifts: [1, 72].map((at) => ({ ...hours(at), slots: 2 })),
    });
    for (const shift of published.shifts) {
      await admin.assign(shift, ana);
      await ben.request(shift);
    }
    const news = () => newsFor(ana, ben, cara);
    await news();
    return { ...here, ...published, news };
  }

  test("cancelling a shift cancels its active requests, and fill counts leave it out", async () => {
    const { admin, list, news, shift } = await busyList();
    expect(await admin.cancelShift(shift)).toMatchObject({
      ...CANCELLED,
      filled: 0,
      requests: [CANCELLED, CANCELLED],
    });
    expect(await news()).toEqual([TOLD, TOLD, []]);
    const counts = { slots: 2, filled: 1, pending: 1 };
    expect(await admin.read(list)).toMatchObject({ status: "open", ...counts });
    expect((await admin.api.getBoard()).items).toMatchObject([counts]);
  });

  test("cancelling a list cancels its shifts and requests, and tells each person once", async () => {
    const { admin, cara, list, news } = await busyList();
    const emptied = { ...CANCELLED, filled: 0, requests: [CANCELLED, CANCELLED] };
    expect(await admin.cancelList(list)).toMatchObject({
      ...CANCELLED,
      shifts: [emptied, emptied],
    });
    expect(await news()).toEqual([TOLD, TOLD, []]);
    expect(await cara.feed()).toEqual([]);
  });

  test("nothing cancelled can be edited, or ever reopens", async () => {
    const { admin, ana, ben, group, hour, newShift, publish, until } = await scene(server);
    const { list, shift } = await publish(
      {},
      { groups: [await group(ana)], wider_wave_at: hour(1) },
    );
    await admin.cancelList(list);
    const attempts = [
      () => admin.editList(list, { deadline: hour(60) }),
      () => admin.publish(list, { wide: true }),
      () => admin.addShift(list, newShift()),
      () => admin.editShift(shift, { slots: 2 }),
      () => admin.assign(shift, ana),
      () => ana.request(shift),
    ];
    for (const attempt of attempts) expect(await codeOf(attempt()), `${attempt}`).toBe("not_open");
    await until(25);
    await until(73);
    expect(await admin.read(list)).toMatchObject(CANCELLED);
    expect(await newsFor(admin, ana, ben)).toEqual([[], ["invite"], []]);
  });

  test("cancelling the remaining shifts keeps the record of work done", async () => {
    const { admin, list, until } = await busyList();
    await until(2);
    expect((await admin.cancelList(list, { remaining: true })).shifts).toMatchObject([
      { filled: 1, requests: [{ status: "confirmed" }, { status: "declined" }] },
      { ...CANCELLED, filled: 0 },
    ]);
  });
}
