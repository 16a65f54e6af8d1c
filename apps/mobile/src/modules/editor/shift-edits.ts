/** The editor's changes to shifts and hospitals. Those made in bulk, or that remove, can be undone. */

import {
  counted,
  type Draft,
  type DraftSection,
  type PlacedShift,
  withDeadlineFollowing,
  withoutSection,
  withoutShifts,
  withShifts,
} from "@wardwave/core";
import { confirm, toast } from "@wardwave/ui";
import { newId } from "../../lib/new-id";
import type { DraftSession } from "./saving/draft-session";

export function editShifts(session: DraftSession, change: (draft: Draft) => Draft): void {
  session.edit((draft) => withDeadlineFollowing(draft, change(draft), Date.now()));
}

export function putShifts(session: DraftSession, placed: PlacedShift[]): void {
  editShifts(session, (draft) => withShifts(draft, placed, newId));
}

function dropShifts(session: DraftSession, placed: PlacedShift[]): void {
  const ids = placed.map(({ shift }) => shift.id);
  editShifts(session, (draft) => withoutShifts(draft, ids));
}

export const UNDO_TOAST = "editor-undo";

function offerUndo(message: string, undo: () => void): void {
  const onClick = (): void => {
    undo();
    toast.dismiss(UNDO_TOAST);
  };
  toast.success(message, { id: UNDO_TOAST, action: { label: "Undo", onClick } });
}

export function addShifts(session: DraftSession, placed: PlacedShift[]): void {
  putShifts(session, placed);
  offerUndo(`Added ${counted(placed.length, "shift")}`, () => dropShifts(session, placed));
}

export function removeShifts(session: DraftSession, placed: PlacedShift[]): void {
  dropShifts(session, placed);
  offerUndo(`Removed ${counted(placed.length, "shift")}`, () => putShifts(session, placed));
}

export async function removeSection(session: DraftSession, section: DraftSection): Promise<void> {
  const agreed =
    section.shifts.length === 0 ||
    (await confirm({
      title: `Remove ${section.hospital.name}?`,
      message: `Its ${counted(section.shifts.length, "shift")} will be taken off this draft.`,
      confirmLabel: "Remove",
      danger: true,
    }));
  if (agreed) editShifts(session, (draft) => withoutSection(draft, section.id));
}
