/** Who is invited when: plans before a list goes out, and what each step achieved after. */

import { z } from "zod";
import { LIMITS } from "./limits";
import { person } from "./people";
import { count, flag, id, ids, instant, version } from "./primitives";
import { WAVES } from "./states";

const stepGroups = ids().min(1, "Choose at least one group");

function steps<Step extends z.ZodType>(step: Step) {
  return z.array(step).max(LIMITS.waveSteps, `At most ${LIMITS.waveSteps} later waves`);
}

export const plan = z
  .strictObject({
    wide: flag.optional(),
    groups: ids().optional(),
    later: steps(z.strictObject({ groups: stepGroups, at: instant })).optional(),
    wider_wave_at: instant.nullish(),
    version: version.optional(),
  })
  .refine(({ wide, groups }) => wide || groups, {
    path: ["groups"],
    error: "Choose at least one group, or the wider pool",
  })
  .refine(
    ({ wide, groups, later, wider_wave_at }) =>
      !(wide && (groups?.length || later?.length || wider_wave_at)),
    { path: ["wide"], error: "The wider pool includes everyone, so leave out groups and times" },
  );
export type Plan = z.output<typeof plan>;

const MINUTES_IN_A_YEAR = 525_600;

export const waveTime = z.union([
  z.strictObject({ after_minutes: z.int().min(1).max(MINUTES_IN_A_YEAR) }),
  z.strictObject({ at: instant }),
]);
export type WaveTime = z.output<typeof waveTime>;

export const planOutline = z
  .strictObject({
    groups: ids().describe("Invited first. With none, the list goes straight to the wider pool."),
    later: steps(z.strictObject({ groups: stepGroups, when: waveTime })),
    wider: waveTime.nullable(),
  })
  .describe("A plan that is kept for later, so its times may count from the moment of publishing.");
export type PlanOutline = z.output<typeof planOutline>;

export const reachQuestion = z.strictObject({
  hospital_id: id,
  list_id: id.optional().describe("Leaves out those who already hold an invite to this list."),
  skill_ids: ids(LIMITS.claims),
  steps: z
    .array(ids())
    .max(LIMITS.waveSteps + 1)
    .describe("The groups of each step, in order."),
});
export type ReachQuestion = z.output<typeof reachQuestion>;

export const reach = z.object({
  hospital_id: id,
  steps: z.array(count).describe("How many more people each step invites."),
  wider: count.describe("How many more the wider pool invites after those."),
  uncovered_skill_ids: z.array(id).describe("Skills that nobody at the hospital is verified for."),
});
export type Reach = z.output<typeof reach>;

/** The wider pool is always a list's last step, and has this in place of an id. */
export const WIDER_STEP = "wider";
export const waveStepId = z.union([id, z.literal(WIDER_STEP)]);

export const waveStep = z.object({
  id: waveStepId,
  wave: z.enum(WAVES),
  groups: z.array(z.object({ id, name: z.string() })),
  due_at: instant.nullable(),
  sent_at: instant.nullable(),
  reach: count.describe("For a step that has not gone, how many more it would invite now."),
  invited: count,
  seen: count,
  requested: count,
  passed: count,
});
export type WaveStep = z.output<typeof waveStep>;

export const invite = z.object({
  id,
  list_id: id,
  user_id: id,
  wave: z.enum(WAVES),
  sent_at: instant,
  seen_at: instant.nullable(),
  passed_at: instant.nullable(),
});
export type Invite = z.output<typeof invite>;

export const invitee = invite.extend({ user: person, requested: flag });
export type Invitee = z.output<typeof invitee>;
