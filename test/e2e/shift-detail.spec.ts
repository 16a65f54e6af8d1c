/** Shift detail for a professional who is deciding whether to ask for it. */

import { SENTENCES } from "@wardwave/core";
import { expect, expectAccessible, test } from "./harness";
import {
  button,
  card,
  hours,
  LONG_NOTE,
  overtake,
  row,
  scene,
  shown,
  untilLive,
} from "./professional-scene";

test("it shows every fact on the hospital's clock, and what changed since the last look", async ({
  standIn,
  open,
}) => {
  const { site, me, admin, post, assignRival } = await scene(standIn, {
    timezone: "America/Chicago",
  });
  const directions = { phone: "312 555 0100", address: "1 Lake Drive", report_to: "The ICU desk" };
  await admin.editHospital({ id: site.hospital.id, body: directions });
  const clocksGoBack = { starts_at: "2032-11-07T01:00:00Z", ends_at: "2032-11-07T14:00:00Z" };
  const { ids } = await post({ ICU: { ...clocksGoBack, slots: 3, notes: LONG_NOTE } });

  const page = await open(me, `/shifts/${ids.ICU}`, { size: "small", theme: "dark" });
  await expect(page.getByRole("heading", { name: site.skill.name })).toBeVisible();
  await expect(shown(page, `${site.hospital.name} · ICU`)).toBeVisible();
  await expect(card(page, "Times")).toContainText(
    /Sat 6 Nov – Sun 7 Nov · Overnight.*20:00 – 08:00.*13 h.*Chicago time.*clocks go back 1 h/,
  );
  await expect(card(page, "Rate: £110/h")).toBeVisible();
  await expect(shown(page, LONG_NOTE)).toBeVisible();
  await expect(shown(page, /^Requests close .* Chicago time$/)).toBeVisible();
  await expect(card(page, "Getting there")).toContainText(/1 Lake Drive.*The ICU desk.*555 0100/);
  await expectAccessible(page);

  await untilLive(page);
  await assignRival(ids.ICU);
  await expect(card(page, "Slots left: 2 of 3")).toBeVisible();
  await admin.editShift({ id: ids.ICU, body: { rate_note: "£125/h" } });
  await expect(card(page, "Rate: was £110/h, now £125/h")).toBeVisible();
  await expect.poll(async () => (await me.api.getShift({ id: ids.ICU })).was).toBeNull();
  await expectAccessible(page);
  await expect(card(page, "What changed")).toBeVisible();

  await button(page, "Back").click();
  await expect(row(page, "ICU")).not.toContainText(/New|Changed/);
});

test("a note outlasts a failure, and a request shows its progress to the end", async ({
  standIn,
  open,
}) => {
  const { me, admin, post } = await scene(standIn);
  const { ids } = await post({ Theatres: {} });
  const page = await open(me, `/shifts/${ids.Theatres}`, { size: "small" });
  const note = page.getByLabel("Note for the hospital");
  const progress = card(page, "Your request");

  await button(page, "Add a note").click();
  await note.fill(`${LONG_NOTE}!`);
  await expect(shown(page, "At most 500 characters")).toBeVisible();
  await expect(button(page, "Request shift")).toBeDisabled();
  await note.fill(LONG_NOTE);
  await page.route("**/requests", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, "Request shift").click();
  await expect(shown(page, SENTENCES.serverError)).toBeVisible();
  await expect(note).toHaveValue(LONG_NOTE);
  await expectAccessible(page);

  await button(page, "Request shift").click();
  await expect(progress).toContainText(/Requested.* at \d\d:\d\d.*Zoë.*Waiting for the hospital/);
  await expectAccessible(page);

  await admin.editShift({ id: ids.Theatres, body: hours(0, "10:00", "18:00") });
  await expect(card(page, "What changed")).toContainText(/08:00–16:00.*10:00–18:00/);
  await expectAccessible(page);
  await button(page, "Acknowledge change").click();
  await expect(card(page, "What changed")).toBeHidden();

  await button(page, "Withdraw").click();
  await button(page, "Withdraw request").click();
  await expect(progress).toContainText("Withdrawn");
  await button(page, "Request shift").click();
  await expect(button(page, "Withdraw")).toBeVisible();

  const { my_request } = await me.api.getShift({ id: ids.Theatres });
  await admin.declineRequest({ id: String(my_request?.id), body: { reason: "Covered in house" } });
  await expect(progress).toContainText(/Declined.*Covered in house/);
  await expectAccessible(page);
});

test("8. Overlap refused", async ({ standIn, open }) => {
  const { me, post, assignMe } = await scene(standIn);
  const { ids } = await post({ Day: hours(0, "08:00", "16:00"), Late: hours(0, "14:00", "22:00") });
  const page = await open(me, `/shifts/${ids.Late}`);

  await overtake(page, "/requests", () => assignMe(ids.Day));
  const reply = page.waitForResponse("**/requests");
  await button(page, "Request shift").click();
  expect(await (await reply).json()).toMatchObject({ code: "overlap" });
  await expect(button(page, "Request shift")).toBeHidden();
  await expect(shown(page, "This shift overlaps one of your confirmed shifts.")).toBeVisible();
  await expect(card(page, "Around this shift")).toContainText("Clash");
  await expectAccessible(page);

  await button(page, "See the clashing shift").click();
  await expect(card(page, "Times")).toContainText(/08:00 – 16:00.*Confirmed/);
  await page.goBack();
  await expect(card(page, "Times")).toContainText("14:00 – 22:00");
});

test("short rest warns, and instant booking still confirms at once", async ({ standIn, open }) => {
  const { me, post, assignMe } = await scene(standIn, { phone: "+44 (0)20 7946 0100 ext. 12" });
  const { ids: near } = await post({
    Day: hours(1, "08:00", "14:00"),
    Next: hours(2, "14:00", "20:00"),
  });
  await assignMe(near.Day);
  await me.api.requestShift({ body: { shift_id: near.Next } });
  const { ids } = await post({ ICU: hours(1, "20:00", "08:00") }, { instant_booking: "everyone" });

  const page = await open(me, `/shifts/${ids.ICU}`, { theme: "dark" });
  const around = card(page, "Around this shift");
  await expect(around).toContainText(/6 h rest before.*Confirmed · Day.*Requested · Next/);
  await expect(around).toContainText("6 h confirmed that week, or 18 h with this shift.");
  await expectAccessible(page);

  await button(page, "Book now").click();
  await expect(shown(page, SENTENCES.contactHospital)).toBeVisible();
  await expect(button(page, "Withdraw")).toBeHidden();
  await expect(around).toContainText("18 h confirmed that week, including this shift.");
  await expectAccessible(page);

  const dialled = page.waitForRequest(/^tel:/);
  await button(page, /^Call Hospital/).click({ noWaitAfter: true });
  expect((await dialled).url()).toBe("tel:+442079460100,12");
});

test("new terms or a lost last slot between a tap and its reply are said plainly", async ({
  standIn,
  open,
}) => {
  const { me, admin, post, assignRival } = await scene(standIn);
  const { ids } = await post({ Trauma: {}, Cardiac: {} });
  const page = await open(me, `/shifts/${ids.Trauma}`);

  const rate_note = "£90/h, or £100/h after midnight";
  await overtake(page, "/requests", () => admin.editShift({ id: ids.Trauma, body: { rate_note } }));
  await button(page, "Request shift").click();
  await expect(shown(page, "The hospital has just changed this shift.")).toBeVisible();
  await expect(card(page, `Rate: was £110/h, now ${rate_note}`)).toBeVisible();
  await expectAccessible(page);

  await overtake(page, "/requests", () => assignRival(ids.Trauma));
  await button(page, "Request shift").click();
  await expect(shown(page, "Someone else got the last slot just before you.")).toBeVisible();
  await expectAccessible(page);
  await row(card(page, "Other shifts you can take"), "Cardiac").click();
  await expect(button(page, "Request shift")).toBeEnabled();
});
