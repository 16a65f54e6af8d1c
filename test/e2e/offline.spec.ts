import { SENTENCES } from "@wardwave/core";
import { button } from "./account-steps";
import { expect, expectAccessible, test } from "./harness";

const banner = (page) => page.getByRole("alert").filter({ hasText: SENTENCES.offline });

async function loadedFeed(standIn, open) {
  const site = await standIn.site();
  const professional = await site.professional();
  await site.publish({ shifts: [{ ward: "Day surgery", notes: "Bring your own lanyard" }] });
  const page = await open(professional, "/open");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("lanyard");
  return { site, professional, page };
}

test("10. Offline", async ({ standIn, open }) => {
  const { site, professional, page } = await loadedFeed(standIn, open);
  await page.context().setOffline(true);
  await expect(banner(page)).toContainText(/Last updated \w+ at \d\d:\d\d/);

  await button(page, /Day surgery/).click();
  await expect(page.getByText("Bring your own lanyard")).toBeVisible();
  await expect(button(page, "Request shift")).toBeDisabled();
  // The banner, the pass action and the request button each show it.
  await expect(page.getByText(SENTENCES.offline).filter({ visible: true })).toHaveCount(3);
  await expectAccessible(page);

  await site.publish({ shifts: [{ ward: "Posted meanwhile" }] });
  await page.context().setOffline(false);
  await expect(button(page, "Request shift")).toBeEnabled();
  await button(page, "Back").click();
  await expect(button(page, /Posted meanwhile/)).toBeVisible();
  expect((await professional.api.listMyRequests()).items).toEqual([]);
});

test("the last data is there after a restart with only the server out of reach", async ({
  standIn,
  open,
}) => {
  const { page } = await loadedFeed(standIn, open);
  // A phone has the app's own files, so only they still load.
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await expect(button(page, /Day surgery/)).toBeVisible();
  await expect(banner(page)).toContainText("Last updated");
  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
});
