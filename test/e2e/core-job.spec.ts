/** The built program, an empty database and a real SMTP server, with nothing faked. */

import type { Page } from "@playwright/test";
import { APP_BASE_PATH, addDays, localDate, localTime, MINUTE } from "@wardwave/core";
import { createInstallation, type Installation } from "../support/program";
import { askForCode, enterCode, heading, openTab, setUpProfile } from "./account-steps";
import { button, group } from "./administrator";
import { addShift, field } from "./editor-steps";
import { test as base, expect } from "./harness";

const ZONE = "Europe/London";
const CLAIMS = { hospital: "Northgate General", skill: "Anaesthetics" };

const test = base.extend<{ installation: Installation }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async installation({}, use, { outputDir }) {
    const installation = await createInstallation("embedded", { DATA_DIR: `${outputDir}/data` });
    await use(installation);
    await installation.remove();
  },
});

test("the whole job, from an empty database to a confirmed shift", async ({
  installation,
  open,
}) => {
  test.slow();
  const { inbox, operate } = installation;
  const { url: origin } = await installation.serve();
  const hospital = await operate("hospital", "add", "--name", CLAIMS.hospital, "--timezone", ZONE);
  await operate("skill", "add", "--name", CLAIMS.skill);
  await operate("admin", "grant", "--email", "helen@example.org", "--hospital", hospital.id);

  async function signIn(email: string) {
    const page = await open(null, "/", { origin });
    await askForCode(page, email);
    await enterCode(page, await inbox.nextCode(email));
    return page;
  }

  async function signUp(email: string, name: string) {
    const page = await signIn(email);
    await button(page, "Create a professional account").click();
    await setUpProfile(page, name, CLAIMS);
    await expect(page.getByText("Awaiting verification")).toBeVisible();
    return page;
  }

  const mailTo = (email: string, subject: RegExp) =>
    inbox.next(email, (mail) => subject.test(mail.subject ?? ""));

  async function request(page: Page) {
    await button(page, /Anaesthetics · Theatre 2/).click();
    await button(page, "Request shift").click();
    await expect(button(page, "Withdraw")).toBeVisible();
  }

  const helen = await signIn("helen@example.org");
  await setUpProfile(helen, "Helen Marsh");
  const amara = await signUp("amara@example.org", "Amara Okafor");
  const tomas = await signUp("tomas@example.org", "Tomás Reyes");

  await test.step("both are verified, and one is preferred", async () => {
    await openTab(helen, "Verification");
    for (const left of [1, 0]) {
      await button(helen, "Approve all").first().click();
      await expect(button(helen, "Approve all")).toHaveCount(left);
    }
    await expect(amara.getByText("Awaiting verification")).toBeHidden();
    await openTab(helen, "Groups");
    await button(helen, "New group").click();
    await helen.getByLabel("Group name").fill("Core team");
    await button(helen, "Create group").click();
    await button(helen, "Add members").click();
    await helen.getByRole("checkbox", { name: "Amara Okafor" }).click();
    await expect(helen.getByText("Core team · 1 member")).toBeVisible();
    await button(helen, "Done").click();
    await button(helen, "Back").click();
  });

  await test.step("a list goes to the group, with the wider wave at the next minute", async () => {
    await openTab(helen, "Lists");
    await button(helen, "New list").click();
    await field(helen, "Title").fill("Theatre cover");
    const date = addDays(localDate(Date.now(), ZONE), 5);
    await addShift(helen, { ...CLAIMS, date, start: "08:00", end: "16:00", ward: "Theatre 2" });
    await button(helen, "Wider pool now").click();
    await button(helen, "Core team").click();
    await button(helen, "At a time").click();
    const wider = Date.now() + 1.3 * MINUTE;
    await field(helen, "Wave date").fill(localDate(wider, ZONE));
    await field(helen, "Wave time").fill(localTime(wider, ZONE));
    await button(helen, "Use these waves").click();
    await expect(helen.getByText("1 professional, then 1 more")).toBeVisible();
    await button(helen, "Publish").click();
    await expect(helen.getByText("Live · Preferred")).toBeVisible();
    await expect(tomas.getByText("No shifts match your skills")).toBeVisible();
  });

  await test.step("the link in the email opens the invitation", async () => {
    const { text } = await mailTo("amara@example.org", /^Invitation: Theatre cover/);
    const [link = ""] = text?.match(/http\S+/) ?? [];
    expect(link).toContain(`${origin}${APP_BASE_PATH}/`);
    await amara.goto(link);
    await expect(heading(amara, "Theatre cover")).toBeVisible();
    await request(amara);
  });

  await test.step("the wider wave follows by itself", async () => {
    await expect(helen.getByText("Live · Open")).toBeVisible({ timeout: 2 * MINUTE });
    await request(tomas);
  });

  await test.step("one is confirmed, and both hear", async () => {
    await expect(button(helen, /Confirm Tomás|Show 1 new request/)).toBeVisible();
    await button(helen, "Confirm Amara").click();
    await button(helen, "Confirm and decline 1").click();
    await expect(group(helen, "Theatre 2")).toContainText("1/1 filled");
    await expect(amara.getByText("Contact the hospital to release")).toBeVisible();
    await expect(group(tomas, "Your request")).toContainText("Declined");
    expect((await mailTo("amara@example.org", /^Confirmed/)).text).toContain("08:00–16:00");
    expect((await mailTo("tomas@example.org", /^Declined/)).text).toContain("Theatre 2");
  });
});
