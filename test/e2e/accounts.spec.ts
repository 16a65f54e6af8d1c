import { SENTENCES } from "@wardwave/core";
import { newAddress } from "../support/builders";
import {
  askForCode,
  button,
  codeFor,
  enterCode,
  heading,
  openTab,
  setUpProfile,
} from "./account-steps";
import { expect, expectAccessible, test } from "./harness";

test("1. Empty app", async ({ standIn, open }) => {
  const { hospital, skill } = await standIn.site();
  const page = await open(null);
  await askForCode(page, "amara at example");
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await expectAccessible(page);

  const code = await codeFor(page, standIn, newAddress());
  await enterCode(page, code === "000000" ? "000001" : "000000");
  await expect(page.getByLabel("Sign-in code")).toHaveAttribute("aria-invalid", "true");
  await enterCode(page, code);
  await expect(page.getByText("This address has no account yet")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Create a professional account").click();

  await button(page, "Save and continue").click();
  await expect(page.getByRole("alert")).toHaveCount(5);
  await expectAccessible(page);
  await setUpProfile(page, "Amara Okafor", { skill: skill.name, hospital: hospital.name });

  await expect(page.getByText("Awaiting verification")).toBeVisible();
  await expect(page.getByText(SENTENCES.noOpenShifts)).toBeVisible();
  await openTab(page, "Profile");
  await expect(page.getByText("Pending", { exact: true })).toHaveCount(2);
});

test("a link waits through sign-in, and back, reload and titles work", async ({
  standIn,
  open,
}) => {
  const site = await standIn.site();
  const professional = await site.professional();
  const { shifts } = await site.publish();
  const page = await open(null, `/shifts/${shifts[0].id}`, { userAgent: "iPhone" });
  await expect(button(page, "Open in the app")).toBeVisible();
  await expect(page).toHaveTitle("Sign in · Wardwave");
  await enterCode(page, await codeFor(page, standIn, professional.email));
  await expect(button(page, "Request shift")).toBeVisible();

  await button(page, "Back").click();
  await openTab(page, "Notifications");
  await openTab(page, "Profile");
  await expect(page).toHaveURL("/app/profile");
  await page.goBack();
  await expect(page).toHaveTitle("Notifications · Wardwave");
  await page.reload();
  await expect(heading(page, "Notifications")).toBeVisible();

  await page.goto("/app/groups");
  await expect(heading(page, "Page not found")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Go to the start").click();
  await expect(heading(page, "Open shifts")).toBeVisible();
});

test("a 401 returns to Sign-in, and the next person sees nothing of the last", async ({
  standIn,
  open,
}) => {
  const site = await standIn.site();
  const [last, next] = [await site.professional(), await standIn.professional()];
  await site.publish({ shifts: [{ ward: "Private wing" }] });
  const page = await open(last);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain("Private wing");

  await last.api.signOut();
  await enterCode(page, await codeFor(page, standIn, next.email));
  await expect(page.getByText(SENTENCES.noOpenShifts)).toBeVisible();
  await expect.poll(stored).toContain(next.email);
  expect(await stored()).not.toMatch(new RegExp(`Private wing|${last.id}`));

  await openTab(page, "Profile");
  await button(page, "Sign out").click();
  const ended = page.waitForResponse("/auth/signout");
  await button(page.getByRole("dialog"), "Sign out").click();
  expect((await ended).status()).toBe(204);
  await expect(page).toHaveURL("/app/");
  await expect.poll(stored).not.toContain(next.id);
});

test("Profile resends a claim, keeps switches, and warns of a new registration number", async ({
  standIn,
  open,
}) => {
  const site = await standIn.site();
  const professional = await site.professional();
  const page = await open(professional, "/verification", { size: "small", theme: "dark" });
  const { items } = await site.admin.api.listVerifications({ query: { status: "verified" } });
  await site.admin.api.rejectVerification({
    id: items[0].id,
    body: { right: true, reason: "Indemnity has lapsed" },
  });
  await expect(page.getByText("Indemnity has lapsed")).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Send again/).click();
  await expect(page.getByRole("group", { name: "Admitting rights" })).toContainText("Pending");

  await page.getByRole("switch", { name: "SMS" }).click();
  await expect.poll(() => professional.api.getMe()).toMatchObject({ notify_sms: false });

  await button(page, "Edit profile").click();
  await page.getByLabel("Mobile number").fill("12");
  await button(page, "Save").click();
  await expect(page.getByText("Enter the number with its country code")).toBeVisible();
  await expect(page.getByLabel("Mobile number")).toHaveValue("12");
  await page.getByLabel("Mobile number").fill("0044 7700 900789");
  await page.getByLabel("Registration number").fill("GMC 1");
  await button(page, /^Skills:/).click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByText(/back for verification/)).toBeVisible();
  await button(page, "Save anyway").click();
  await expect(page.getByRole("group", { name: "Skills" })).toContainText("Pending");
  await expect(page.getByText("+447700900789")).toBeVisible();
});

test("an administrator says where to report", async ({ standIn, open }) => {
  const { admin, hospital } = await standIn.site();
  const page = await open(admin, "/profile", { size: "desk" });
  await button(page, `Edit ${hospital.name}`).click();
  await page.getByLabel("Where to report").fill("Theatre desk, level 2");

  await page.route("/hospitals/*", (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, "Save").click();
  await expect(page.getByText(SENTENCES.serverError)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("group", { name: hospital.name })).toContainText(
    "Theatre desk, level 2",
  );
});
