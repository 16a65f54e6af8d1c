/** Holds the open task's sheet above a screen's rows, which a long list recycles. */

import { type ReactNode, useState } from "react";
import { AssignSheet } from "./assign-sheet";
import { CancelShiftSheet } from "./cancel-shift-sheet";
import { DeclineSheet } from "./decline-sheet";
import { EditShiftSheet } from "./edit-shift-sheet";
import { OfferSheet } from "./offer-sheet";
import { ReleaseSheet } from "./release-sheet";
import { type ShiftTask, StartTask } from "./shift-task";

function sheetFor(task: ShiftTask, onClose: () => void): ReactNode {
  switch (task.kind) {
    case "edit":
      return <EditShiftSheet {...task} onClose={onClose} />;
    case "assign":
      return <AssignSheet {...task} onClose={onClose} />;
    case "offer":
      return <OfferSheet {...task} onClose={onClose} />;
    case "cancel":
      return <CancelShiftSheet {...task} onClose={onClose} />;
    case "decline":
      return <DeclineSheet {...task} onClose={onClose} />;
    case "release":
    case "replace":
      return <ReleaseSheet {...task} replace={task.kind === "replace"} onClose={onClose} />;
  }
}

export interface ShiftTasksProps {
  children: ReactNode;
}

export function ShiftTasks({ children }: ShiftTasksProps): ReactNode {
  const [task, setTask] = useState<ShiftTask | null>(null);
  return (
    <StartTask value={setTask}>
      {children}
      {task && sheetFor(task, () => setTask((open) => (open === task ? null : open)))}
    </StartTask>
  );
}
