/** Asks the server what a change would do, a moment after the typing stops. */

import { hashKey, keepPreviousData } from "@tanstack/react-query";
import type { Impact, Rehearsal } from "@wardwave/schemas";
import { useDebounce } from "use-debounce";
import { useRead } from "../../data/use-read";

const TYPING_PAUSE_MS = 300;

export interface Forecast {
  impact: Impact | undefined;
  /** The refusal that the real change would get. */
  error: Error | null;
}

export function useRehearsal(change: Rehearsal): Forecast {
  const [body] = useDebounce(change, TYPING_PAUSE_MS, {
    equalityFn: (one, other) => hashKey([one]) === hashKey([other]),
  });
  const { data, error } = useRead(
    "rehearse",
    { body },
    { stored: false, staleTime: 0, gcTime: 0, placeholderData: keepPreviousData },
  );
  return { impact: data, error };
}
