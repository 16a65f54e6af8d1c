/** How many people each step of a wave plan would invite, before anything is sent. */

import type { Reach, ReachQuestion } from "@wardwave/schemas";
import { and, sql } from "drizzle-orm";
import { type Caller, requireHospital } from "../caller";
import type { ServiceContext } from "../context";
import { eligibility } from "../rules/eligibility";
import { prepared } from "./query/prepared";
import { requireOwn } from "./scope";

type Wanted = Pick<ReachQuestion, "hospital_id" | "skill_ids">;

/** Each person counts at the first step that has them. A null step is the wider pool. */
const peopleByStep = prepared<
  Wanted & { list_id?: string; groupIds: string[]; groupSteps: number[] },
  [step: number | null, people: number]
>(({ hospital_id, skill_ids, list_id, groupIds, groupSteps }) => ({
  item: sql`json_build_array(earliest.step, count(distinct eligible.user_id))`,
  rows: sql`from ${eligibility} eligible
    left join (
      select group_members.user_id, min(planned.step) step
      from unnest(${groupIds}::uuid[], ${groupSteps}::int[]) planned (group_id, step)
      join preferred_groups on preferred_groups.id = planned.group_id
        and preferred_groups.hospital_id = ${hospital_id}
      join group_members on group_members.group_id = planned.group_id
      group by group_members.user_id
    ) earliest on earliest.user_id = eligible.user_id
    where ${and(
      sql`eligible.hospital_id = ${hospital_id} and eligible.skill_id = any(${skill_ids})`,
      list_id &&
        sql`not exists (
          select from invites where list_id = ${list_id} and invites.user_id = eligible.user_id
        )`,
    )}
    group by earliest.step`,
}));

const uncoveredSkills = prepared<Wanted, string>(({ hospital_id, skill_ids }) => ({
  item: sql`wanted.id`,
  rows: sql`from unnest(${skill_ids}::uuid[]) wanted (id) where (
    select true from ${eligibility} eligible
    where eligible.hospital_id = ${hospital_id} and eligible.skill_id = wanted.id limit 1
  ) is null`,
}));

export async function countReach(
  context: ServiceContext,
  { steps, ...wanted }: ReachQuestion,
): Promise<Pick<Reach, "steps" | "wider">> {
  const people = new Map(
    await peopleByStep(context.db, {
      ...wanted,
      groupIds: steps.flat(),
      groupSteps: steps.flatMap((groups, step) => groups.map(() => step)),
    }),
  );
  return { steps: steps.map((_, step) => people.get(step) ?? 0), wider: people.get(null) ?? 0 };
}

export async function measureReach(
  context: ServiceContext,
  caller: Caller,
  questions: ReachQuestion[],
): Promise<Reach[]> {
  const answers: Reach[] = [];
  // In turn, so that a posting to many hospitals does not take every connection.
  for (const question of questions) {
    const { hospital_id, skill_ids, list_id } = question;
    requireHospital(caller, hospital_id);
    if (list_id) await requireOwn(context, caller, "list", list_id);
    answers.push({
      hospital_id,
      ...(await countReach(context, question)),
      uncovered_skill_ids: await uncoveredSkills(context.db, { hospital_id, skill_ids }),
    });
  }
  return answers;
}
