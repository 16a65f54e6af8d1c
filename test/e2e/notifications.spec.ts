import { button, heading } from "./account-steps";
import { expect, expectAccessible, test } from "./harness";

/** Both invitations arrive as live events, after the empty inbox has rendered. */
async function openInboxWithTwoInvitations(standIn, open) {
  const site = await standIn.site();
  const page = await open(await site.professional(), "/notifications");
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await site.publish({ title: "Older list" });
  await site.publish({ title: "Newer list" });
  await expect(page.getByRole("tab", { name: "Notifications, 2 new" })).toBeVisible();
  return page;
}

test("the inbox shows the newest notification first", async ({ standIn, open }) => {
  const page = await openInboxWithTwoInvitations(standIn, open);

  // FlashList positions rows absolutely, so DOM order is not display order.
  await expect(async () => {
    const newerBounds = await button(page, /Newer list/).boundingBox();
    const olderBounds = await button(page, /Older list/).boundingBox();
    expect(newerBounds.y).toBeLessThan(olderBounds.y);
  }).toPass({ timeout: 20_000 });
  await expectAccessible(page);
});

test("opening a notification marks only that one as read", async ({ standIn, open }) => {
  const page = await openInboxWithTwoInvitations(standIn, open);

  await button(page, /Newer list/).click();
  await expect(heading(page, "Newer list")).toBeVisible();
  await page.goBack();

  await expect(page.getByText("Invitation: Newer list")).toHaveCSS("font-family", /Regular/);
  await expect(page.getByText("Invitation: Older list")).toHaveCSS("font-family", /SemiBold/);
});

test("Mark all read clears the tab's badge", async ({ standIn, open }) => {
  const page = await openInboxWithTwoInvitations(standIn, open);

  await button(page, "Mark all read").click();

  await expect(page.getByRole("tab", { name: "Notifications", exact: true })).toBeVisible();
});
