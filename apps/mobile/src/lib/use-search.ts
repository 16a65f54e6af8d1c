/** The text of a search field, and what to ask the server once typing pauses. */

import { useState } from "react";
import { useDebounce } from "use-debounce";

const PAUSE_MS = 200;

export interface Search {
  field: { value: string; onChangeText: (text: string) => void };
  q: string | undefined;
}

export function useSearch(): Search {
  const [value, onChangeText] = useState("");
  const [settled] = useDebounce(value.trim(), PAUSE_MS);
  return { field: { value, onChangeText }, q: settled || undefined };
}
