import { DAY } from "@wardwave/core";
import type { StandIn } from "../stand-in";
import { button, group, kindsTold } from "./administrator";
import { addShift, field, select, typeShift } from "./editor-steps";
import { expect, expectAccessible, test } from "./harness";

async function threeHospitals(standIn: StandIn) {
  const skill = await standIn.skill();
  const hospitals = [
    await standIn.hospital(),
    await standIn.hospital(),
    await standIn.hospital({ timezone: "America/Chicago" }),
  ];
  return {
    skill,
    hospitals,
    admin: await standIn.admin(hospitals),
    amara: await standIn.professional(hospitals, [skill], { name: "Amara Okafor" }),
  };
}

test("one list fills three hospitals in two timezones, from a device in a third", async ({
  standIn,
  open,
}) => {
  const { skill, hospitals, admin, amara } = await threeHospitals(standIn);
  const [first, second, chicago] = hospitals;
  const timezone = "Asia/Tokyo";
  const page = await open(admin, "/editor", { size: "desk", timezone });
  await field(page, "Title").fill("Summer theatres");
  await select(page, /^Hospital:/, first.name);
  const times = { date: "2032-07-18", start: "08:00", end: "13:00" };
  await addShift(page, { ...times, ward: "Theatre 1", skill: skill.name });

  await button(page, "Add another hospital").click();
  await page.getByRole("checkbox", { name: second.name }).click();
  await expectAccessible(page);
  await button(page, "Add 1 hospital").click();
  await button(page, `Add shift at ${second.name}`).click();
  await typeShift(page, { ...times, date: "2032-07-20", ward: "Theatre 2", skill: skill.name });
  await field(page, "Ward").press("Enter");
  await button(page, new RegExp(`^Copy or repeat .* at ${first.name}`)).click();
  await page.getByRole("checkbox", { name: chicago.name }).click();
  await button(page, "Add 1 shift").click();
  await expect(page.getByText("3 shifts · 3 slots · 3 hospitals", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Publish").click();
  await expect(button(page, "All 0/3")).toBeVisible();

  await standIn.settle();
  expect(await kindsTold(amara)).toEqual(["invite"]);
  const emails = standIn.senders.email.sentTo(amara);
  expect(emails).toHaveLength(1);
  for (const { name } of hospitals) expect(emails[0].body).toContain(name);
  const { items } = await amara.api.listOpenShifts();
  expect(items.map(({ hospital, starts_at }) => [hospital.id, starts_at])).toEqual([
    [first.id, "2032-07-18T07:00:00.000Z"],
    [chicago.id, "2032-07-18T13:00:00.000Z"],
    [second.id, "2032-07-20T07:00:00.000Z"],
  ]);

  const pro = await open(amara, "/notifications", { timezone });
  await button(pro, "Invitation: Summer theatres").click();
  await expect(pro.getByText("08:00–13:00", { exact: true }).filter({ visible: true })).toHaveCount(
    3,
  );
  for (const box of await pro.getByRole("checkbox").all()) await box.click();
  await button(pro, "Request 3 shifts").click();

  for (const { name } of hospitals) {
    await button(page, `${name} 0/1`).click();
    await button(page, "Confirm Amara").click();
    await expect(group(page, "Amara Okafor")).toContainText("Confirmed");
  }
  await expect(button(page, "All 3/3")).toBeVisible();
});

test("one bad shift publishes nothing, and the refusal points at it", async ({ standIn, open }) => {
  const { skill, hospitals, admin, amara } = await threeHospitals(standIn);
  const { id } = await admin.api.createPosting({
    body: {
      title: "Winter cover",
      deadline: standIn.fromNow(DAY),
      lists: hospitals.map((hospital, index) => ({
        hospital_id: hospital.id,
        shifts: [
          standIn.shift(skill, index < 2 ? {} : { ward: "ICU", starts_at: standIn.fromNow(-DAY) }),
        ],
      })),
    },
  });
  const page = await open(admin, `/editor/${id}`);
  await button(page, "Publish").click();
  await expect(page.getByText("Not published: 1 thing to fix")).toBeVisible();
  await expectAccessible(page);
  const { lists } = await admin.api.getPosting({ id });
  expect(lists.map(({ status }) => status)).toEqual(["draft", "draft", "draft"]);
  expect(await kindsTold(amara)).toEqual([]);

  await button(page, "Fix it").click();
  await expect(field(page, "Ward")).toHaveValue("ICU");
  await typeShift(page, { date: "2032-01-12" });
  await button(page, "Save shift").click();
  await button(page, "Publish").click();
  await expect(page.getByText("Published 3 shifts")).toBeVisible();
  expect(await kindsTold(amara)).toEqual(["invite"]);
});
