/** What stops a plan from going out. Each problem points at its field, and its shift or list. */

import { waveTimeProblem } from "@wardwave/core";
import type { Plan } from "@wardwave/schemas";
import { sql } from "drizzle-orm";
import { Refusal } from "../../refusal";
import type { Change } from "../change/change";
import type { LockedList } from "../change/locks";
import { shiftName } from "../messages/shift-notices";
import { type NamedShift, readShifts } from "../shifts/stored-shift";

const PROBLEMS_SHOWN = 100;

export interface Publication {
  list: LockedList;
  plan: Plan;
  /** What goes before a field's name in an error, such as "lists.2.". */
  path: string;
}

export interface KnownGroup {
  id: string;
  name: string;
  hospital_id: string;
}

interface Problem {
  field: string;
  message: string | null;
  shiftId?: string;
}

export function deadlineProblem(deadline: string, now: string): string | null {
  return deadline > now ? null : "The deadline has already passed";
}

function draftProblems(list: LockedList, shifts: NamedShift[], now: string): Problem[] {
  const isEmpty = shifts.every((shift) => shift.status === "cancelled");
  return [
    { field: "deadline", message: deadlineProblem(list.deadline, now) },
    {
      field: "shifts",
      message: isEmpty ? `Add at least one shift at ${list.hospital_name}` : null,
    },
    ...shifts.map((shift, index) => ({
      field: `shifts.${index}.starts_at`,
      shiftId: shift.id,
      message:
        shift.status !== "cancelled" && shift.starts_at <= now
          ? `${list.hospital_name}: ${shiftName(shift, list.timezone)} starts in the past`
          : null,
    })),
  ];
}

function ladderProblems({ list, plan }: Publication, known: KnownGroup[], now: string): Problem[] {
  if (plan.wide) return [];
  const { groups = [], later = [] } = plan;
  const bounds = { now, deadline: list.deadline };
  const isDraft = list.status === "draft";
  const widerAt = plan.wider_wave_at === undefined ? list.wider_wave_at : plan.wider_wave_at;
  const widerIsNew = isDraft || widerAt !== list.wider_wave_at;
  const strangers = (ids: string[]): string | null =>
    ids.every((id) =>
      known.some((group) => group.id === id && group.hospital_id === list.hospital_id),
    )
      ? null
      : `Choose groups that belong to ${list.hospital_name}`;

  return [
    {
      field: "groups",
      message:
        isDraft && groups.length === 0
          ? "Choose at least one group, or the wider pool"
          : strangers(groups),
    },
    {
      field: "wider_wave_at",
      message: widerAt && widerIsNew ? waveTimeProblem({ at: widerAt }, bounds) : null,
    },
    ...later.flatMap(({ groups: ids, at }, index) => [
      { field: `later.${index}.groups`, message: strangers(ids) },
      {
        field: `later.${index}.at`,
        message:
          waveTimeProblem({ at }, bounds) ??
          (widerAt && at > widerAt ? "A group's wave must go before the wider pool" : null),
      },
    ]),
  ];
}

export async function requirePublishable(
  change: Change,
  publications: Publication[],
  groups: KnownGroup[],
): Promise<void> {
  const drafts = publications.map(({ list }) => list).filter((list) => list.status === "draft");
  const listed = drafts.length > 0 ? await readShifts(change, drafts, sql`true`) : [];
  const problems = publications
    .flatMap((publication) => {
      const { list, path } = publication;
      const shifts = listed.filter((each) => each.list === list).map(({ shift }) => shift);
      return [
        ...(list.status === "draft" ? draftProblems(list, shifts, change.now) : []),
        ...ladderProblems(publication, groups, change.now),
      ].flatMap(({ field, message, shiftId }) =>
        message ? [{ path: path + field, message, subject: shiftId ?? list.id }] : [],
      );
    })
    .slice(0, PROBLEMS_SHOWN);

  const [first] = problems;
  if (!first) return;
  throw new Refusal("invalid", first.message, {
    fields: Object.fromEntries(problems.map(({ path, message }) => [path, message])),
    subjects: Object.fromEntries(problems.map(({ path, subject }) => [path, subject])),
  });
}
