/** Open shifts, and an invitation's view of one list. */

import { HOUR, iso, localDate, MINUTE, millis, SENTENCES } from "@wardwave/core";
import { expect, expectAccessible, test } from "./harness";
import { button, card, hours, overtake, row, scene, shown, untilLive } from "./professional-scene";

test("4. Filtering", async ({ standIn, open }) => {
  const { site, post } = await scene(standIn);
  const { ids } = await post({ Theatres: {} });
  const outsider = await standIn.professional([await standIn.hospital()], [site.skill]);

  const page = await open(outsider, `/shifts/${ids.Theatres}`);
  await expect(shown(page, "This shift isn't open to you")).toBeVisible();
  await expectAccessible(page);

  await button(page, "See open shifts").click();
  await expect(shown(page, SENTENCES.noOpenShifts)).toBeVisible();
  await expect(row(page, "Theatres")).toBeHidden();
  await expect(shown(page, "Awaiting verification")).toBeHidden();

  // A claim to the hospital shows nothing either, until it is verified.
  await outsider.api.editMe({ body: { hospital_ids: [site.hospital.id] } });
  await expect(shown(page, "Awaiting verification")).toBeVisible();
  await expect(shown(page, SENTENCES.noOpenShifts)).toBeVisible();
  await expectAccessible(page);
});

test("6. Request, in two taps from Open shifts", async ({ standIn, open }) => {
  const { me, admin, post } = await scene(standIn);
  const { ids } = await post({ Theatres: {} });
  const page = await open(me, "/open");
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => counter.count++, true);
    return counter;
  });

  await row(page, "Theatres").click();
  await button(page, "Request shift").click();
  await expect(button(page, "Withdraw")).toBeVisible();

  expect(await taps.jsonValue()).toEqual({ count: 2 });
  expect((await me.api.getShift({ id: ids.Theatres })).my_request?.status).toBe("pending");
  expect((await admin.listNotifications()).items).toMatchObject([{ kind: "request_received" }]);
});

test("one feed covers every hospital, marks its rows and can be filtered", async ({
  standIn,
  open,
}) => {
  const [north, river] = [await scene(standIn), await scene(standIn)];
  const sites = [north.site, river.site];
  const me = await standIn.professional(
    sites.map(({ hospital }) => hospital),
    sites.map(({ skill }) => skill),
  );
  const soon = standIn.shift(north.site.skill, { starts_at: standIn.fromNow(3.5 * HOUR) });
  const groups = [(await north.site.group([me])).id];
  await north.post({ Trauma: { ...soon, ward: "Trauma", slots: 2 } }, {}, { groups });
  const night = hours(2, "20:00", "08:00");
  await river.post({ ICU: night });

  const page = await open(me, "/open");
  await expect(row(page, "Trauma")).toContainText(/Starts in 3 h.*Early invite.*New.*2 slots left/);
  await expect(row(page, "ICU")).toContainText("20:00–08:00 +1 12 h");
  await expect(page.getByRole("heading", { name: /^(today|tomorrow) · / })).toBeVisible();
  await expectAccessible(page);

  await button(page, "Hospital: All hospitals").click();
  await page.getByRole("dialog").getByText(river.site.hospital.name).click();
  await expect(shown(page, "1 shift matches")).toBeVisible();
  await expect(row(page, "Trauma")).toBeHidden();

  await button(page, "Dates: Any date").click();
  await shown(page, "Next 7 days").click();
  await expect(shown(page, "No shifts match these filters")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Clear filters").click();

  await button(page, "Filters").click();
  await button(page, north.site.skill.name).click();
  await expect(button(page, "Show 1 shift")).toBeVisible();
  await button(page, "Clear all").click();
  await page.getByLabel("From", { exact: true }).fill(localDate(night.starts_at, "Europe/London"));
  await expectAccessible(page);
  await button(page, "Show 1 shift").click();
  await expect(row(page, "ICU")).toBeVisible();
  await expect(page).toHaveURL(/\/open\?from=[\d-]+$/);
});

test("counts are patched live, and only new work or new terms are read again", async ({
  standIn,
  open,
}) => {
  const { me, admin, post, assignRival } = await scene(standIn);
  const page = await open(me, "/open");
  await untilLive(page);
  const { ids } = await post({ Theatres: { slots: 2 } });
  await expect(row(page, "Theatres")).toContainText("2 slots left");
  await admin.editShift({ id: ids.Theatres, body: { rate_note: "£125/h" } });
  await expect(row(page, "Theatres")).toContainText(/£125\/h.*Changed/);

  const reads: string[] = [];
  page.on("request", (call) => call.url().includes("/shifts") && reads.push(call.url()));
  await assignRival(ids.Theatres);
  await expect(row(page, "Theatres")).toContainText("1 slot left");
  const last = await assignRival(ids.Theatres);
  await expect(shown(page, SENTENCES.noOpenShifts)).toBeVisible();
  await admin.releaseRequest({ id: last.id });
  await expect(row(page, "Theatres")).toContainText("1 slot left");
  expect(reads).toEqual([]);
});

test("an invitation takes a pass, or several requests with a result for each", async ({
  standIn,
  open,
}) => {
  const { me, admin, post, assignRival } = await scene(standIn);
  const { ids } = await post({ Trauma: {}, Cardiac: {}, Neuro: {}, Eyes: {} }, { title: "March" });
  await post({ Elsewhere: {} });
  const page = await open(me, `/shifts/${ids.Trauma}`);

  await button(page, new RegExp(SENTENCES.pass)).click();
  await expect(card(page, "More from this list")).toContainText("You passed on this list");
  expect((await me.api.getShift({ id: ids.Trauma })).invite?.passed_at).toBeTruthy();

  await button(page, /3 more shifts that you can request/).click();
  await expect(page.getByRole("heading", { name: "March", exact: true })).toBeVisible();
  await expect(shown(page, /^Requests close /)).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(4);
  await button(page, "Select all").click();
  await page.getByRole("checkbox", { name: "Select Eyes" }).click();
  await expectAccessible(page);

  await overtake(page, "/requests/batch", async () => {
    await assignRival(ids.Cardiac);
    await admin.editShift({ id: ids.Neuro, body: { rate_note: "£90/h" } });
  });
  await button(page, "Request 3 shifts").click();
  const results = page.getByRole("dialog", { name: "1 of 3 went through" });
  await expect(results).toContainText(
    /Cardiac.*got the last slot.*Neuro.*just changed this shift.*Trauma.*Requested/,
  );
  await expectAccessible(page);
  await button(results, "Done").click();
  await expect(row(page, "Trauma")).toContainText("Requested");
  await expect(row(page, "Cardiac")).toBeHidden();
  await expectAccessible(page);
});

test("a long feed loads as it scrolls, and mounts only the rows in view", async ({
  standIn,
  open,
}) => {
  const { me, site } = await scene(standIn);
  const first = millis(hours(0, "08:00", "16:00").starts_at);
  const shifts = Array.from({ length: 450 }, (_, place) => ({
    ward: `Bay ${place + 1}`,
    starts_at: iso(first + place * 30 * MINUTE),
  }));
  await site.publish({ shifts });
  const lastDay = localDate(first + 449 * 30 * MINUTE, site.hospital.timezone);

  // The last day is beyond the first page, so only the server can find it.
  const page = await open(me, `/open?from=${lastDay}`);
  await expect(button(page, /Bay 4\d\d /).first()).toBeVisible();
  await button(page, /^Clear From/).click();
  await expect(shown(page, "200+ shifts match")).toBeVisible();

  await row(page, "Bay 1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(row(page, "Bay 450")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(shown(page, "450 shifts match")).toBeVisible();
  expect(await button(page, /Bay \d+ /).count()).toBeLessThan(40);
});
