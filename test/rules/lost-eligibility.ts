/** What happens to someone's work when they stop being eligible for it. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { codeOf, scene, twoHospitals } from "./scene";

const takeBack = async (admin, person, claims) =>
  admin.reject(await admin.cardOf(person, "verified"), { ...claims, reason: "Lapsed" });

const LOSSES = {
  "a right is taken back": ({ admin, ana }) => takeBack(admin, ana, { right: true }),
  "a skill is taken back": ({ admin, ana, skill }) =>
    takeBack(admin, ana, { skill_ids: [skill.id] }),
  "a right is removed": ({ ana }) => ana.save({ hospital_ids: [] }),
  "a skill is removed": ({ ana }) => ana.save({ skill_ids: [] }),
  "the registration number changes": ({ ana }) => ana.save({ reg_number: "GMC 1" }),
};

export function lostEligibility(server: StandIn) {
  test.for(Object.entries(LOSSES))(
    "when %s, pending requests are declined and confirmed shifts are flagged",
    async ([, lose]) => {
      const here = await scene(server);
      const { admin, ana, hours } = here;
      const other = await here.colleague();
      const { list, shifts } = await here.publish({ shifts: [hours(72), hours(96)] });
      await admin.confirm(await ana.request(shifts[0]));
      await ana.request(shifts[1]);
      await lose(here);

      expect((await admin.read(list)).shifts).toMatchObject([
        { filled: 1, requests: [{ status: "confirmed", eligible: false }] },
        { requests: [{ status: "declined" }] },
      ]);
      expect(await ana.told("declined")).toMatchObject([{ shift_id: shifts[1].id }]);
      const warnings = (await other.told("verification")).filter(({ shift_id }) => shift_id);
      expect(warnings).toMatchObject([
        { shift_id: shifts[0].id, title: expect.stringContaining("Ana Silva") },
      ]);
      expect(await ana.feed()).toEqual([]);
      expect(await codeOf(ana.request(shifts[1]))).toBe("not_eligible");
    },
  );

  test("a lost right touches one hospital, and a lost skill touches them all", async () => {
    const { north, lake, roamer } = await twoHospitals(server);
    const { shift: same } = await lake.publish({ shifts: [{ skill_id: north.skill.id }] });
    const { shift: other } = await lake.publish();
    for (const shift of [same, other]) await roamer.request(shift);
    await takeBack(north.admin, roamer, { right: true, skill_ids: [north.skill.id] });
    expect((await roamer.open(same)).my_request.status).toBe("declined");
    expect((await roamer.open(other)).my_request.status).toBe("pending");
  });

  test("verifying someone again clears the flag", async () => {
    const { admin, ana, publish } = await scene(server);
    const { shift } = await publish();
    await admin.assign(shift, ana);
    await ana.save({ reg_number: "GMC 1" });
    await admin.approve(await admin.cardOf(ana));
    expect((await admin.review(shift)).requests).toMatchObject([{ eligible: true }]);
  });
}
