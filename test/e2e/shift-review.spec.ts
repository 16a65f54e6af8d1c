import { DAY, HOUR, iso, MINUTE, millis } from "@wardwave/core";
import { ask, assign, button, earlier, group, staffedSite } from "./administrator";
import { expect, expectAccessible, test } from "./harness";

const LONG_NOTE = "I can stay late if the list overruns, and I know the new machines. "
  .repeat(8)
  .slice(0, 500);

test("a requester's card says enough to choose without phoning", async ({ standIn, open }) => {
  const site = await staffedSite(standIn);
  const core = await site.group([site.amara], "Core team");
  await earlier(standIn, 5 * DAY, async () =>
    assign(site, site.amara, (await site.publish()).shifts[0]),
  );
  const list = await site.publish({}, { groups: [core.id] });
  await site.admin.api.publishList({ id: list.id, body: { wide: true } });
  const { shift_id } = await ask(site.amara, list.shifts[0], LONG_NOTE);
  await ask(site.tomas, list.shifts[0]);
  await ask(site.mei, list.shifts[0]);
  const page = await open(site.admin, `/shifts/${shift_id}`, { size: "small", theme: "dark" });

  const facts = [
    "GMC 7012345",
    site.skill.name,
    "Preferred wave · Core team",
    "Worked here1 shift",
    /Asked\w+ at \d\d:\d\d/,
    LONG_NOTE,
  ];
  for (const fact of facts) await expect(group(page, "Amara Okafor")).toContainText(fact);
  await expect(group(page, "Mei Lin")).toContainText("Wider pool");
  await expect(group(page, "Amara Okafor")).toContainText(
    "Last slot: confirming declines 2 others.",
  );

  const start = millis(list.shifts[0]?.starts_at ?? 0);
  const { shifts } = await site.publish({
    shifts: [{ starts_at: iso(start - 16 * HOUR) }, { starts_at: iso(start + HOUR) }],
  });
  await assign(site, site.mei, shifts[0]);
  await assign(site, site.tomas, shifts[1]);
  await expect(group(page, "Mei Lin")).toContainText("8 h rest before");
  await expect(group(page, "Tomás Reyes")).toContainText("No longer free");
  await expect(button(page, "Confirm Tomás")).toBeDisabled();
  await expectAccessible(page);

  await button(page, "Decline Mei").click();
  await page.getByRole("textbox", { name: "Reason" }).fill(`${LONG_NOTE}!`);
  await button(page, "Decline request").click();
  await expect(page.getByText("At most 500 characters")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Reason" }).fill("Too little rest");
  await button(page, "Decline request").click();
  await expect(group(page, "Mei Lin")).toContainText("Reason: Too little rest");

  await button(page, "Confirm Amara").click();
  await button(page, "Confirm and decline 1").click();
  await expect(group(page, "History")).toContainText("Confirmed Amara Okafor");
  await expect(group(page, "Tomás Reyes")).toContainText("Declined: shift filled");
});

test("a confirmed person's card flags whatever needs a word with them", async ({
  standIn,
  open,
}) => {
  const site = await staffedSite(standIn);
  const id = await earlier(standIn, HOUR, async () => {
    const [shift] = (await site.publish({ shifts: [{ slots: 3, notes: LONG_NOTE }] })).shifts;
    await assign(site, site.tomas, shift);
    await ask(site.mei, shift);
    await standIn.settle();
    standIn.senders.sms.failing = true;
    const { shift_id } = await assign(site, site.amara, shift);
    for (const _retry of [1, 2, 3]) await standIn.advance(10 * MINUTE);
    standIn.senders.sms.failing = false;
    return shift_id;
  });
  const page = await open(site.admin, `/shifts/${id}`);
  const [amara, tomas] = [group(page, "Amara Okafor"), group(page, "Tomás Reyes")];
  await expect(amara).toContainText("SMS failed");
  for (const action of ["Call Amara", "Email Amara", "Release and find cover"]) {
    await expect(button(amara, action)).toBeEnabled();
  }

  const { version } = await site.admin.api.editShift({ id, body: { rate_note: "£130/h" } });
  await expect(amara).toContainText("Change not acknowledged");
  const [booking] = (await site.amara.api.listMyRequests({ query: { segment: "confirmed" } }))
    .items;
  await site.amara.api.acknowledgeChange({ id: booking?.id ?? "", body: { version } });
  await expect(amara).toContainText("Change acknowledged");

  await site.tomas.api.editMe({ body: { skill_ids: [] } });
  await expect(tomas).toContainText("No longer eligible");
  await expectAccessible(page);

  await button(page, "Confirm Mei").click();
  await button(page, "They agreed").click();
  await expect(group(page, "Mei Lin")).toContainText("Confirmed");
  await expect(group(page, "History")).toContainText("who agreed to the terms outside the app");
});
