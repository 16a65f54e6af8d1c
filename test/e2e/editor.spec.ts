import { button, choose, dialog, staffedSite } from "./administrator";
import { field, typeShift } from "./editor-steps";
import { expect, expectAccessible, test } from "./harness";

test("3. Preferred wave", async ({ standIn, open }) => {
  const site = await staffedSite(standIn);
  await site.group([site.amara, await standIn.professional([site.hospital])], "Core team");
  await site.group([site.tomas], "Regulars");
  const { id, posting_id } = await site.draft();
  const page = await open(site.admin, `/editor/${posting_id}`);
  await expect(button(page, "Wider pool now")).toContainText("3 professionals");
  await expectAccessible(page);

  await button(page, "Wider pool now").click();
  await button(page, "Core team").click();
  await button(page, "Add a wave").click();
  await expect(page.getByRole("group", { name: "Wave 1" })).toContainText("reach 1 professional");
  await expect(page.getByRole("group", { name: "Wave 2" })).toContainText("reach 1 more");
  await expectAccessible(page);
  await button(page, "Use these waves").click();
  await button(page, "Publish").click();

  await expect(page.getByText("Live · Preferred")).toBeVisible();
  await expect(page.getByText("Wave 1 of 3")).toBeVisible();
  expect((await site.admin.api.getList({ id })).invited).toEqual({ preferred: 1, wider: 0 });
});

test("a draft saves itself, survives a restart while offline, and can be deleted", async ({
  standIn,
  open,
}) => {
  const { admin, skill } = await standIn.site();
  const page = await open(admin, "/editor", { timezone: "America/New_York", size: "small" });
  const saved = async () => (await admin.api.listLists()).items;
  await field(page, "Title").fill("July nights");
  await button(page, "Add shift").click();
  await typeShift(page, { date: "2032-03-28", start: "01:30", end: "09:00", skill: skill.name });
  await button(dialog(page, "New shift"), "Add shift").click();
  await expect(page.getByRole("alert")).toHaveText([/clocks/, /ward/i]);
  await expectAccessible(page);
  await typeShift(page, { date: "2032-07-18", start: "19:00", ward: "ICU" });
  await expect(page.getByText("14 h · ends Mon 19 Jul")).toBeVisible();
  await button(dialog(page, "New shift"), "Add shift").click();
  await expect
    .poll(saved)
    .toMatchObject([{ status: "draft", shifts: [{ starts_at: "2032-07-18T18:00:00.000Z" }] }]);

  await page.route("**/postings/*", (route) => route.abort());
  await field(page, "Title").fill("July nights, ICU");
  await expect(page.getByText("Draft · on this device")).toBeVisible();
  await page.reload();
  await expect(field(page, "Title")).toHaveValue("July nights, ICU");
  await expect(page.getByText("19:00–09:00 +1")).toBeVisible();
  const retry = button(page, "Try again");
  await expect(retry).toBeVisible();
  await page.unrouteAll();
  await retry.click();
  await expect.poll(saved).toMatchObject([{ title: "July nights, ICU" }]);

  await choose(page, "More actions", "Delete draft");
  await button(page, "Delete draft").click();
  await expect(page.getByText("Draft deleted")).toBeVisible();
  expect(await saved()).toEqual([]);
});

test("an earlier list, a copy and a repeat all keep their clock times", async ({
  standIn,
  open,
}) => {
  const site = await standIn.site();
  await site.publish({
    title: "Day surgery, March",
    shifts: [{ ward: "Day surgery", rate_note: "£95/h", starts_at: "2032-03-15T08:30:00Z" }],
  });
  const page = await open(site.admin, "/editor", { theme: "dark" });
  await button(page, "Start from an earlier list").click();
  await button(page, "Day surgery, March").click();
  await expectAccessible(page);
  await button(page, "Use these shifts").click();

  await button(page, /^Copy or repeat Mon 22 Mar/).click();
  await button(page, /24 Mar/).click();
  await expectAccessible(page);
  await button(page, "Add 1 shift").click();
  await button(page, /^Copy or repeat Mon 22 Mar/).click();
  await page.getByRole("radio", { name: "Repeat weekly" }).click();
  await field(page, "Until").fill("2032-03-31");
  await button(page, "Tuesday").click();
  await button(page, "Add 3 shifts").click();

  await button(page, /^Add shift$/).click();
  await button(dialog(page, "New shift"), "Day surgery").click();
  await button(dialog(page, "New shift"), "£95/h").click();
  await expect(field(page, "Ward")).toHaveValue("Day surgery");
  await expect(field(page, "Rate (optional)")).toHaveValue("£95/h");

  const starts = async () =>
    (await site.admin.api.listLists({ query: { status: "draft" } })).items
      .flatMap(({ shifts }) => shifts)
      .map(({ starts_at }) => starts_at.slice(5, 16));
  await expect
    .poll(starts)
    .toEqual(["03-22T08:30", "03-23T08:30", "03-24T08:30", "03-29T07:30", "03-30T07:30"]);
});

test("at a desk, a list is written from the keyboard, and warns if nobody could take it", async ({
  standIn,
  open,
}) => {
  const { admin, hospital, skill } = await standIn.site();
  const page = await open(admin, "/editor", { size: "desk" });
  const { keyboard } = page;
  async function tabTo(target) {
    await expect(async () => {
      await keyboard.press("Tab");
      await expect(target).toBeFocused({ timeout: 1 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }
  async function type(label, text) {
    await tabTo(field(page, label));
    await keyboard.type(text);
  }
  async function press(target) {
    await tabTo(target);
    await keyboard.press("Enter");
  }

  await type("Title", "Recovery days");
  await press(button(page, "Add shift"));
  await expect(field(page, "Date")).toBeFocused();
  await keyboard.type("07072032");
  await type("Start", "0800a");
  await type("End", "1100a");
  await type("Ward", "Recovery");
  await press(button(page, /^Skill:/));
  await press(page.getByRole("option", { name: skill.name }));
  await type("Rate (optional)", "£80/h");
  await keyboard.press("Shift+Enter");
  await expect(field(page, "Date")).toHaveValue("2032-07-08");
  await expect(field(page, "Date")).toBeFocused();
  await keyboard.press("Enter");
  await expect(page.getByText("2 shifts · 2 slots", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await press(button(page, "Publish"));
  await expect(page.getByRole("dialog")).toContainText(
    `Nobody at ${hospital.name} is verified for ${skill.name}`,
  );
  await press(button(page, "Publish anyway"));
  await expect(page.getByText("Published 2 shifts")).toBeVisible();
});
