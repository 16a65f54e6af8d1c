/** Turns the dates and clock times that people type into instants, and back. */

import { calendarDate, spanProblem } from "@wardwave/schemas";
import type { Span } from "./durations";
import { addDays, instantsAt, isRealDate, localDate, localTime } from "./hospital-time";
import { dateLabel } from "./time-labels";

/** Which of the two, on the night when the clocks go back. */
export type Occurrence = "first" | "second";

/** A shift's times on its hospital's clock. Dates are YYYY-MM-DD and times HH:mm. */
export interface LocalSpan {
  date: string;
  start: string;
  end: string;
  /** Without it, an end at or before the start means the next day. */
  endDate?: string;
  startOccurrence?: Occurrence;
  endOccurrence?: Occurrence;
}

export interface TimeProblem {
  /** `repeated` is mended by choosing an occurrence. */
  kind: "invalid" | "skipped" | "repeated";
  message: string;
}

export interface SpanProblem extends TimeProblem {
  field: "start" | "end";
}

export type Reading<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

function refused(kind: TimeProblem["kind"], message: string): Reading<never, TimeProblem> {
  return { ok: false, problem: { kind, message } };
}

export function readLocalMoment(
  date: string,
  time: string,
  zone: string,
  occurrence?: Occurrence,
): Reading<string, TimeProblem> {
  if (!isRealDate(date)) {
    return refused("invalid", date ? `There is no such date as ${date}` : "Choose a date");
  }
  const outOfRange = calendarDate.safeParse(date).error?.issues[0];
  if (outOfRange) return refused("invalid", outOfRange.message);
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) {
    return refused("invalid", "Enter a time, such as 08:00");
  }
  const [first, second] = instantsAt(date, time, zone);
  if (!first) {
    return refused(
      "skipped",
      `${time} does not exist on ${dateLabel(date)}: the clocks skip that time`,
    );
  }
  if (second && !occurrence) {
    return refused(
      "repeated",
      `${time} happens twice on ${dateLabel(date)}, when the clocks go back. Say which you mean`,
    );
  }
  return { ok: true, value: second && occurrence === "second" ? second : first };
}

export function readLocalSpan(local: LocalSpan, zone: string): Reading<Span, SpanProblem> {
  const start = readLocalMoment(local.date, local.start, zone, local.startOccurrence);
  if (!start.ok) return { ok: false, problem: { ...start.problem, field: "start" } };

  const endDate = local.endDate || impliedEndDate(local);
  const end = readLocalMoment(endDate, local.end, zone, local.endOccurrence);
  if (!end.ok) return { ok: false, problem: { ...end.problem, field: "end" } };

  const span = { starts_at: start.value, ends_at: end.value };
  const message = spanProblem(span);
  return message
    ? { ok: false, problem: { kind: "invalid", message, field: "end" } }
    : { ok: true, value: span };
}

export function impliedEndDate({ date, start, end }: LocalSpan): string {
  return end <= start ? addDays(date, 1) : date;
}

/** Which occurrence an instant is, where its clock time happens twice. */
export function occurrenceOf(moment: string, zone: string): Occurrence | undefined {
  const [, second] = instantsAt(localDate(moment, zone), localTime(moment, zone), zone);
  if (!second) return undefined;
  return Date.parse(moment) < Date.parse(second) ? "first" : "second";
}

/** The reverse of `readLocalSpan`. It has an end date only where the times alone would mislead. */
export function toLocalSpan(span: Span, zone: string): LocalSpan {
  const local = {
    date: localDate(span.starts_at, zone),
    start: localTime(span.starts_at, zone),
    end: localTime(span.ends_at, zone),
  };
  const endDate = localDate(span.ends_at, zone);
  return {
    ...local,
    endDate: endDate === impliedEndDate(local) ? undefined : endDate,
    startOccurrence: occurrenceOf(span.starts_at, zone),
    endOccurrence: occurrenceOf(span.ends_at, zone),
  };
}

/** The same clock times some days on, whatever the clocks do in between. */
export function moveLocalSpan({ date, start, end, endDate }: LocalSpan, days: number): LocalSpan {
  return { date: addDays(date, days), start, end, endDate: endDate && addDays(endDate, days) };
}
