/** Claims, and the cards on which administrators decide them. */

import { expect, test } from "vitest";
import type { StandIn } from "../stand-in";
import { badFields, codeOf, newsFor, scene, twoHospitals } from "./scene";

async function claimsOf(person) {
  const { skills, rights } = await person.api.getMe();
  const statuses = (claims) => claims.map(({ status }) => status).sort();
  return { skills: statuses(skills), rights: statuses(rights) };
}

async function applicant({ person, hospital, skill }, hospitals = [hospital]) {
  const dev = await person({ name: "Dev Rao" }, [], []);
  await dev.save({ skill_ids: [skill.id], hospital_ids: hospitals.map(({ id }) => id) });
  return dev;
}

export function verification(server: StandIn) {
  test("there is one card for each professional and hospital", async () => {
    const { north, lake } = await twoHospitals(server);
    const both = await north.colleague([north.hospital, lake.hospital]);
    const dev = await applicant(north, [north.hospital, lake.hospital]);
    expect((await both.api.listVerifications()).items).toHaveLength(2);
    expect((await lake.admin.api.listVerifications()).items).toMatchObject([
      {
        user: { id: dev.id },
        hospital_id: lake.hospital.id,
        right: { status: "pending" },
        skills: [{ skill_id: north.skill.id, status: "pending" }],
      },
    ]);
  });

  test("a card waits while its right is pending, or is verified with a skill pending", async () => {
    const here = await scene(server);
    const { admin, skill } = here;
    const dev = await applicant(here);
    const card = await admin.cardOf(dev);
    await admin.approve(card, { right: true });
    expect(await claimsOf(dev)).toEqual({ skills: ["pending"], rights: ["verified"] });
    expect(await admin.cardOf(dev)).toBeDefined();
    await admin.approve(card, { skill_ids: [skill.id] });
    expect(await admin.cardOf(dev)).toBeUndefined();
    await dev.save({ skill_ids: [skill.id, (await server.skill()).id] });
    expect(await admin.cardOf(dev)).toBeDefined();
    await admin.reject(card, { right: true, reason: "Lapsed" });
    expect(await admin.cardOf(dev)).toBeUndefined();
  });

  test("new and resent claims tell each administrator who can decide them, once", async () => {
    const { north, lake } = await twoHospitals(server);
    const both = await north.colleague([north.hospital, lake.hospital]);
    const news = () => newsFor(north.admin, lake.admin, both);
    const told = ["verification"];
    const dev = await applicant(north, [north.hospital, lake.hospital]);
    expect(await news()).toEqual([told, told, told]);
    await dev.save({ name: "Dev Rao", skill_ids: [north.skill.id] });
    expect(await news()).toEqual([[], [], []]);

    await lake.admin.reject(await lake.admin.cardOf(dev), { reason: "No papers" });
    await dev.save({ skill_ids: [north.skill.id, lake.skill.id] });
    expect(await news()).toEqual([told, [], told]);
    const resend = () => dev.api.resendClaims({ body: { hospital_ids: [lake.hospital.id] } });
    await resend();
    await resend();
    expect(await news()).toEqual([[], told, told]);
  });

  test("one decision sends one notification, however often it is repeated", async () => {
    const here = await scene(server);
    const dev = await applicant(here);
    await dev.save({ skill_ids: [here.skill.id, (await server.skill()).id] });
    const card = await here.admin.cardOf(dev);
    await here.admin.approve(card, { version: card.version });
    const again = await here.admin.approve(card, { version: card.version });
    expect(again.right.verified_by).toBe(here.admin.id);
    expect(await claimsOf(dev)).toEqual({ skills: ["verified", "verified"], rights: ["verified"] });
    expect(await dev.news()).toEqual(["verification"]);
  });

  test("nobody approves a card that has changed since they saw it", async () => {
    const here = await scene(server);
    const dev = await applicant(here);
    for (const change of [{ reg_number: "GMC 1" }, { skill_ids: [(await server.skill()).id] }]) {
      const card = await here.admin.cardOf(dev);
      await dev.save(change);
      expect(await codeOf(here.admin.approve(card, { version: card.version }))).toBe("stale");
    }
    expect(await claimsOf(dev)).toEqual({ skills: ["pending"], rights: ["pending"] });
  });

  test("a skill verified at one hospital counts at another", async () => {
    const { north, lake } = await twoHospitals(server);
    const dev = await applicant(north, [north.hospital, lake.hospital]);
    const { shift } = await north.publish();
    await north.admin.approve(await north.admin.cardOf(dev), { right: true });
    expect(await dev.feed()).toEqual([]);
    await lake.admin.approve(await lake.admin.cardOf(dev));
    expect(await dev.feed()).toEqual([shift.id]);
  });

  test("rejecting a card rejects only its right, and a skill is rejected only by name", async () => {
    const { north, lake } = await twoHospitals(server);
    const dev = await applicant(north, [north.hospital, lake.hospital]);
    const card = await lake.admin.cardOf(dev);
    await lake.admin.reject(card, { reason: "No papers" });
    expect(await claimsOf(dev)).toEqual({ skills: ["pending"], rights: ["pending", "rejected"] });
    const named = { skill_ids: [north.skill.id], reason: "Not on the register" };
    await lake.admin.reject(card, named);
    expect(await claimsOf(dev)).toEqual({ skills: ["rejected"], rights: ["pending", "rejected"] });
  });

  test("a decision that names nothing touches only what is pending", async () => {
    const here = await scene(server);
    const { admin, ana } = here;
    const dev = await applicant(here);
    const card = await admin.reject(await admin.cardOf(dev), { reason: "No papers" });
    await admin.approve(card);
    expect(await codeOf(admin.approve(card, { right: true }))).toBe("not_pending");
    expect(await claimsOf(dev)).toEqual({ skills: ["verified"], rights: ["rejected"] });

    const settled = await admin.cardOf(ana, "verified");
    expect(await codeOf(admin.reject(settled, { reason: "No" }))).toBe("not_pending");
  });

  test("taking back a verified skill needs a verified right at one's own hospital", async () => {
    const { north, lake } = await twoHospitals(server);
    const { ana } = north;
    await ana.save({ hospital_ids: [north.hospital.id, lake.hospital.id] });
    const card = await lake.admin.cardOf(ana);
    const takeBack = () => lake.admin.reject(card, { skill_ids: [north.skill.id], reason: "No" });
    expect(await codeOf(takeBack())).toBe("not_allowed");
    await lake.admin.approve(card);
    expect((await takeBack()).skills).toMatchObject([{ status: "rejected" }]);
  });

  test("a rejection needs a reason, shows it, and stays until it is sent again", async () => {
    const here = await scene(server);
    const dev = await applicant(here);
    const card = await here.admin.cardOf(dev);
    expect(await badFields(here.admin.reject(card, { reason: " " }))).toEqual(["reason"]);
    await here.admin.reject(card, { reason: "No indemnity certificate" });
    expect((await dev.told())[0].body).toContain("No indemnity certificate");

    const claims = { hospital_ids: [here.hospital.id] };
    expect((await dev.save({ ...claims, name: "D Rao", reg_number: "2" })).rights).toMatchObject([
      { status: "rejected", reason: "No indemnity certificate" },
    ]);
    expect((await dev.api.resendClaims({ body: claims })).rights).toMatchObject([
      { status: "pending", reason: null },
    ]);
  });

  test("a changed registration number sets verified claims back to pending", async () => {
    const { admin, ana } = await scene(server);
    await ana.save({ reg_number: (await ana.api.getMe()).reg_number, name: "Ana S" });
    expect(await claimsOf(ana)).toEqual({ skills: ["verified"], rights: ["verified"] });
    await ana.save({ reg_number: "GMC 7654321" });
    expect(await claimsOf(ana)).toEqual({ skills: ["pending"], rights: ["pending"] });
    expect(await admin.news()).toEqual(["verification"]);
  });
}
