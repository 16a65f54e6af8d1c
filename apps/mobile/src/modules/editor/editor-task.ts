/** What can be open on top of the editor. */

import type { DraftShift, LocatedProblem } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";

export type EditorTask =
  | { kind: "shift"; hospital: Hospital; shift?: DraftShift; problem?: string }
  | { kind: "copy"; hospital: Hospital; shift: DraftShift }
  | { kind: "plan"; hospital: Hospital }
  | { kind: "earlier"; postingId?: string }
  | { kind: "hospitals" | "clashes" | "import" };

export type OpenTask = (task: EditorTask) => void;

/** Where a problem is mended, or null if that is in the editor's own fields. */
export function taskToMend({ section, shift, message }: LocatedProblem): EditorTask | null {
  if (!section) return null;
  const { hospital, shifts } = section;
  if (shift) return { kind: "shift", hospital, shift, problem: message };
  return { kind: shifts.length === 0 ? "shift" : "plan", hospital };
}
