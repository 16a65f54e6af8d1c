/** A shift always opens: from a link, from the cache, offline, and after it has gone. */

import { HOUR, millis, SENTENCES } from "@wardwave/core";
import { expect, expectAccessible, test } from "./harness";
import { button, card, hours, row, scene, shown, untilLive } from "./professional-scene";

const IPHONE = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148";

test("an emailed link opens through sign-in, and a phone is offered the app", async ({
  standIn,
  open,
}) => {
  const { me, post, assignMe } = await scene(standIn);
  const { ids } = await post({ Theatres: {} });
  await assignMe(ids.Theatres);
  await standIn.settle();
  const mail = () => standIn.senders.email.sentTo(me);
  const [link] = mail().flatMap(({ body }) => body.match(/\/shifts\/\S+/) ?? []);

  const page = await open(null, link, { userAgent: IPHONE });
  await page.getByLabel("Email address").fill(me.email);
  await button(page, "Send code").click();
  const code = () => mail().flatMap(({ title }) => title.match(/^\d{6}/) ?? [])[0];
  await expect.poll(code).toBeDefined();
  await page.getByLabel("Sign-in code").fill(String(code()));

  await expect(card(page, "Your request")).toContainText("The hospital assigned this shift to you");
  await expectAccessible(page);
  const handedOver = page.waitForRequest(/^wardwave:/);
  await button(page, "Open in the app").click({ noWaitAfter: true });
  expect((await handedOver).url()).toBe(`wardwave://app/shifts/${ids.Theatres}`);
});

test("a shift opens from its row before the server answers, and offline", async ({
  standIn,
  open,
}) => {
  const { me, post } = await scene(standIn);
  const { ids } = await post({ Trauma: { notes: "Two lists" }, Cardiac: { notes: "One bypass" } });
  const page = await open(me, "/open");
  await untilLive(page);

  await page.route(`**/shifts/${ids.Trauma}`, () => {});
  await row(page, "Trauma").click();
  await expect(shown(page, "Two lists")).toBeVisible();
  await button(page, "Back").click();

  await page.context().setOffline(true);
  await row(page, "Cardiac").click();
  await expect(shown(page, "One bypass")).toBeVisible();
  await expect(shown(page, /^Last updated .* at \d\d:\d\d$/)).toBeVisible();
  await expect(button(page, "Request shift")).toBeDisabled();
  await expect(shown(page, SENTENCES.offline).last()).toBeInViewport();
  await expectAccessible(page);
});

test("a link to a shift that has gone says why, and offers others", async ({ standIn, open }) => {
  const { me, admin, post, assignRival } = await scene(standIn);
  const { ids } = await post({ Over: {}, Started: {}, Closed: {}, Filled: {}, Cancelled: {} });
  const later = hours(9, "08:00", "16:00");
  await post({ Later: later }, { deadline: later.starts_at });
  await assignRival(ids.Filled);
  await admin.cancelShift({ id: ids.Cancelled });
  const { list } = await post({ Withdrawn: {} });
  await admin.cancelList({ id: list.id });

  const page = await open(me, `/lists/${list.posting_id}`);
  await expect(shown(page, "Nothing on this list is open to you now")).toBeVisible();
  await expectAccessible(page);

  // Only this device's clock moves, as other tests share the server's.
  await page.clock.setSystemTime(millis(hours(1, "08:00", "16:00").starts_at) + HOUR);
  for (const [id, sentence] of [
    [ids.Filled, "This shift has been filled."],
    [ids.Closed, "Requests for this shift have closed."],
    [ids.Started, "This shift has already started."],
    [ids.Over, "This shift is over."],
    [ids.Cancelled, "The hospital cancelled this shift."],
  ] as const) {
    await page.goto(`/app/shifts/${id}`);
    await expect(shown(page, sentence)).toBeInViewport();
    await expect(row(card(page, "Other shifts you can take"), "Later")).toBeVisible();
    await expect(button(page, "Request shift")).toBeHidden();
  }
  await expectAccessible(page);
});
