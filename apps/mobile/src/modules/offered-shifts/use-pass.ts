/** "I can't do these": turns down the lists that some shifts are on. */

import type { OfferedShift } from "@wardwave/schemas";
import { useWrite } from "../../data/use-write";
import { patchShifts } from "./shift-cache";

export const PASSED = {
  title: "You passed on this list",
  message: "You won't be reminded about it, and you can still request its shifts.",
} as const;

export interface Pass {
  hasPassed: boolean;
  pass: () => void;
  isPending: boolean;
  disabledReason: string | null;
}

export function usePass(shifts: readonly OfferedShift[]): Pass {
  const { mutate, isPending, disabledReason } = useWrite("passList", {
    onSuccess: ({ list_id, wave, seen_at, passed_at }) =>
      patchShifts((shift) =>
        shift.list_id === list_id ? { ...shift, invite: { wave, seen_at, passed_at } } : shift,
      ),
  });
  const undecided = new Set(
    shifts.filter(({ invite }) => !invite?.passed_at).map(({ list_id }) => list_id),
  );
  return {
    hasPassed: shifts.length > 0 && undecided.size === 0,
    pass() {
      for (const id of undecided) mutate({ id });
    },
    isPending,
    disabledReason,
  };
}
