import { DAY, HOUR, MINUTE, millis } from "@wardwave/core";
import { button, dialog, earlier, kindsTold, staffedSite } from "./administrator";
import { field, typeShift } from "./editor-steps";
import { expect, expectAccessible, test } from "./harness";

test("urgent cover takes 3 taps from Lists, with the last urgent waves", async ({
  standIn,
  open,
}) => {
  const site = await staffedSite(standIn);
  const core = await site.group([site.amara], "Core team");
  await earlier(standIn, 2 * DAY, () =>
    site.admin.api.postUrgentCover({
      body: {
        hospital_id: site.hospital.id,
        shift: standIn.shift(site.skill, {
          ward: "ICU",
          rate_note: "£125/h",
          starts_at: standIn.fromNow(3 * HOUR),
        }),
        plan: { groups: [core.id], later: [], wider: { after_minutes: 15 } },
      },
    }),
  );
  const pro = await open(site.amara, "/open");
  const page = await open(site.admin, "/lists");

  await button(page, /^Urgent cover$/).click();
  await expectAccessible(page);
  await button(dialog(page, "Urgent cover"), "ICU").click();
  await expect(page.getByText("Core team now, everyone in 15 min")).toBeVisible();
  await expect(page.getByText("1 professional, then 2 more")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Publish").click();

  await expect(button(pro, "ICU")).toContainText("Starts in");
  const [list] = (await site.admin.api.listLists({ query: { status: "preferred" } })).items;
  expect(list).toMatchObject({
    title: "Urgent cover: ICU",
    deadline: list.shifts[0].starts_at,
    invited: { preferred: 1, wider: 0 },
    shifts: [{ ward: "ICU", rate_note: "£125/h" }],
  });
  expect(millis(list.wider_wave_at) - millis(list.published_at)).toBe(15 * MINUTE);
});

test("urgent cover works with no history, and all of it can be changed", async ({
  standIn,
  open,
}) => {
  const site = await staffedSite(standIn);
  const page = await open(site.admin, "/lists", { size: "small", theme: "dark" });
  await button(page, /^Urgent cover$/).click();
  await button(page, "Describe the shift").click();
  await typeShift(page, { ward: "Trauma", skill: site.skill.name });
  await button(page, "Continue").click();
  await button(page, "Tomorrow").first().click();
  await button(page, "More slots").click();
  await button(page, "More options").click();
  await page.getByRole("radio", { name: "Everyone" }).click();

  await field(page, "Title").fill("Two more for trauma");
  const deadline = await field(page, "Deadline date").inputValue();
  await field(page, "Deadline date").fill("2020-01-01");
  await button(page, "Publish").click();
  await expect(page.getByRole("alert").first()).toContainText(/deadline/i);
  await field(page, "Deadline date").fill(deadline);

  await page.context().setOffline(true);
  await expect(button(page, "Publish")).toBeDisabled();
  await expect(dialog(page, "Urgent cover")).toContainText("You're offline");
  await page.context().setOffline(false);
  await button(page, "Publish").click();

  await expect(dialog(page, "Urgent cover")).toBeHidden();
  expect((await site.admin.api.listLists()).items).toMatchObject([
    { title: "Two more for trauma", instant_booking: "everyone", shifts: [{ slots: 2 }] },
  ]);
  expect(await kindsTold(site.mei)).toEqual(["invite"]);
});
