/** What to tell somebody about a draft before it is published. */

import type { Reach, ReachQuestion } from "@wardwave/schemas";
import { type Moment, millis } from "../durations";
import { groupSteps, reachWarning } from "../plan-steps";
import type { Draft, DraftProblems, DraftSection } from "./draft";
import { type DraftShift, isFlagged } from "./draft-shift";

/** Why a shift's times could not be published, if they could not. */
export function timesProblem({ times }: DraftShift, now: Moment): string | undefined {
  if (isFlagged(times)) return times.problem;
  return millis(times.starts_at) <= millis(now) ? "This start time has passed" : undefined;
}

export function reachQuestionOf({ hospital, plan, shifts }: DraftSection): ReachQuestion {
  const skill_ids = [...new Set(shifts.map((shift) => shift.skill_id))].sort();
  return { hospital_id: hospital.id, skill_ids, steps: groupSteps(plan) };
}

export function uncoveredWarning(hospitalName: string, skillName: string): string {
  return `Nobody at ${hospitalName} is verified for ${skillName}`;
}

/** A line for each shift that nobody could take, and each plan with a wave that reaches nobody. */
export function publishWarnings(
  draft: Draft,
  reaches: Reach[],
  skillName: (id: string) => string,
): string[] {
  return draft.sections.flatMap(({ hospital, plan }) => {
    const reach = reaches.find((each) => each.hospital_id === hospital.id);
    if (!reach) return [];
    const empty = reachWarning(plan, reach);
    return [
      ...reach.uncovered_skill_ids.map((id) => uncoveredWarning(hospital.name, skillName(id))),
      ...(empty ? [`${empty} at ${hospital.name}`] : []),
    ];
  });
}

/** With no section it is about the heading, and with no shift about the section as a whole. */
export interface LocatedProblem {
  message: string;
  section?: DraftSection;
  shift?: DraftShift;
}

/** In the order of the editor. A problem whose shift or section has gone is left out. */
export function locateProblems(draft: Draft, problems: DraftProblems): LocatedProblem[] {
  const at = (key: string, place = {}): LocatedProblem[] =>
    problems[key] ? [{ message: problems[key], ...place }] : [];
  return [
    ...["title", "lists", "deadline"].flatMap((field) => at(field)),
    ...draft.sections.flatMap((section) => [
      ...at(section.id, { section }),
      ...section.shifts.flatMap((shift) => at(shift.id, { section, shift })),
    ]),
  ];
}

/** The problems of a refused draft that no edit since could have mended. */
export function standingProblems(
  problems: DraftProblems,
  refused: Draft,
  current: Draft,
): DraftProblems {
  const subjectsOf = ({ title, deadline, sections }: Draft): Map<string, unknown> =>
    new Map<string, unknown>([
      ["title", title],
      ["deadline", deadline],
      ["lists", sections],
      ...sections.flatMap(({ id, plan, shifts }): [string, unknown][] => [
        [id, JSON.stringify([plan, deadline, shifts.length > 0])],
        ...shifts.map((shift): [string, unknown] => [shift.id, shift]),
      ]),
    ]);
  const [then, now] = [subjectsOf(refused), subjectsOf(current)];
  return Object.fromEntries(
    Object.entries(problems).filter(([key]) => now.has(key) && now.get(key) === then.get(key)),
  );
}
