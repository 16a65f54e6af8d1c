import { MINUTE } from "@wardwave/core";
import {
  ask,
  button,
  choose,
  dialog,
  earlier,
  group,
  kindsTold,
  staffedSite,
} from "./administrator";
import { expect, expectAccessible, test } from "./harness";

test("5. Wider wave", async ({ standIn, open }) => {
  const site = await staffedSite(standIn);
  const core = await site.group([site.amara], "Core team");
  const page = await earlier(standIn, MINUTE, async () => {
    const { id, posting_id } = await site.draft();
    const waiting = await open(site.admin, `/lists/${posting_id}`);
    await expect(waiting.getByText("This list is still a draft")).toBeVisible();
    await site.admin.api.publishList({
      id,
      body: { groups: [core.id], wider_wave_at: standIn.fromNow(MINUTE) },
    });
    await expect(waiting.getByText("Wave 1 of 2 · wider pool in 1 min")).toBeVisible();
    expect(await kindsTold(site.mei)).toEqual([]);
    return waiting;
  });

  await expect(page.getByText("Live · Open")).toBeVisible();
  await button(page, "Open to the wider pool").click();
  const wider = group(page, "Wider pool");
  await button(wider, "2 invited").click();
  await expect(wider).toContainText("Mei Lin");
  await expect(wider).toContainText("Tomás Reyes");
  expect(await kindsTold(site.mei)).toEqual(["invite"]);
});

test("the wave panel shows who answered, and reaches further step by step", async ({
  standIn,
  open,
}) => {
  const site = await staffedSite(standIn);
  await site.professional();
  const core = await site.group([site.amara, site.tomas], "Core team");
  await site.group([site.tomas, site.mei], "Regulars");
  const rare = await standIn.skill();
  const list = await site.publish({ shifts: [{}, { skill_id: rare.id }] }, { groups: [core.id] });
  const page = await open(site.admin, `/lists/${list.posting_id}`);
  await button(page, "Wave 1 of 2 · wider pool not scheduled").click();
  await expect(page.getByText(`is verified for ${rare.name}`)).toBeVisible();

  await ask(
    site.amara,
    list.shifts.find(({ skill_id }) => skill_id === site.skill.id),
  );
  await site.tomas.api.passList({ id: list.id });
  await button(group(page, "Core team"), "2 invited · 2 seen · 1 requested · 1 can't").click();
  await expect(group(page, "Core team")).toContainText("Amara OkaforRequestedTomás ReyesCan't");
  await expectAccessible(page);

  await button(page, "4 h").click();
  await button(page, "Schedule for").click();
  await expect(group(page, /^Wider pool/)).toContainText("Will reach 2 more professionals");

  await button(page, "Invite another group").click();
  await button(page, "Regulars").click();
  await expect(page.getByText("Will reach 1 more professional.")).toBeVisible();
  await page.getByRole("radio", { name: "Later" }).click();
  await expectAccessible(page);
  await button(page, "Schedule for").click();
  await expect(group(page, "Regulars")).toContainText(/in 1\d min/);
  expect(await kindsTold(site.mei)).toEqual([]);

  await choose(page, "Actions for Regulars", "Send now or move");
  await button(page, "Invite now").click();
  await expect(group(page, "Regulars")).toContainText("1 invited");

  await button(page, "Open to 1 professional now").click();
  await button(dialog(page, "Open to the wider pool?"), "Open now").click();
  await expect(group(page, /^Wider pool/)).toContainText("1 invited");
});
