/** The stored records as the API shows them. Each needs its own table in scope. */

import { hospitals, shiftLists, shiftRequests, shifts, skills, users } from "@wardwave/db";
import {
  type Hospital,
  hospital,
  type Person,
  person,
  type ShiftList,
  type ShiftRequest,
  type Skill,
  shift,
  shiftList,
  shiftRequest,
  skill,
} from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { confirmRefusal, isUnacknowledged } from "../rules/booking";
import { type Fields, jsonArray, jsonObject, storedFields } from "./query/json";
import type { Order } from "./query/paging";

export const shiftFields = storedFields(shift, shifts);
export const listFields = storedFields(shiftList, shiftLists);

export const hospitalJson = jsonObject<Hospital>(storedFields(hospital, hospitals));
export const skillJson = jsonObject<Skill>(storedFields(skill, skills));
export const personJson = jsonObject<Person>(storedFields(person, users));
export const listJson = jsonObject<ShiftList>(listFields);

/** Needs `shift_requests` and `shifts`. */
export function requestFields(now: SQL): Fields<ShiftRequest> {
  return {
    ...storedFields(shiftRequest.omit({ unacknowledged: true, blocked_by: true }), shiftRequests),
    unacknowledged: isUnacknowledged,
    blocked_by: sql`case when shift_requests.status = 'pending' then ${confirmRefusal(now)} end`,
  };
}

// These look a record up, so they run only for the rows that reach a reply.

export function hospitalOf(id: SQL): SQL<Hospital> {
  return sql`(select ${hospitalJson} from hospitals where hospitals.id = ${id})`;
}

export function skillOf(id: SQL): SQL<Skill> {
  return sql`(select ${skillJson} from skills where skills.id = ${id})`;
}

export function personOf(id: SQL): SQL<Person> {
  return sql`(select ${personJson} from users where users.id = ${id})`;
}

export function verifiedSkillNames(userId: SQL): SQL<string[]> {
  return jsonArray(
    sql<string>`skills.name`,
    sql`from user_skills join skills on skills.id = user_skills.skill_id
      where user_skills.user_id = ${userId} and user_skills.status = 'verified'
      order by skills.name`,
  );
}

/** A shift with what it belongs to. Needs `shifts` and `shift_lists`. */
export const placedShiftFields = {
  ...shiftFields,
  hospital: hospitalOf(sql`shifts.hospital_id`),
  skill: skillOf(sql`shifts.skill_id`),
  list: listJson,
};

export const SOONEST_SHIFT: Order = {
  keys: [
    [sql`shifts.starts_at`, "timestamptz"],
    [sql`shifts.id`, "uuid"],
  ],
};

/** Within a shift, whoever asked first. */
export const SOONEST_REQUEST: Order = {
  keys: [
    [sql`shift_requests.starts_at`, "timestamptz"],
    [sql`shift_requests.shift_id`, "uuid"],
    [sql`shift_requests.seq`, "bigint"],
  ],
};
