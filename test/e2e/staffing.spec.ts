import { button, heading } from "./account-steps";
import { expect, expectAccessible, test } from "./harness";

async function claimant(standIn, hospital, skills) {
  const professional = await standIn.professional();
  await professional.api.editMe({
    body: { hospital_ids: [hospital.id], skill_ids: skills.map(({ id }) => id) },
  });
  return professional;
}

async function choose(page, menu, name) {
  await button(page, menu).click();
  await page.getByRole("menuitem", { name }).click();
}

test("2. Verification", async ({ standIn, open }) => {
  const { admin, hospital, skill } = await standIn.site();
  const page = await open(admin, "/verification");
  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  const professional = await claimant(standIn, hospital, [skill]);

  await expect(page.getByRole("tab", { name: "Verification, 1 new" })).toBeVisible();
  await expect(page.getByText(professional.name)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Approve all").click();
  await expect(page.getByText("Nobody is waiting")).toBeVisible();

  const verified = [{ status: "verified" }];
  expect(await professional.api.getMe()).toMatchObject({ skills: verified, rights: verified });
  expect((await professional.api.listNotifications()).items).toMatchObject([
    { kind: "verification" },
  ]);
});

test("one claim is approved, one rejected with a reason, and one taken back", async ({
  standIn,
  open,
}) => {
  const { admin, hospital, skill } = await standIn.site();
  const professional = await claimant(standIn, hospital, [skill]);
  const page = await open(admin, "/verification", { size: "small", theme: "dark" });
  const sheet = page.getByRole("dialog");

  await choose(page, "Decide on Admitting rights", "Approve only this");
  await expect(button(page, "Approve")).toBeVisible();
  await button(page, "Reject").click();
  await expect(sheet).toContainText("A skill counts at every hospital");
  await button(sheet, "Reject").click();
  await expect(sheet).toContainText("Say why");
  await expectAccessible(page);
  await page.getByLabel("Reason").fill("Not on the specialist register");
  await button(sheet, "Reject").click();

  await page.getByRole("radio", { name: "Verified" }).click();
  await choose(page, "Decide on Admitting rights", "Take back");
  await page.getByLabel("Reason").fill("Left in March");
  await button(sheet, "Take back").click();
  await expect(page.getByText("Nobody is verified yet")).toBeVisible();
  expect(await professional.api.getMe()).toMatchObject({
    skills: [{ status: "rejected", reason: "Not on the specialist register" }],
    rights: [{ status: "rejected", reason: "Left in March" }],
  });
});

test("a group is created, filled by search, renamed and deleted", async ({ standIn, open }) => {
  const site = await standIn.site();
  await site.professional({ name: "Siobhán Walsh" });
  await site.professional({ name: "Mei Lin" });
  const page = await open(site.admin, "/groups");

  await button(page, "New group").click();
  await page.getByLabel("Group name").fill("Core team");
  await expectAccessible(page);
  await button(page, "Create group").click();

  await button(page, "Add members").click();
  await page.getByRole("checkbox", { name: "Mei Lin" }).click();
  await page.getByLabel("Search professionals").fill("siobhan");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await page.getByRole("checkbox").click();
  await expect(page.getByText("Core team · 2 members")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Done").click();

  await button(page, "Remove Mei Lin").click();
  await choose(page, "Group actions", "Rename");
  await page.getByLabel("Group name").fill("Regulars");
  await page.keyboard.press("Enter");
  await expect(heading(page, "Regulars")).toBeVisible();
  await expectAccessible(page);
  expect((await site.admin.api.listGroups()).items).toMatchObject([
    { name: "Regulars", members: [{ name: "Siobhán Walsh" }] },
  ]);

  await choose(page, "Group actions", "Delete");
  await expect(page.getByText("It has 1 member.")).toBeVisible();
  await button(page, "Delete group").click();
  await expect(page.getByText("No preferred groups yet")).toBeVisible();
  await expectAccessible(page);
});
