/** Wards and rate notes that a hospital has used lately, to save typing them again. */

import type { ReplyOf } from "@wardwave/schemas";
import { type SQL, sql } from "drizzle-orm";
import { found } from "../../refusal";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { jsonArray, jsonObject } from "./query/json";
import { prepared } from "./query/prepared";

type Suggestions = ReplyOf<"getSuggestions">;

const SHIFTS_CONSIDERED = sql.raw("500");
const MOST_SUGGESTIONS = sql.raw("30");

function commonest(column: SQL): SQL<string[]> {
  return jsonArray(
    sql<string>`used`,
    sql`from (
      select ${column} used from shifts where shifts.hospital_id = hospitals.id
      order by shifts.starts_at desc limit ${SHIFTS_CONSIDERED}
    ) lately
    where used is not null group by used order by count(*) desc, used limit ${MOST_SUGGESTIONS}`,
  );
}

const suggestions = prepared<{ hospitalId: string }, Suggestions>(({ hospitalId }) => ({
  item: jsonObject<Suggestions>({
    wards: commonest(sql`shifts.ward`),
    rate_notes: commonest(sql`shifts.rate_note`),
  }),
  rows: sql`from hospitals where hospitals.id = ${hospitalId}`,
}));

export async function readSuggestions(
  context: ServiceContext,
  caller: Caller,
  hospitalId: string,
): Promise<Suggestions> {
  const [row] = await suggestions(context.db, { hospitalId });
  const used = found(row, "hospital");
  requireHospital(caller, hospitalId);
  return used;
}
