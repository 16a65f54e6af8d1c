/** What urgent cover starts from: recent shifts, and each hospital's last urgent plan. */

import { type Database, rowsOf, uuids } from "@wardwave/db";
import type { PlanOutline, UrgentOptions } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { currentTerms } from "../rules/booking";

const LISTS_SEARCHED = 10;
const SHIFTS_SEARCHED = 20;
const KINDS_PER_HOSPITAL = 6;

/** Without groups that have since been deleted, or null when it would start with nobody. */
function withGroups(outline: PlanOutline, existing: string[]): PlanOutline | null {
  const kept = (ids: string[]): string[] => ids.filter((id) => existing.includes(id));
  const groups = kept(outline.groups);
  if (groups.length === 0 && outline.groups.length > 0) return null;
  const later = outline.later.map((step) => ({ ...step, groups: kept(step.groups) }));
  return { groups, later: later.filter((step) => step.groups.length > 0), wider: outline.wider };
}

export async function lastUrgentPlans(
  db: Database,
  hospitalIds: string[],
): Promise<Record<string, PlanOutline>> {
  const rows = await rowsOf<{ id: string; plan: PlanOutline; group_ids: string[] }>(
    db,
    sql`select hospital.id, last.plan,
        array(select id from preferred_groups where hospital_id = hospital.id) as group_ids
      from unnest(${uuids(hospitalIds)}) hospital(id), lateral (
        select plan from shift_lists where hospital_id = hospital.id and urgent and plan is not null
        order by created_at desc limit 1
      ) last`,
  );
  return Object.fromEntries(
    rows.flatMap(({ id, plan, group_ids }) => {
      const usable = withGroups(plan, group_ids);
      return usable ? [[id, usable]] : [];
    }),
  );
}

export async function readUrgentOptions(
  { db }: ServiceContext,
  caller: Caller,
): Promise<UrgentOptions> {
  const clock = (column: string) =>
    sql.raw(`(shifts.${column} at time zone hospitals.timezone)::time`);
  const kind = sql`shifts.ward, shifts.skill_id, ${clock("starts_at")}, ${clock("ends_at")}`;
  const rows = await rowsOf<{ shift: UrgentOptions["recent"][number] }>(
    db,
    sql`select shift from hospitals, lateral (
        select * from (
          select distinct on (${kind}) lists.urgent, lists.created_at, shifts.starts_at,
            ${currentTerms} || jsonb_build_object('id', shifts.id, 'hospital_id', shifts.hospital_id,
              'skill', (select to_jsonb(skills) from skills where id = shifts.skill_id)) as shift
          from (
            select id, urgent, created_at from shift_lists
            where hospital_id = hospitals.id and published_at is not null
            order by created_at desc limit ${LISTS_SEARCHED}
          ) lists, lateral (
            select * from shifts
            where list_id = lists.id and status <> 'cancelled' and rest_of_id is null
            order by starts_at limit ${SHIFTS_SEARCHED}
          ) shifts
          order by ${kind}, lists.urgent desc, lists.created_at desc
        ) kinds order by urgent desc, created_at desc, starts_at limit ${KINDS_PER_HOSPITAL}
      ) recent
      where hospitals.id = any(${uuids(caller.hospitalIds)})
      order by urgent desc, created_at desc, starts_at`,
  );
  return {
    recent: rows.map((row) => row.shift),
    plans: await lastUrgentPlans(db, caller.hospitalIds),
  };
}
