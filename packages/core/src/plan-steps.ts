/** A wave plan before it is sent: its steps, the words for it, and what to warn of. */

import type { Group, PlanOutline, Reach, WaveTime } from "@wardwave/schemas";
import { durationLabel, iso, MINUTE, type Moment, millis } from "./durations";
import { WIDE_OUTLINE, waveInstant } from "./plans";
import { counted, listed } from "./sentences";
import { momentLabel } from "./time-labels";

type NamedGroup = Pick<Group, "id" | "name" | "hospital_id">;

const USUAL_GAP_MINUTES = 60;

export function groupNames(ids: string[], groups: readonly NamedGroup[]): string {
  return listed(ids.map((id) => groups.find((group) => group.id === id)?.name ?? "A group"));
}

/** "in 15 min", or "on Sun 10 Jan, 18:00". */
export function waveTimeLabel(when: WaveTime, zone: string): string {
  return "at" in when
    ? `on ${momentLabel(when.at, zone)}`
    : `in ${durationLabel(when.after_minutes * MINUTE)}`;
}

/** "Core team now, everyone in 15 min" */
export function planLabel(plan: PlanOutline, groups: readonly NamedGroup[], zone: string): string {
  if (plan.groups.length === 0) return "Wider pool now";
  const first = groupNames(plan.groups, groups);
  const rest = plan.later.map(
    (step) => `${groupNames(step.groups, groups)} ${waveTimeLabel(step.when, zone)}`,
  );
  if (plan.wider) rest.push(`everyone ${waveTimeLabel(plan.wider, zone)}`);
  return rest.length === 0 ? `${first} only` : [`${first} now`, ...rest].join(", ");
}

/** The groups of each step in order, as `measureReach` takes them. */
export function groupSteps(plan: PlanOutline): string[][] {
  return plan.groups.length === 0 ? [] : [plan.groups, ...plan.later.map((step) => step.groups)];
}

/** How many each wave that the plan sends would invite, in order. */
export function reachByWave(plan: PlanOutline, reach: Reach): number[] {
  return plan.groups.length === 0 || plan.wider ? [...reach.steps, reach.wider] : reach.steps;
}

/** "7 professionals, then 155 more" */
export function reachLabel(plan: PlanOutline, reach: Reach): string {
  const [first = 0, ...later] = reachByWave(plan, reach);
  const more = later.map((count) => `then ${counted(count, "more", "more")}`);
  return [counted(first, "professional"), ...more].join(", ");
}

export function reachWarning(plan: PlanOutline, reach: Reach): string | null {
  const counts = reachByWave(plan, reach);
  if (counts.every((count) => count === 0)) return "Nobody would be invited";
  const empty = counts.indexOf(0);
  return empty < 0 ? null : `Wave ${empty + 1} would reach nobody`;
}

/** Why a wave cannot go then, or null. `previous` is the time of the wave before, if it has one. */
export function waveTimeProblem(
  when: WaveTime,
  bounds: { previous?: WaveTime; deadline: Moment | null; now: Moment },
): string | null {
  const { previous, deadline, now } = bounds;
  const at = millis(waveInstant(when, now));
  if (at <= millis(now)) return "That time has passed";
  if (deadline && at >= millis(deadline)) return "A wave must go before the deadline";
  const tooSoon = previous && at <= millis(waveInstant(previous, now));
  return tooSoon ? "Choose a time after the wave before" : null;
}

function anHourAfter(when: WaveTime = { after_minutes: 0 }): WaveTime {
  return "at" in when
    ? { at: iso(millis(when.at) + USUAL_GAP_MINUTES * MINUTE) }
    : { after_minutes: when.after_minutes + USUAL_GAP_MINUTES };
}

/** Adds a wave an hour after the last, and moves the wider pool back if it would come first. */
export function withLaterWave(plan: PlanOutline, groups: string[], now: Moment): PlanOutline {
  const when = anHourAfter(plan.later.at(-1)?.when);
  const overtaken = plan.wider && waveInstant(plan.wider, now) <= waveInstant(when, now);
  return {
    groups: plan.groups,
    later: [...plan.later, { groups, when }],
    wider: overtaken ? anHourAfter(when) : plan.wider,
  };
}

/** The same ladder with another hospital's groups of the same names, or null if it lacks one. */
export function planAtHospital(
  plan: PlanOutline,
  hospitalId: string,
  groups: readonly NamedGroup[],
): PlanOutline | null {
  if (plan.groups.length === 0) return WIDE_OUTLINE;
  const nameOf = new Map(groups.map(({ id, name }) => [id, name.toLowerCase()]));
  const there = groups.filter((group) => group.hospital_id === hospitalId);
  const namesakes = (ids: string[]): string[] =>
    ids.flatMap((id) => there.find((group) => nameOf.get(group.id) === nameOf.get(id))?.id ?? []);
  if (groupSteps(plan).some((ids) => namesakes(ids).length < ids.length)) return null;
  return {
    groups: namesakes(plan.groups),
    later: plan.later.map((step) => ({ ...step, groups: namesakes(step.groups) })),
    wider: plan.wider,
  };
}
