/** Turns a plan that was kept for later into one with real times. */

import type { Plan, PlanOutline, WaveTime } from "@wardwave/schemas";
import { iso, MINUTE, type Moment, millis } from "./durations";

export const WIDE_OUTLINE: PlanOutline = { groups: [], later: [], wider: null };

export function waveInstant(when: WaveTime, now: Moment): string {
  return "at" in when ? when.at : iso(millis(now) + when.after_minutes * MINUTE);
}

export function planFromOutline({ groups, later, wider }: PlanOutline, now: Moment): Plan {
  if (groups.length === 0) return { wide: true };
  return {
    groups,
    later: later.map((step) => ({ groups: step.groups, at: waveInstant(step.when, now) })),
    wider_wave_at: wider && waveInstant(wider, now),
  };
}

function retimed(
  outline: PlanOutline,
  now: Moment,
  retime: (wait: number) => WaveTime,
): PlanOutline {
  const move = (when: WaveTime): WaveTime => retime(millis(waveInstant(when, now)) - millis(now));
  return {
    groups: outline.groups,
    later: outline.later.map((step) => ({ groups: step.groups, when: move(step.when) })),
    wider: outline.wider && move(outline.wider),
  };
}

/** With every time counted from publishing, so that it can be used again on another day. */
export function reusableOutline(outline: PlanOutline, now: Moment): PlanOutline {
  return retimed(outline, now, (wait) => ({
    after_minutes: Math.max(1, Math.round(wait / MINUTE)),
  }));
}

/** A ladder that would outlast the deadline is squeezed into the first half of the time left. */
export function fittedOutline(outline: PlanOutline, now: Moment, deadline: Moment): PlanOutline {
  const times = [
    ...outline.later.map((step) => step.when),
    ...(outline.wider ? [outline.wider] : []),
  ];
  const longest = Math.max(0, ...times.map((when) => millis(waveInstant(when, now)) - millis(now)));
  const left = millis(deadline) - millis(now);
  if (longest < left || left <= 0) return outline;
  return retimed(outline, now, (wait) => ({
    at: iso(millis(now) + (wait / longest) * (left / 2)),
  }));
}
