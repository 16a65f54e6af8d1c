/** The spreadsheets in fixtures/imports, and the hospitals and skills that they name. */

import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Builders } from "./builders";

export function samplePath(name: string) {
  return fileURLToPath(new URL(`../fixtures/imports/${name}`, import.meta.url));
}

export function sample(name: string) {
  return readFileSync(samplePath(name));
}

export async function sampleRegion(server: Builders) {
  const hospitals = {
    Northgate: await server.hospital({ name: "Northgate" }),
    Riverside: await server.hospital({ name: "Riverside" }),
    Lakeview: await server.hospital({ name: "Lakeview", timezone: "America/Chicago" }),
  };
  const skills = {
    Anaesthetics: await server.skill("Anaesthetics"),
    "Scrub nursing": await server.skill("Scrub nursing"),
    "Intensive care": await server.skill("Intensive care"),
  };
  const fourShifts = JSON.parse(sample("expected.json").toString()).map(
    ({ hospital, skill, starts_at, ends_at, ...rest }) => ({
      ...rest,
      hospital_id: hospitals[hospital].id,
      skill_id: skills[skill].id,
      starts_at: new Date(starts_at).toISOString(),
      ends_at: new Date(ends_at).toISOString(),
    }),
  );
  return { hospitals, skills, fourShifts, admin: await server.admin(Object.values(hospitals)) };
}
