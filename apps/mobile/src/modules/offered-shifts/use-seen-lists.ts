/** Tells the server which invitations have been on screen, for the administrator's wave counts. */

import type { OfferedShift } from "@wardwave/schemas";
import { useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import { api } from "../../data/api";

/** Rows that fly past in a scroll were not read. */
const GLANCE_MS = 400;

export function useSeenLists(): (inView: readonly OfferedShift[]) => void {
  const told = useRef(new Set<string>()).current;

  return useDebouncedCallback((inView: readonly OfferedShift[]) => {
    const unseen = inView.filter(
      ({ invite, list_id }) => invite?.seen_at === null && !told.has(list_id),
    );
    const list_ids = [...new Set(unseen.map(({ list_id }) => list_id))];
    if (list_ids.length === 0) return;

    for (const id of list_ids) told.add(id);
    api.markListsSeen({ body: { list_ids } }).catch(() => {
      // The next look tries again.
      for (const id of list_ids) told.delete(id);
    });
  }, GLANCE_MS);
}
