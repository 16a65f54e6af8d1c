/** Records that a shift was looked at, and keeps what had changed in view for this visit. */

import { useIsFocused } from "@react-navigation/native";
import type { OfferedShift, Terms } from "@wardwave/schemas";
import { useEffect, useState } from "react";
import { api } from "../../data/api";
import { useOnline } from "../../data/connectivity";
import { patchShifts } from "../offered-shifts/shift-cache";

function hasActiveRequest({ my_request }: OfferedShift): boolean {
  return my_request?.status === "pending" || my_request?.status === "confirmed";
}

async function markSeen(id: string, version: number): Promise<void> {
  await api.markShiftSeen({ id, body: { version } });
  patchShifts((shift) =>
    shift.id === id && shift.version === version
      ? { ...shift, is_new: false, was: hasActiveRequest(shift) ? shift.was : null }
      : shift,
  );
}

/** A look clears a change. With an active request, only acknowledging it does. */
export function useEarlierTerms(shift: OfferedShift): Terms | null {
  const { id, version } = shift;
  const isFocused = useIsFocused();
  const isOnline = useOnline();

  useEffect(() => {
    // If this fails the shift keeps its mark, and the next visit tries again.
    if (isFocused && isOnline) markSeen(id, version).catch(() => undefined);
  }, [id, version, isFocused, isOnline]);

  const [kept, setKept] = useState(shift.was);
  const was = hasActiveRequest(shift) ? shift.was : (kept ?? shift.was);
  if (was !== kept) setKept(was);
  return was;
}
