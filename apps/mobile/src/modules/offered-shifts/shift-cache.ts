/** A shift can be held by the feed, by My shifts and by its own screen. These treat them as one. */

import type { InfiniteData } from "@tanstack/react-query";
import type { Collection, OfferedShift, OwnRequest } from "@wardwave/schemas";
import { itemsOf, patchItems, queryClient } from "../../data/cache";

const SHIFT_READS = ["listOpenShifts", "listMyRequests", "getShift"] as const;

/** Every read that a change to a shift or a request can alter. */
export const ALL_READS = [...SHIFT_READS, "listCommitments"] as const;

type ShiftRead = OfferedShift | InfiniteData<Collection<OfferedShift | OwnRequest>>;

export interface HeldShift {
  shift: OfferedShift;
  readAt: number;
}

function shiftsIn(read: ShiftRead): OfferedShift[] {
  if (!("pages" in read)) return [read];
  return itemsOf(read).map((row) => ("shift" in row ? row.shift : row));
}

/** The copy of each shift that was read last, by id. */
export function heldShifts(): Map<string, HeldShift> {
  const held = new Map<string, HeldShift>();
  const reads = SHIFT_READS.flatMap((name) =>
    queryClient.getQueryCache().findAll({ queryKey: [name] }),
  ).sort((one, other) => one.state.dataUpdatedAt - other.state.dataUpdatedAt);

  for (const { state } of reads) {
    for (const shift of state.data ? shiftsIn(state.data as ShiftRead) : []) {
      held.set(shift.id, { shift, readAt: state.dataUpdatedAt });
    }
  }
  return held;
}

/** `patch` gives back the same object for a shift that it leaves alone. */
export function patchShifts(patch: (shift: OfferedShift) => OfferedShift): void {
  patchItems("listOpenShifts", patch);
  patchItems("listMyRequests", (request) => {
    const shift = patch(request.shift);
    return shift === request.shift ? request : { ...request, shift };
  });
  for (const [key, held] of queryClient.getQueriesData<OfferedShift>({ queryKey: ["getShift"] })) {
    const shift = held && patch(held);
    if (shift !== held) queryClient.setQueryData(key, shift);
  }
}

/** Shows the shifts that came with a write's reply, without waiting for another read. */
export function showReplies(requests: readonly OwnRequest[]): void {
  const replies = new Map(requests.map(({ shift }) => [shift.id, shift]));
  patchShifts((held) => {
    const reply = replies.get(held.id);
    return reply && reply.list.seq >= held.list.seq ? reply : held;
  });
}
