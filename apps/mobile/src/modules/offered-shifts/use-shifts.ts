/** The reads behind a professional's screens. */

import type { UseQueryResult } from "@tanstack/react-query";
import { type FeedFilters, matchesFilters } from "@wardwave/core";
import { type Commitment, LIMITS, type OfferedShift, type Segment } from "@wardwave/schemas";
import { useMemo } from "react";
import { type Pages, useAll, usePages, useRead } from "../../data/use-read";
import { heldShifts } from "./shift-cache";

const limit = LIMITS.pageSize;

export function useWholeFeed(): Pages<"listOpenShifts"> {
  return usePages("listOpenShifts", { query: { limit } });
}

export interface Feed {
  query: Pages<"listOpenShifts">;
  /** Open when they were read. Live news or the clock may have closed some since. */
  shifts: OfferedShift[];
}

/** Filters apply at once to what is on the device. The server is asked when there may be more. */
export function useFeed({ hospital, skill, posting, from, to }: FeedFilters): Feed {
  const filters = useMemo(
    () => ({ hospital, skill, posting, from, to }),
    [hospital, skill, posting, from, to],
  );
  const whole = useWholeFeed();
  const enabled = whole.hasNextPage && Object.values(filters).some(Boolean);
  const narrowed = usePages("listOpenShifts", { query: { ...filters, limit } }, { enabled });

  const { items } = enabled && narrowed.data ? narrowed : whole;
  const shifts = useMemo(
    () => items.filter((shift) => matchesFilters(shift, filters)),
    [items, filters],
  );
  return { query: enabled && (narrowed.data || shifts.length === 0) ? narrowed : whole, shifts };
}

/** Starts from the row that was tapped, so it opens at once and offline. */
export function useShift(id: string): UseQueryResult<OfferedShift> {
  const held = useMemo(() => heldShifts().get(id), [id]);
  return useRead(
    "getShift",
    { id },
    {
      initialData: held?.shift,
      initialDataUpdatedAt: held?.readAt,
      refetchOnMount: "always",
      gcTime: 0,
      stored: false,
    },
  );
}

export function useOwnRequests(segment: Segment): Pages<"listMyRequests"> {
  return usePages("listMyRequests", { query: { segment } });
}

/** Their requested and confirmed shifts at every hospital. Undefined until they are known. */
export function useCommitments(): Commitment[] | undefined {
  return useAll("listCommitments", {}).data;
}
