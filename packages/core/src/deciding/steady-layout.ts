/**
 * Keeps a live list of shifts still under a finger that is about to tap Confirm.
 *
 * What a row says always follows the server. Where it sits does not: rows never leave, shrink or
 * swap by themselves, and nothing is added above a Confirm button that is on screen. Such rows are
 * held until the reader asks for them, or no Confirm is left for them to push.
 */

import type { ManagedShift, ReviewedRequest } from "@wardwave/schemas";
import { warningsOf } from "./requesters";

/** How much height a request's row has, which alone decides the lines that it draws. */
export const ROOM = { name: 0, buttons: 1, remarks: 2 } as const;

export interface Seat {
  request: ReviewedRequest;
  room: number;
  /** It appeared while the list was on screen. */
  late: boolean;
  /** The server no longer lists it, so `request` is the last that was known. */
  gone: boolean;
}

interface HasShift {
  shift: ManagedShift;
}

export interface ShiftBlock<Entry extends HasShift> {
  entry: Entry;
  seats: Seat[];
  gone: boolean;
}

export interface SteadyLayout<Entry extends HasShift> {
  blocks: ShiftBlock<Entry>[];
  /** What has arrived but is not drawn yet. */
  held: { kind: "shift" | "request"; shiftId: string }[];
}

function roomFor(request: ReviewedRequest): number {
  if (request.status !== "pending") return ROOM.name;
  return request.note || warningsOf(request).length > 0 ? ROOM.remarks : ROOM.buttons;
}

/** Confirmed people first, then those waiting in the order that they asked. */
function seatsFor(requests: ReviewedRequest[], late: boolean): Seat[] {
  return [
    ...requests.filter(({ status }) => status === "confirmed"),
    ...requests.filter(({ status }) => status === "pending"),
  ].map((request) => ({ request, room: roomFor(request), late, gone: false }));
}

function blockFor<Entry extends HasShift>(entry: Entry, late: boolean): ShiftBlock<Entry> {
  return { entry, seats: seatsFor(entry.shift.requests, late), gone: false };
}

export function freshLayout<Entry extends HasShift>(entries: Entry[]): SteadyLayout<Entry> {
  return { blocks: entries.map((entry) => blockFor(entry, false)), held: [] };
}

export function offersConfirm(block: ShiftBlock<HasShift>): boolean {
  return block.seats.some((seat) => !seat.gone && seat.request.status === "pending");
}

function reseated(seat: Seat, requests: ReviewedRequest[], mayGrow: boolean): Seat {
  const request = requests.find(({ id }) => id === seat.request.id);
  if (!request) return seat.gone ? seat : { ...seat, gone: true };
  const room = mayGrow ? Math.max(seat.room, roomFor(request)) : seat.room;
  const same = request === seat.request && room === seat.room && !seat.gone;
  return same ? seat : { ...seat, request, room, gone: false };
}

/**
 * The layout that follows `shown` once `latest` has arrived. `guardId` is the lowest shift on screen
 * with a Confirm button. Seats that did not change keep their identity, so their rows do not render.
 */
export function steadyLayout<Entry extends HasShift>(
  shown: ShiftBlock<Entry>[],
  latest: Entry[],
  guardId: string | null,
): SteadyLayout<Entry> {
  const guard = shown.findIndex((block) => block.entry.shift.id === guardId);
  const shownIds = new Set(shown.map((block) => block.entry.shift.id));
  const known = new Map<string, { entry: Entry; newAbove: Entry[] }>();
  let newcomers: Entry[] = [];
  for (const entry of latest) {
    if (shownIds.has(entry.shift.id)) {
      known.set(entry.shift.id, { entry, newAbove: newcomers });
      newcomers = [];
    } else {
      newcomers.push(entry);
    }
  }

  const { blocks, held }: SteadyLayout<Entry> = { blocks: [], held: [] };
  shown.forEach((block, index) => {
    const shiftId = block.entry.shift.id;
    const now = known.get(shiftId);
    for (const entry of now?.newAbove ?? []) {
      if (index <= guard) held.push({ kind: "shift", shiftId: entry.shift.id });
      else blocks.push(blockFor(entry, true));
    }

    const requests = now?.entry.shift.requests ?? [];
    const seats = block.seats.map((seat) => reseated(seat, requests, index > guard));
    const unseated = requests.filter(({ id }) => !seats.some((seat) => seat.request.id === id));
    for (const seat of seatsFor(unseated, true)) {
      // A row added to the guarded shift itself goes under its buttons, and pushes none.
      if (index < guard) held.push({ kind: "request", shiftId });
      else seats.push(seat);
    }

    const sameSeats = seats.every((seat, place) => seat === block.seats[place]);
    blocks.push({
      entry: now?.entry ?? block.entry,
      seats: sameSeats ? block.seats : seats,
      gone: !now,
    });
  });
  return { blocks: [...blocks, ...newcomers.map((entry) => blockFor(entry, true))], held };
}
