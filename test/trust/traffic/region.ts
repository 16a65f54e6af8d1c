/** Two hospitals and a few people: small, so that random calls keep meeting the same records. */

import type { Builders } from "../../support/builders";

export async function createRegion(build: Builders) {
  const north = await build.site();
  const lake = await build.site({ timezone: "America/Chicago" });
  const hospitals = [north.hospital, lake.hospital];
  const skills = [north.skill, lake.skill];
  const chief = await build.admin(hospitals);
  const professionals = [
    await build.professional(hospitals, skills),
    await build.professional(hospitals, skills),
    await build.professional(hospitals, [lake.skill]),
    await build.professional([north.hospital], skills),
  ];
  for (const [index, site] of [north, lake].entries()) {
    await site.group(professionals.slice(0, 2), `First call ${index}`);
    await site.group([professionals[2]], `Second call ${index}`);
  }
  const admins = [north.admin, lake.admin];
  return {
    hospitals,
    skills,
    /** Manages both hospitals. */
    chief,
    /** One for each hospital. */
    admins,
    professionals,
    people: [chief, ...admins, ...professionals],
  };
}
