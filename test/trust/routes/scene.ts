/** One hospital with a record of every kind, and two outsiders who have records of their own. */

import { DAY, HOUR } from "@wardwave/core";
import type { Builders } from "../../support/builders";

/** In every name and note that an outsider must not see. */
export const PRIVATE = "Hushed";

async function staff(build: Builders, word: string) {
  const site = await build.site();
  const { admin } = site;
  const person = await site.professional({ name: `${word} Person` });
  const group = await site.group([person], `${word} group`);
  const laterGroup = await site.group([], `${word} reserves`);
  const shifts = [3, 4, 5, 6, 7].map((days) => ({
    ward: `${word} ward`,
    rate_note: `${word} rate`,
    slots: 2,
    starts_at: build.fromNow(days * DAY),
  }));
  const title = `${word} list`;
  const list = await site.publish(
    { title, shifts },
    { groups: [group.id], later: [{ groups: [laterGroup.id], at: build.fromNow(DAY) }] },
  );
  const requests = [];
  for (const { id } of list.shifts.slice(0, 4)) {
    requests.push(await person.api.requestShift({ body: { shift_id: id, note: `${word} note` } }));
  }
  await admin.api.confirmRequest({ id: requests[0].id });
  const soon = build.shift(site.skill, { ward: `${word} ward`, starts_at: build.fromNow(HOUR) });
  const urgent = await admin.api.postUrgentCover({
    body: { hospital_id: site.hospital.id, shift: soon },
  });
  return {
    ...site,
    person,
    group,
    laterGroup,
    list,
    requests,
    urgent: urgent.lists[0],
    draft: await site.draft({ title }),
    step: (await admin.api.listWaves({ id: list.id })).items[1],
    card: (await admin.api.listVerifications({ query: { status: "verified" } })).items[0],
    notification: (await person.api.listNotifications()).items[0],
  };
}

export async function createScene(server) {
  const home = await staff(server, PRIVATE);
  const away = await staff(server, "Other");
  // The urgent shift starts, so that it can be reposted.
  await server.advance(2 * HOUR);
  // Verified for the same work at the same hospital, but invited to none of it.
  return { home, away, colleague: await home.professional() };
}
