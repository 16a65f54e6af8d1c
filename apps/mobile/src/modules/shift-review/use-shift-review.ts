/** One shift with its requesters. It opens at once, and offline, from a list that holds it. */

import type { UseQueryResult } from "@tanstack/react-query";
import type { Posting, ShiftReview } from "@wardwave/schemas";
import { useMemo } from "react";
import { itemsOf, queryClient } from "../../data/cache";
import { useRead } from "../../data/use-read";

function shiftIn(name: unknown, data: unknown, id: string): ShiftReview | undefined {
  if (name === "listBoardShifts")
    return itemsOf(data as ShiftReview[]).find((shift) => shift.id === id);
  if (name !== "getPosting") return undefined;
  for (const { shifts, ...list } of (data as Posting).lists) {
    const shift = shifts.find((each) => each.id === id);
    if (shift) return { ...shift, list, hospital: list.hospital };
  }
  return undefined;
}

function newestHeld(
  id: string,
): { initialData: ShiftReview; initialDataUpdatedAt: number } | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey: [name], state }) => {
      const shift = state.data ? shiftIn(name, state.data, id) : undefined;
      return shift ? { initialData: shift, initialDataUpdatedAt: state.dataUpdatedAt } : [];
    })
    .sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt)[0];
}

export function useShiftReview(id: string): UseQueryResult<ShiftReview> {
  const held = useMemo(() => newestHeld(id), [id]);
  return useRead("reviewShift", { id }, { ...held, staleTime: 0 });
}
