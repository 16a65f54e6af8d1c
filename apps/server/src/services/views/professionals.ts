/** The directory of people who hold a verified right at an administrator's hospitals. */

import type { Person, ProfessionalsQuery, ReplyOf } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { clashingShift } from "../rules/booking";
import { eligibility } from "../rules/eligibility";
import { jsonObject } from "./query/json";
import { paged } from "./query/paging";
import { byName, containsAllWords, joinUserById } from "./query/text";
import { personJson, verifiedSkillNames } from "./records";
import { hospitalsInScope, requireOwn } from "./scope";

interface Entry {
  person: Person;
  skills: string[];
  busy: boolean;
}

const directory = paged<
  Pick<ProfessionalsQuery, "skill" | "q" | "shift"> & { hospitalIds: string[] },
  Entry
>(byName("users"), ({ hospitalIds, skill, q, shift }, page) => {
  const holders = skill
    ? sql`${eligibility} eligible where skill_id = ${skill}`
    : sql`admitting_rights where status = 'verified'`;
  const memberIds = sql`select user_id from ${holders} and hospital_id = any(${hospitalIds})`;
  return {
    item: jsonObject<Entry>({
      person: personJson,
      skills: verifiedSkillNames(sql`users.id`),
      busy: shift
        ? sql`(select ${clashingShift(sql`users.id`)} is not null from shifts where id = ${shift})`
        : sql`false`,
    }),
    rows: q
      ? sql`from (${memberIds} group by user_id) members ${joinUserById(sql`members.user_id`)}
          ${page.where(containsAllWords(sql`users.search_text`, q))}`
      : sql`from users ${page.where(sql`users.id in (${memberIds})`)}`,
  };
});

export async function listProfessionals(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...query }: ProfessionalsQuery,
): Promise<ReplyOf<"listProfessionals">> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  if (query.shift) await requireOwn(context, caller, "shift", query.shift);
  const { items, next } = await directory(context.db, { ...query, hospitalIds });
  return {
    items: items.map(({ person }) => person),
    next,
    skills: Object.fromEntries(items.map(({ person, skills }) => [person.id, skills])),
    busy: items.filter(({ busy }) => busy).map(({ person }) => person.id),
  };
}
