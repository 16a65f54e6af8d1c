/** Calls that arrive together. Only PostgreSQL really runs them side by side. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { scene, twoHospitals } from "./scene";

/** How many calls ended in each status or refusal. */
async function tally(calls) {
  const counts = {};
  for (const { value, reason } of await Promise.allSettled(calls)) {
    const outcome = value?.status ?? reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

const twenty = (make) => Promise.all(Array.from({ length: 20 }, () => make()));

export function races(server: StandIn) {
  test.for([1, 3])("20 confirms at once for %i slots confirm exactly that many", async (slots) => {
    const { admin, person, publish } = await scene(server);
    const people = await twenty(person);
    const { shift } = await publish({ shifts: [{ slots }] });
    const asked = await Promise.all(people.map((each) => each.request(shift)));

    expect(await tally(asked.map((request) => admin.confirm(request)))).toEqual({
      confirmed: slots,
      full: 20 - slots,
    });
    const after = await admin.review(shift);
    expect(after).toMatchObject({ filled: slots, status: "filled" });
    expect(await tally(after.requests)).toEqual({ confirmed: slots, declined: 20 - slots });
    for (const each of people) {
      const { status } = after.requests.find(({ user_id }) => user_id === each.id);
      expect(await each.news()).toEqual(["invite", status]);
    }
  });

  test("20 instant bookings at once for 3 slots book exactly 3", async () => {
    const { person, publish } = await scene(server);
    const people = await twenty(person);
    const { shift } = await publish({ instant_booking: "everyone", shifts: [{ slots: 3 }] });
    expect(await tally(people.map((each) => each.request(shift)))).toEqual({
      confirmed: 3,
      full: 17,
    });
  });

  test("two hospitals confirming one person for the same hours confirm exactly one", async () => {
    const { north, lake, roamer } = await twoHospitals(server);
    const days = [72, 96, 120, 144, 168].map((at) => north.hours(at));
    const [here, there] = [
      await north.publish({ shifts: days }),
      await lake.publish({ shifts: days }),
    ];
    for (const day of days.keys()) {
      const one = await roamer.request(here.shifts[day]);
      const other = await roamer.request(there.shifts[day]);
      expect(await tally([north.admin.confirm(one), lake.admin.confirm(other)])).toEqual({
        confirmed: 1,
        overlap: 1,
      });
    }
    expect(await roamer.told("confirmed")).toHaveLength(days.length);
  });
}
