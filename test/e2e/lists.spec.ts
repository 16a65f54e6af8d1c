import { DAY, dayLabel, HOUR } from "@wardwave/core";
import type { StandIn } from "../stand-in";
import {
  ask,
  button,
  choose,
  dialog,
  group,
  kindsTold,
  staffedSite,
  waitForPinnedRows,
} from "./administrator";
import { expect, expectAccessible, test } from "./harness";

/** One posting, preferred at each hospital, where the first needs 1 person, the second 2, and so on. */
async function region(standIn: StandIn, size: number) {
  const skill = await standIn.skill();
  const hospitals = await Promise.all(Array.from({ length: size }, () => standIn.hospital()));
  const admin = await standIn.admin(hospitals);
  const amara = await standIn.professional(hospitals, [skill], { name: "Amara Okafor" });
  const shift = standIn.shift(skill);
  const { id, lists } = await admin.api.createPosting({
    body: {
      title: "Theatres, week 2",
      deadline: standIn.fromNow(2 * DAY),
      lists: hospitals.map((hospital, index) => ({
        hospital_id: hospital.id,
        shifts: [{ ...shift, slots: index + 1 }],
      })),
    },
  });
  const plans = lists.map(async (list) => {
    const core = await admin.api.createGroup({
      body: { hospital_id: list.hospital_id, name: "Core team" },
    });
    return { id: list.id, groups: [core.id] };
  });
  await admin.api.publishPosting({ id, body: { lists: await Promise.all(plans) } });
  return {
    id,
    lists,
    admin,
    amara,
    skill,
    names: hospitals.map(({ name }) => name),
    day: dayLabel(shift.starts_at, "Europe/London"),
  };
}

test("Lists shows every gap of twelve hospitals, live, and a cell opens its shifts", async ({
  standIn,
  open,
}) => {
  const { admin, lists, skill, names, day } = await region(standIn, 12);
  const page = await open(admin, "/lists");
  await expect(button(page, "Unfilled: 78")).toBeVisible();
  await expect(button(page, `${names[11]}, ${day}: 12 unfilled`)).toBeVisible();
  await expect(button(page, `${names[0]}, ${day}`)).toBeHidden();

  const shift = standIn.shift(skill, { ward: "ICU", starts_at: standIn.fromNow(3 * HOUR) });
  await admin.api.postUrgentCover({ body: { hospital_id: lists[1]?.hospital_id ?? "", shift } });
  await expect(button(page, "Next 24 h: 1")).toBeVisible();
  await expect(button(page, /1 unfilled, urgent/)).toBeVisible();
  const [urgent, theatres] = [button(page, "Urgent cover: ICU"), button(page, "Theatres, week 2")];
  await expect(async () =>
    expect((await urgent.boundingBox())?.y).toBeLessThan((await theatres.boundingBox())?.y ?? 0),
  ).toPass();
  await expectAccessible(page);

  await button(page, "Filter by title or status").click();
  await choose(page, "Status: Any status", "Preferred");
  await expect(urgent).toBeHidden();
  await page.getByRole("textbox", { name: "Search titles" }).fill("maternity");
  await button(page, "Show all lists").click();
  await expect(urgent).toBeVisible();

  await button(page, "7 more hospitals, 7 with gaps").click();
  await button(page, `${names[0]}, ${day}: 1 unfilled`).click();
  await expect(group(page, `${names[0]} · Theatre 2`)).toContainText("0/1 filled");
  await expectAccessible(page);

  await page.goBack();
  await choose(page, "Hospital: All", names[2] ?? "");
  await expect(button(page, "Unfilled: 3")).toBeVisible();
  await expect(urgent).toBeHidden();
});

test("at a desk, a list sits beside Lists and is run for one hospital or all", async ({
  standIn,
  open,
}) => {
  const { id, admin, amara, lists, names } = await region(standIn, 3);
  const page = await open(admin, "/lists", { size: "desk" });
  await expect(page.getByRole("heading", { name: "Theatres, week 2" })).toBeVisible();

  await button(page, "wider pool not scheduled").click();
  await button(page, "Open to the wider pool now").click();
  await button(page, "Open now").click();
  await expect(button(dialog(page, "Waves"), "Open · 1 invite")).toHaveCount(3);
  await page.keyboard.press("Escape");
  expect(await kindsTold(amara)).toEqual(["invite"]);

  await ask(amara, lists[1]?.shifts[0]);
  await button(page, "Confirm Amara").click();
  await expect(button(page, "All 1/6")).toBeVisible();
  await expect(button(page, "Unfilled: 5")).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await choose(page, "List actions", "Export as CSV");
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);

  await button(page, `${names[1]} 1/2`).click();
  await choose(page, "List actions", `Cancel at ${names[1]}`);
  await button(page, "Cancel 1 shift").click();
  await button(page, "All 0/4").click();

  const deadline = standIn.fromNow(DAY).slice(0, 10);
  await choose(page, "List actions", "Edit list");
  await page.getByLabel("Deadline date").fill(deadline);
  await page.getByLabel("Deadline time").fill("18:00");
  await button(page, "Save changes").click();
  await expect(dialog(page, "Edit list")).toBeHidden();
  const moved = (await admin.api.getPosting({ id })).lists.map((list) =>
    list.deadline.startsWith(deadline),
  );
  expect(moved).toEqual([true, false, true]);

  await choose(page, "List actions", "Cancel whole list");
  await button(page, "Cancel 2 shifts").click();
  await expect(button(page, "Unfilled: 0")).toBeVisible();
});

test("the queue confirms several at once, and names any that it could not", async ({
  standIn,
  open,
}) => {
  const site = await staffedSite(standIn);
  const { shifts } = await site.publish({
    shifts: [
      { ward: "Recovery", starts_at: standIn.fromNow(3 * DAY) },
      { ward: "Trauma", starts_at: standIn.fromNow(3 * DAY + HOUR) },
      { ward: "Maternity", starts_at: standIn.fromNow(5 * DAY) },
    ],
  });
  await ask(site.amara, shifts[0]);
  await ask(site.tomas, shifts[0]);
  await ask(site.amara, shifts[1]);
  await ask(site.mei, shifts[2]);
  const page = await open(site.admin, "/lists", { theme: "dark" });
  await button(page, "To decide: 4").click();
  await waitForPinnedRows(page);

  await button(page, "Tick the first to ask").click();
  await expect(button(page, "Confirm 2 requests")).toBeVisible();
  await group(page, "Trauma").getByRole("checkbox").click();
  await expectAccessible(page);
  await button(page, "Confirm 3 requests").click();
  await button(page, "Confirm and decline 1").click();

  await expect(dialog(page, "1 could not be confirmed")).toContainText(
    "Amara Okafor, TraumaThey have another confirmed shift",
  );
  await button(page, "Done").click();
  await expect(group(page, "Mei Lin")).toContainText("Confirmed");
  await expect(group(page, "Tomás Reyes")).toContainText("Declined");
  await expect(group(page, "Trauma")).toContainText("No longer free");
  await page.goBack();
  await expect(button(page, "To decide: 0")).toBeVisible();
});
