/** Saves against the version that the editor has seen, and finds out who got there first. */

import { ApiError } from "@wardwave/api";
import { useState } from "react";

export interface Rivalry<Stored> {
  /** The record as someone else left it, once a save has been refused as stale. */
  theirs: Stored | null;
  /** Resolves to false when it was stale. The next attempt is made against `theirs`. */
  attempt: (save: (seen: Stored) => Promise<unknown>) => Promise<boolean>;
}

export function useRival<Stored>(
  opened: Stored,
  readLatest: () => Promise<Stored>,
): Rivalry<Stored> {
  const [theirs, setTheirs] = useState<Stored | null>(null);
  return {
    theirs,
    async attempt(save) {
      try {
        await save(theirs ?? opened);
        return true;
      } catch (error) {
        if (!(error instanceof ApiError && error.code === "stale")) throw error;
        setTheirs(await readLatest());
        return false;
      }
    },
  };
}
