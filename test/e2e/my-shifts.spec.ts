/** My shifts, and the calendar files that a browser downloads. */

import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import ICAL from "ical.js";
import { expect, expectAccessible, test } from "./harness";
import { button, card, hours, row, scene, shown, untilLive } from "./professional-scene";

async function download(page: Page, label: string) {
  const file = page.waitForEvent("download");
  await button(page, label).click();
  const calendar = ICAL.Component.fromString(await readFile(await (await file).path(), "utf8"));
  const event = new ICAL.Event(calendar.getAllSubcomponents("vevent")[0]);
  return {
    uid: event.uid,
    start: event.startDate.toJSDate().toISOString(),
    status: event.component.getFirstPropertyValue("status"),
  };
}

test("a shift moves through My shifts, and its calendar event follows", async ({
  standIn,
  open,
}) => {
  const { me, admin, post } = await scene(standIn, { phone: "020 7946 0100" });
  const [first, moved] = [hours(0, "08:00", "16:00"), hours(0, "10:00", "18:00")];
  const { ids } = await post({ Theatres: first });
  const request = await me.api.requestShift({ body: { shift_id: ids.Theatres } });
  const page = await open(me, "/my-shifts");
  await untilLive(page);
  await expect(row(page, "Theatres")).toContainText("Requested");
  await expect(button(page, "Add to calendar")).toBeHidden();

  await admin.confirmRequest({ id: request.id });
  await expect(shown(page, "No requests are waiting")).toBeVisible();
  await page.getByRole("radio", { name: "Confirmed" }).click();
  const added = await download(page, "Add to calendar");
  expect(added).toMatchObject({ start: first.starts_at, status: "CONFIRMED" });
  await expect(button(page, "Added to calendar")).toBeVisible();

  await admin.editShift({ id: ids.Theatres, body: moved });
  await page.reload();
  await expect(button(page, "Update calendar")).toBeVisible();
  await expectAccessible(page);
  await row(page, "Theatres").click();
  await expect(card(page, "What changed")).toContainText(/08:00–16:00.*10:00–18:00/);
  await expectAccessible(page);
  await button(page, "Acknowledge change").click();
  expect(await download(page, "Update calendar")).toEqual({ ...added, start: moved.starts_at });

  await admin.releaseRequest({ id: request.id, body: { reason: "The list was stood down" } });
  await expect(card(page, "Your request")).toContainText(/released you.*The list was stood down/);
  await expect(button(page, "Remove from calendar")).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole("radio", { name: "Past" }).click();
  await expect(row(page, "Theatres")).toContainText("Released");
  const removed = await download(page, "Remove from calendar");
  expect(removed).toMatchObject({ uid: added.uid, status: "CANCELLED" });
  await expect(button(page, "Remove from calendar")).toBeHidden();
});
