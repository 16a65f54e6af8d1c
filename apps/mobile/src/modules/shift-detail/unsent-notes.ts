/** Notes typed for a request and not yet sent. They outlast the screen, as people get called away. */

import { create } from "zustand";
import { onSessionEnd } from "../../data/session";

const useNotes = create<Record<string, string | undefined>>(() => ({}));

onSessionEnd(() => useNotes.setState({}, true));

/** Undefined until they choose to add one. */
export function useNote(shiftId: string): string | undefined {
  return useNotes((notes) => notes[shiftId]);
}

export function keepNote(shiftId: string, note: string | undefined): void {
  useNotes.setState({ [shiftId]: note });
}
