/** A person's own account, with their claims and the hospitals that they manage. */

import { users } from "@wardwave/db";
import { type Me, user } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { found } from "../../refusal";
import type { ServiceContext } from "../context";
import { rightJson, skillClaims } from "./claims";
import { jsonArray, jsonObject, storedFields } from "./query/json";
import { prepared } from "./query/prepared";
import { hospitalJson } from "./records";

const account = prepared<{ userId: string }, Me>(({ userId }) => ({
  item: jsonObject<Me>({
    ...storedFields(user, users),
    skills: skillClaims,
    rights: jsonArray(
      rightJson,
      sql`from admitting_rights join hospitals on hospitals.id = admitting_rights.hospital_id
        where admitting_rights.user_id = users.id order by hospitals.name`,
    ),
    hospitals: jsonArray(
      hospitalJson,
      sql`from admin_hospitals join hospitals on hospitals.id = admin_hospitals.hospital_id
        where admin_hospitals.admin_id = users.id order by hospitals.name`,
    ),
  }),
  rows: sql`from users where users.id = ${userId}`,
}));

export async function readMe(context: ServiceContext, userId: string): Promise<Me> {
  const [me] = await account(context.db, { userId });
  return found(me, "account");
}
