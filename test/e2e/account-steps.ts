/** Steps through Sign-in and Profile setup, as a person takes them. */

import type { Page } from "@playwright/test";
import type { StandIn } from "../stand-in";
import { eventually } from "../support/eventually";
import { codeIn } from "../support/smtp-inbox";

export function button(within: Pick<Page, "getByRole">, name: string | RegExp) {
  return within.getByRole("button", { name, exact: true });
}

export function heading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export async function askForCode(page: Page, email: string) {
  await page.getByLabel("Email address").fill(email);
  await button(page, "Send code").click();
}

/** Asks for a code, and gives the one that the stand-in sends. */
export async function codeFor(page: Page, standIn: StandIn, email: string) {
  const codes = () =>
    standIn.senders.email.sentTo({ email }).flatMap(({ title }) => codeIn(title) ?? []);
  const before = codes().length;
  await askForCode(page, email);
  return eventually("a sign-in code", () => codes()[before]);
}

export function enterCode(page: Page, code: string) {
  return page.getByLabel("Sign-in code").fill(code);
}

/** Ticks or unticks one option of a multi-select. */
export async function toggleOption(page: Page, field: string, name: string) {
  const select = button(page, new RegExp(`^${field}:`));
  await select.click();
  await page.getByRole("option", { name }).click();
  await select.click();
}

export async function setUpProfile(
  page: Page,
  name: string,
  claims?: { skill: string; hospital: string },
) {
  await page.getByLabel("Full name").fill(name);
  await page.getByLabel("Mobile number").fill("+44 7700 900456");
  if (claims) {
    await page.getByLabel("Registration number").fill("GMC 7012345");
    await toggleOption(page, "Skills", claims.skill);
    await toggleOption(page, "Admitting rights", claims.hospital);
  }
  await button(page, "Save and continue").click();
}
