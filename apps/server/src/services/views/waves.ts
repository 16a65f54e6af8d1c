/** A list's waves: what each step achieved or would reach, and who was invited. */

import { invites } from "@wardwave/db";
import {
  type Collection,
  type Invitee,
  invite,
  type PageQuery,
  type WaveStep,
  WIDER_STEP,
} from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import type { Caller } from "../caller";
import type { ServiceContext } from "../context";
import { isOpenAndAhead } from "../rules/eligibility";
import { isoText } from "../rules/sql";
import { jsonArray, jsonObject, storedFields } from "./query/json";
import { paged } from "./query/paging";
import { prepared } from "./query/prepared";
import { byName } from "./query/text";
import { nowOf } from "./query/time";
import { countReach } from "./reach";
import { personJson } from "./records";
import { requireOwn } from "./scope";

type StepRecord = Omit<WaveStep, "reach">;

/** Needs `invites`. */
const hasRequested = sql<boolean>`exists (
  select from shift_requests
  where shift_requests.list_id = invites.list_id and shift_requests.user_id = invites.user_id
)`;

const stepsOfList = prepared<{ listId: string }, StepRecord>(({ listId }) => ({
  item: jsonObject<StepRecord>({
    id: sql`coalesce(steps.id::text, ${WIDER_STEP})`,
    wave: sql`steps.wave`,
    groups: jsonArray(
      sql`row_to_json(named)`,
      sql`from unnest(steps.group_ids, steps.group_names) named (id, name)`,
    ),
    due_at: isoText(sql`steps.due_at`),
    sent_at: isoText(sql`steps.sent_at`),
    invited: sql`coalesce(answers.invited, 0)`,
    seen: sql`coalesce(answers.seen, 0)`,
    requested: sql`coalesce(answers.requested, 0)`,
    passed: sql`coalesce(answers.passed, 0)`,
  }),
  rows: sql`from (
      select id, 'preferred'::invite_wave wave, seq, group_ids, group_names, due_at, sent_at
      from wave_steps where list_id = ${listId}
      union all
      select null, 'wider', null, null, null, wider_wave_at, opened_at
      from shift_lists where id = ${listId}
    ) steps
    left join (
      select wave, step_id, count(*) invited, count(seen_at) seen, count(passed_at) passed,
        count(*) filter (where ${hasRequested}) requested
      from invites where list_id = ${listId} group by wave, step_id
    ) answers on answers.wave = steps.wave and answers.step_id is not distinct from steps.id
    order by steps.wave, steps.sent_at nulls last, steps.due_at, steps.seq`,
}));

const skillsWanted = prepared<{ listId: string; now: string }, string>(({ listId, now }) => ({
  item: sql`shifts.skill_id`,
  rows: sql`from shifts where shifts.list_id = ${listId} and ${isOpenAndAhead(now)}
    group by shifts.skill_id`,
}));

const answerRank = sql`case
  when ${hasRequested} then 0
  when invites.passed_at is not null then 1
  when invites.seen_at is not null then 2
  else 3
end`;

const invitees = paged<{ listId: string; stepId?: string; widerOnly?: boolean }, Invitee>(
  { keys: [[answerRank, "bigint"], ...byName("users").keys] },
  ({ listId, stepId, widerOnly }, page) => ({
    item: jsonObject<Invitee>({
      ...storedFields(invite, invites),
      user: personJson,
      requested: hasRequested,
    }),
    rows: sql`from invites join users on users.id = invites.user_id ${page.where(
      sql`invites.list_id = ${listId}`,
      stepId && sql`invites.step_id = ${stepId}`,
      widerOnly && sql`invites.wave = 'wider'`,
    )}`,
  }),
);

export async function listWaves(
  context: ServiceContext,
  caller: Caller,
  listId: string,
): Promise<WaveStep[]> {
  const hospitalId = await requireOwn(context, caller, "list", listId);
  const records = await stepsOfList(context.db, { listId });
  const steps = records.map((step) => ({ ...step, reach: 0 }));
  const unsent = steps.filter((step) => step.sent_at === null);
  if (unsent.length === 0) return steps;

  const reach = await countReach(context, {
    hospital_id: hospitalId,
    list_id: listId,
    skill_ids: await skillsWanted(context.db, { listId, now: nowOf(context) }),
    steps: unsent.map((step) => step.groups.map((group) => group.id)),
  });
  for (const [index, step] of unsent.entries()) {
    step.reach = step.wave === "wider" ? reach.wider : (reach.steps[index] ?? 0);
  }
  return steps;
}

export async function listInvitees(
  context: ServiceContext,
  caller: Caller,
  listId: string,
  { step, ...page }: PageQuery & { step?: string },
): Promise<Collection<Invitee>> {
  await requireOwn(context, caller, "list", listId);
  const widerOnly = step === WIDER_STEP;
  return invitees(context.db, { ...page, listId, widerOnly, stepId: widerOnly ? undefined : step });
}
