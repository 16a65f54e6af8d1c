/** The things that an administrator can start from a shift or a request, wherever it is drawn. */

import { type RosterEntry, spanLabel } from "@wardwave/core";
import type { ReviewedRequest } from "@wardwave/schemas";
import { createContext, use } from "react";

export type ShiftTarget = Pick<RosterEntry, "shift" | "hospital">;

export interface RequestTarget extends ShiftTarget {
  request: ReviewedRequest;
}

export type ShiftTask =
  | (ShiftTarget & { kind: "edit" | "assign" | "offer" | "cancel" })
  | (RequestTarget & { kind: "decline" | "release" | "replace" });

export interface ShiftSheetProps extends ShiftTarget {
  onClose: () => void;
}

export type RequestSheetProps = ShiftSheetProps & RequestTarget;

export const StartTask = createContext<((task: ShiftTask) => void) | null>(null);

export function useStartTask(): (task: ShiftTask) => void {
  const start = use(StartTask);
  if (!start) throw new Error("A shift's actions need ShiftTasks above them");
  return start;
}

/** "Day surgery, Mon 11 Jan, 08:00–13:00" */
export function shiftName({ shift, hospital }: ShiftTarget): string {
  return `${shift.ward}, ${spanLabel(shift, hospital.timezone)}`;
}

export function shiftSubtitle(target: ShiftTarget): string {
  return `${target.hospital.name} · ${shiftName(target)}`;
}
