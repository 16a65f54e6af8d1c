/** Where a shift, a list and its waves have got to, in an administrator's words. */

import type { ListStatus, ListSummary, ManagedShift, ShiftList, WaveStep } from "@wardwave/schemas";
import { countdownLabel, DAY, type Moment, millis } from "../durations";
import { counted, listed } from "../sentences";
import { isInviting } from "../shift-standing";
import { foreignZoneLabel, relativeMomentLabel } from "../time-labels";
import { restOfShift } from "../urgency";

/** "today at 17:00", followed by "Chicago time" where the device's clock differs. */
export function zonedMomentLabel(moment: Moment, zone: string, now: Moment): string {
  const label = relativeMomentLabel(moment, zone, now);
  const foreign = foreignZoneLabel(moment, zone);
  return foreign ? `${label} ${foreign}` : label;
}

export function waitLabel(moment: Moment, now: Moment): string {
  return `in ${countdownLabel(millis(moment) - millis(now))}`;
}

export type ShiftStage = "ahead" | "started" | "ended" | "cancelled";

export function stageOf(shift: ManagedShift, now: Moment): ShiftStage {
  if (shift.status === "cancelled") return "cancelled";
  if (millis(shift.ends_at) <= millis(now)) return "ended";
  return millis(shift.starts_at) <= millis(now) ? "started" : "ahead";
}

/** It has neither ended nor been cancelled. */
export function isCoverable(shift: ManagedShift, now: Moment): boolean {
  const stage = stageOf(shift, now);
  return stage === "ahead" || stage === "started";
}

/** Slots that nobody fills and that have not been posted again. */
export function gapOf({ slots, filled, reposted }: ManagedShift): number {
  return Math.max(0, slots - filled - reposted);
}

export function canRepost(shift: ManagedShift, now: Moment): boolean {
  return stageOf(shift, now) === "started" && gapOf(shift) > 0 && restOfShift(shift, now) !== null;
}

/** For a day, a shift is marked if it changed, or was added after its list went out. */
export function recentMark(
  shift: ManagedShift,
  publishedAt: string | null,
  now: Moment,
): "New" | "Changed" | null {
  const recent = (moment: string): boolean => millis(now) - millis(moment) < DAY;
  if (shift.changed_at && recent(shift.changed_at)) return "Changed";
  const added = publishedAt !== null && millis(shift.created_at) > millis(publishedAt);
  return added && recent(shift.created_at) ? "New" : null;
}

const MOST_ACTIVE_FIRST: ListStatus[] = ["open", "preferred", "draft", "closed"];

export function overallStatus(lists: readonly ShiftList[]): ListStatus {
  const found = MOST_ACTIVE_FIRST.find((status) => lists.some((list) => list.status === status));
  return found ?? "cancelled";
}

/** "Northgate", or "Northgate + 2 hospitals". */
export function hospitalsLabel([first, ...others]: readonly ListSummary[]): string {
  const name = first?.hospital.name ?? "";
  return others.length > 0 ? `${name} + ${counted(others.length, "hospital")}` : name;
}

/** "closes today at 17:00", for the first of these lists to stop taking requests. */
export function closingLabel(lists: readonly ListSummary[], now: Moment): string | null {
  const [first] = lists
    .filter(({ status }) => isInviting(status))
    .sort((a, b) => millis(a.deadline) - millis(b.deadline));
  return first ? `closes ${zonedMomentLabel(first.deadline, first.hospital.timezone, now)}` : null;
}

/** "wider pool in 24 min" or "next wave in 2 h", for the first scheduled step of these lists. */
export function nextWaveLabel(lists: readonly ListSummary[], now: Moment): string | null {
  const [next] = lists
    .flatMap(({ status, next_wave_at: at, wider_wave_at }) =>
      status === "preferred" && at ? [{ at, wider: at === wider_wave_at }] : [],
    )
    .sort((a, b) => millis(a.at) - millis(b.at));
  return next ? `${next.wider ? "wider pool" : "next wave"} ${waitLabel(next.at, now)}` : null;
}

export function waveStepName({ wave, groups }: WaveStep): string {
  if (wave === "wider") return "Wider pool";
  return listed(groups.map(({ name }) => name)) || "A deleted group";
}

/** "19 invited · 11 seen · 5 requested · 3 can't" */
export function responseLine(steps: readonly WaveStep[]): string {
  const total = (field: "invited" | "seen" | "requested" | "passed"): string =>
    steps.reduce((sum, step) => sum + step[field], 0).toLocaleString("en");
  return `${total("invited")} invited · ${total("seen")} seen · ${total("requested")} requested · ${total("passed")} can't`;
}

/** "Wave 2 of 3 · wider pool in 24 min" */
export function waveHeadline(list: ListSummary, steps: readonly WaveStep[], now: Moment): string {
  const sent = steps.filter((step) => step.sent_at).length;
  if (list.status === "open") return "Open to the wider pool";
  if (list.status !== "preferred") return `${counted(sent, "wave")} went out`;
  return `Wave ${sent} of ${steps.length} · ${nextWaveLabel([list], now) ?? "wider pool not scheduled"}`;
}
