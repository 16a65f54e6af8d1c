/** Verification cards: one for each professional and hospital, with the right and their skills. */

import type { ReplyOf, VerificationCard, VerificationsQuery } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { rightJson, skillClaims } from "./claims";
import { jsonObject } from "./query/json";
import { paged } from "./query/paging";
import { prepared } from "./query/prepared";
import { byName, containsAllWords, joinUserById } from "./query/text";
import { personJson } from "./records";
import { hospitalsInScope } from "./scope";

const item = jsonObject<VerificationCard>({
  id: sql`admitting_rights.id`,
  version: sql`admitting_rights.version`,
  user: personJson,
  hospital_id: sql`admitting_rights.hospital_id`,
  right: rightJson,
  skills: skillClaims,
});

/** `isSelective` means that few cards match, so looking up their users beats scanning by name. */
function buildCardJoins(isSelective: boolean): SQL {
  const userJoin = isSelective
    ? joinUserById(sql`admitting_rights.user_id`)
    : sql`join users on users.id = admitting_rights.user_id`;
  return sql`${userJoin} join hospitals on hospitals.id = admitting_rights.hospital_id`;
}

function verifiedCards(hospitalIds: SQL): SQL {
  return sql`select * from admitting_rights
    where hospital_id = any(${hospitalIds}) and status = 'verified'`;
}

function pendingCards(hospitalIds: SQL): SQL {
  return sql`select * from admitting_rights
    where hospital_id = any(${hospitalIds}) and status = 'pending'
    union all ${verifiedCards(hospitalIds)}
      and user_id in (select user_id from user_skills where status = 'pending')`;
}

const byId = prepared<{ id: string }, VerificationCard>(({ id }) => ({
  item,
  rows: sql`from admitting_rights ${buildCardJoins(true)} where admitting_rights.id = ${id}`,
}));

const cards = paged<{ hospitalIds: string[]; pending?: boolean; q?: string }, VerificationCard>(
  { keys: [...byName("users").keys, [sql`hospitals.name`, "text"]] },
  ({ hospitalIds, pending, q }, page) => ({
    item,
    rows: sql`from (${(pending ? pendingCards : verifiedCards)(hospitalIds)}) admitting_rights
      ${buildCardJoins(Boolean(pending || q))} ${page.where(q && containsAllWords(sql`users.search_text`, q))}`,
  }),
);

const pendingCount = prepared<{ hospitalIds: string[] }, number>(({ hospitalIds }) => ({
  item: sql`count(*)::int`,
  rows: sql`from (${pendingCards(hospitalIds)}) cards`,
}));

export async function readVerificationCard(
  context: ServiceContext,
  caller: Caller,
  id: string,
): Promise<VerificationCard> {
  const [row] = await byId(context.db, { id });
  const card = found(row, "verification");
  requireHospital(caller, card.hospital_id);
  return card;
}

export async function listVerifications(
  context: ServiceContext,
  caller: Caller,
  { hospital, status, ...query }: VerificationsQuery,
): Promise<ReplyOf<"listVerifications">> {
  const hospitalIds = hospitalsInScope(caller, hospital);
  const page = await cards(context.db, { ...query, hospitalIds, pending: status === "pending" });
  const [pending = 0] = await pendingCount(context.db, { hospitalIds: caller.hospitalIds });
  return { ...page, pending };
}
