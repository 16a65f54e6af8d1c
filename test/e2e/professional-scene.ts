/** What the tests of a professional's screens start from, and how they find things on them. */

import type { Locator, Page } from "@playwright/test";
import { addDays, instantsAt, localDate, weekdayOf } from "@wardwave/core";
import type { NewList, NewShift, Plan } from "@wardwave/schemas";
import type { StandIn } from "../stand-in";

const LONDON = "Europe/London";

export const LONG_NOTE = "Handover is in the seminar room, level 3; ask for Zoë or José. "
  .repeat(8)
  .slice(0, 500);

/** London times on a day of the week after next, where Monday is 0. */
export function hours(weekday: number, start: string, end: string) {
  const today = localDate(Date.now(), LONDON);
  const date = addDays(today, 14 - weekdayOf(today) + weekday);
  const at = (day: string, time: string) => String(instantsAt(day, time, LONDON)[0]);
  return { starts_at: at(date, start), ends_at: at(addDays(date, end > start ? 0 : 1), end) };
}

/** A hospital with one verified professional, `me`. */
export async function scene(standIn: StandIn, hospital: Parameters<StandIn["site"]>[0] = {}) {
  const site = await standIn.site(hospital);
  const me = await site.professional();

  /** Publishes one shift for each ward, and gives their ids by ward. */
  async function post<Ward extends string>(
    byWard: Record<Ward, Partial<NewShift>>,
    details: Partial<NewList> = {},
    plan?: Plan,
  ) {
    const shifts = Object.entries<Partial<NewShift>>(byWard).map(([ward, shift], day) => ({
      ward,
      rate_note: "£110/h",
      ...hours(day, "08:00", "16:00"),
      ...shift,
    }));
    const list = await site.publish({ ...details, shifts }, plan);
    const ids = Object.fromEntries(list.shifts.map(({ ward, id }) => [ward, id]));
    return { list, ids: ids as Record<Ward, string> };
  }

  const admin = site.admin.api;
  return {
    site,
    me,
    admin,
    post,
    assignMe: (id: string) => admin.assignShift({ id, body: { user_id: me.id } }),
    async assignRival(id: string) {
      return admin.assignShift({ id, body: { user_id: (await site.professional()).id } });
    },
  };
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("button", { name, exact: true });
}

export function card(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true });
}

export function row(within: Page | Locator, ward: string): Locator {
  return within.getByRole("button", { name: new RegExp(`· ${ward} `) });
}

/** Screens under the one in view stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Once this holds, a change reaches the page as an event. */
export function untilLive(page: Page): Promise<void> {
  return shown(page, /^Live · /).waitFor();
}

/** Lets something happen between a tap and its arrival at the server. */
export async function overtake(page: Page, path: string, meanwhile: () => Promise<unknown>) {
  await page.route(
    `**${path}`,
    async (route) => {
      await meanwhile();
      await route.continue();
    },
    { times: 1 },
  );
}
