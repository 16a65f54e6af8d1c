/** Says what a change will do before it is made: who is told, and whether the deadline moves. */

import type { Impact, NotificationKind } from "@wardwave/schemas";
import type { Moment } from "../durations";
import { counted, listed } from "../sentences";
import { zonedMomentLabel } from "./progress";

const NAMES_SHOWN = 3;

/** "Amara Okafor and Mei Lin", or the first few and "9 others". */
export function peopleLabel(names: readonly string[], count = names.length): string {
  const shown = names.slice(0, NAMES_SHOWN);
  if (shown.length === 0) return counted(count, "person", "people");
  return listed(count > shown.length ? [...shown, counted(count - shown.length, "other")] : shown);
}

const WHAT_HAPPENS: Partial<Record<NotificationKind, string>> = {
  invite: "will be offered the work",
  changed: "will be told of the change",
  cancelled: "will be told that their work is cancelled",
  declined: "will be declined",
};

export function impactLines(impact: Impact, zone: string, now: Moment): string[] {
  const lines = impact.told.map(
    ({ kind, count, names }) =>
      `${peopleLabel(names, count)} ${WHAT_HAPPENS[kind] ?? "will be told"}.`,
  );
  if (lines.length === 0) lines.push("Nobody needs to be told.");
  if (impact.deadline_moves_to) {
    lines.push(`The deadline moves to ${zonedMomentLabel(impact.deadline_moves_to, zone, now)}.`);
  }
  return lines;
}

export function offeredTo(impact: Impact): number {
  return impact.told.find(({ kind }) => kind === "invite")?.count ?? 0;
}
