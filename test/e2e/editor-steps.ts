/** Steps through the List editor and the shift form, as an administrator takes them. */

import type { Page } from "@playwright/test";
import { button, dialog } from "./administrator";
import { expect } from "./harness";

export interface TypedShift {
  date: string;
  start: string;
  end: string;
  ward: string;
  skill: string;
}

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export async function select(page: Page, label: string | RegExp, option: string) {
  await button(page, label).click();
  await page.getByRole("option", { name: option, exact: true }).click();
}

export async function typeShift(page: Page, shift: Partial<TypedShift>) {
  const typed = { Date: shift.date, Start: shift.start, End: shift.end, Ward: shift.ward };
  for (const [label, text] of Object.entries(typed)) if (text) await field(page, label).fill(text);
  if (shift.skill) await select(page, /^Skill:/, shift.skill);
}

export async function addShift(page: Page, shift: TypedShift) {
  await button(page, "Add shift").click();
  await typeShift(page, shift);
  await button(dialog(page, "New shift"), "Add shift").click();
  await expect(dialog(page, "New shift")).toBeHidden();
}
