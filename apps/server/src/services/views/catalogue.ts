/** Every hospital and every skill. */

import type { Hospital, Skill } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { paged } from "./query/paging";
import { byName } from "./query/text";
import { hospitalJson, skillJson } from "./records";

export const listHospitals = paged<object, Hospital>(byName("hospitals"), (_, page) => ({
  item: hospitalJson,
  rows: sql`from hospitals ${page.where()}`,
}));

export const listSkills = paged<object, Skill>(byName("skills"), (_, page) => ({
  item: skillJson,
  rows: sql`from skills ${page.where()}`,
}));
