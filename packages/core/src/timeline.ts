/** Lays a shift and the work near it along one line of time. */

import type { Commitment } from "@wardwave/schemas";
import { HOUR, iso, MINUTE, millis, type Span } from "./durations";
import { offsetMinutes } from "./hospital-time";
import { overlaps } from "./surroundings";

/** Other work is drawn when it comes this close. */
const NEARBY = 18 * HOUR;
const MARGIN = 2 * HOUR;
/** As much of a neighbour as its name needs. */
const GLIMPSE = 7 * HOUR;
const TICK_UNIT = 3 * HOUR;
const INTERVALS = 4;

export interface TimelineBar {
  /** Null for the shift itself. */
  commitment: Commitment | null;
  /** Fractions of the whole line. */
  from: number;
  to: number;
}

export interface Timeline {
  /** The shift is in the first lane. A bar that would cover another goes in a later one. */
  lanes: TimelineBar[][];
  /** Evenly spaced instants, from one end of the line to the other. */
  ticks: string[];
}

function intoLanes(bars: readonly TimelineBar[]): TimelineBar[][] {
  const lanes: TimelineBar[][] = [];
  for (const bar of bars) {
    const free = lanes.find((lane) =>
      lane.every(({ from, to }) => to <= bar.from || bar.to <= from),
    );
    if (free) free.push(bar);
    else lanes.push([bar]);
  }
  return lanes;
}

export function timelineAround(shift: Span, others: readonly Commitment[], zone: string): Timeline {
  const start = millis(shift.starts_at);
  const end = millis(shift.ends_at);
  const reach = { starts_at: iso(start - NEARBY), ends_at: iso(end + NEARBY) };
  const near = others.filter((other) => overlaps(other, reach));

  const earliest = Math.min(start - MARGIN, ...near.map((each) => millis(each.ends_at) - GLIMPSE));
  const latest = Math.max(end + MARGIN, ...near.map((each) => millis(each.starts_at) + GLIMPSE));
  const first = earliest - ((earliest + offsetMinutes(earliest, zone) * MINUTE) % TICK_UNIT);
  const step = Math.ceil((latest - first) / INTERVALS / HOUR) * HOUR;

  const place = (moment: string): number =>
    Math.min(1, Math.max(0, (millis(moment) - first) / (step * INTERVALS)));
  const bar = (span: Span, commitment: Commitment | null): TimelineBar => ({
    commitment,
    from: place(span.starts_at),
    to: place(span.ends_at),
  });

  return {
    lanes: intoLanes([bar(shift, null), ...near.map((other) => bar(other, other))]),
    ticks: Array.from({ length: INTERVALS + 1 }, (_, index) => iso(first + index * step)),
  };
}
