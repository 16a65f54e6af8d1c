/** Preferred groups and their members. */

import { preferredGroups } from "@wardwave/db";
import { type Collection, type Group, group, type PageQuery } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { jsonArray, jsonObject, storedFields } from "./query/json";
import { paged } from "./query/paging";
import { prepared } from "./query/prepared";
import { byName } from "./query/text";
import { personJson } from "./records";
import { hospitalsInScope } from "./scope";

const item = jsonObject<Group>({
  ...storedFields(group.omit({ members: true }), preferredGroups),
  members: jsonArray(
    personJson,
    sql`from group_members join users on users.id = group_members.user_id
      where group_members.group_id = preferred_groups.id order by fold_text(users.name), users.id`,
  ),
});

const byId = prepared<{ id: string }, Group>(({ id }) => ({
  item,
  rows: sql`from preferred_groups where preferred_groups.id = ${id}`,
}));

const groups = paged<{ hospitalIds: string[] }, Group>(
  byName("preferred_groups"),
  ({ hospitalIds }, page) => ({
    item,
    rows: sql`from preferred_groups ${page.where(sql`hospital_id = any(${hospitalIds})`)}`,
  }),
);

export async function readGroup(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<Group> {
  const [row] = await byId(context.db, { id });
  const own = found(row, "group");
  requireHospital(caller, own.hospital_id);
  return own;
}

export function listGroups(
  context: ServiceContext,
  caller: Caller,
  { hospital, ...page }: PageQuery & { hospital?: string },
): Promise<Collection<Group>> {
  return groups(context.db, { ...page, hospitalIds: hospitalsInScope(caller, hospital) });
}
