/** What the browser tests of an administrator's screens share. */

import type { Locator, Page } from "@playwright/test";
import type { StandIn } from "../stand-in";
import type { Actor, Site } from "../support/builders";

type Within = Page | Locator;
type Name = string | RegExp;

export const button = (within: Within, name: Name) => within.getByRole("button", { name });
export const group = (within: Within, name: Name) => within.getByRole("group", { name });
export const dialog = (page: Page, name: Name) => page.getByRole("dialog", { name });

export async function choose(page: Page, menu: Name, item: Name) {
  await button(page, menu).click();
  await page.getByRole("menuitem", { name: item }).click();
}

export function ask(who: Actor, shift: { id: string } | undefined, note?: string) {
  return who.api.requestShift({ body: { shift_id: shift?.id ?? "", note } });
}

export function assign(site: Pick<Site, "admin">, who: Actor, shift: { id: string } | undefined) {
  return site.admin.api.assignShift({ id: shift?.id ?? "", body: { user_id: who.id } });
}

export async function kindsTold(who: Actor) {
  return (await who.api.listNotifications()).items.map(({ kind }) => kind);
}

/** A hospital with three eligible professionals. */
export async function staffedSite(standIn: StandIn) {
  const site = await standIn.site();
  return {
    ...site,
    amara: await site.professional({ name: "Amara Okafor", reg_number: "GMC 7012345" }),
    tomas: await site.professional({ name: "Tomás Reyes" }),
    mei: await site.professional({ name: "Mei Lin" }),
  };
}

/** Builds records as if some time ago, and brings the server back to the browser's present. */
export async function earlier<Built>(standIn: StandIn, ago: number, build: () => Promise<Built>) {
  await standIn.moveTo(Date.now() - ago);
  try {
    return await build();
  } finally {
    await standIn.moveTo(Date.now());
  }
}

/** A roster pins its rows 600 ms after it mounts. Until then, an update drops ended requests. */
export async function waitForPinnedRows(page: Page) {
  await button(page, /^Actions for /)
    .first()
    .waitFor();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 800)));
}
