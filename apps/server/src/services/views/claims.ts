/** Skill and admitting-right claims, as a profile and a verification card both show them. */

import { admittingRights, userSkills } from "@wardwave/db";
import { type AdmittingRight, admittingRight, type UserSkill, userSkill } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { jsonArray, jsonObject, storedFields } from "./query/json";
import { hospitalJson, skillJson } from "./records";

/** Needs `admitting_rights` and `hospitals`. */
export const rightJson = jsonObject<AdmittingRight>({
  ...storedFields(admittingRight.omit({ hospital: true }), admittingRights),
  hospital: hospitalJson,
});

/** Needs `users`. */
export const skillClaims: SQL<UserSkill[]> = jsonArray(
  jsonObject<UserSkill>({
    ...storedFields(userSkill.omit({ skill: true }), userSkills),
    skill: skillJson,
  }),
  sql`from user_skills join skills on skills.id = user_skills.skill_id
    where user_skills.user_id = users.id order by skills.name`,
);
