/** A draft's sections as one flat list, so that only the rows in view are drawn. */

import type { DraftSection, DraftShift } from "@wardwave/core";
import type { Hospital } from "@wardwave/schemas";

export type EditorRow = { key: string } & (
  | { type: "head"; section: DraftSection; folded: boolean }
  | { type: "shift"; hospital: Hospital; shift: DraftShift }
  | { type: "foot"; hospital: Hospital }
);

export function editorRows(
  sections: DraftSection[],
  isFolded: (section: DraftSection) => boolean,
): EditorRow[] {
  return sections.flatMap((section): EditorRow[] => {
    const { id, hospital, shifts } = section;
    const folded = isFolded(section);
    const head: EditorRow = { type: "head", key: id, section, folded };
    if (folded) return [head];
    return [
      head,
      ...shifts.map((shift): EditorRow => ({ type: "shift", key: shift.id, hospital, shift })),
      { type: "foot", key: `${id}.foot`, hospital },
    ];
  });
}
