/** Shows the sheet for the editor's open task. */

import type { ReactNode } from "react";
import type { EditorTask } from "../editor-task";
import { ClashSheet } from "./clash-sheet";
import { CopySheet } from "./copy-sheet";
import { DraftShiftSheet } from "./draft-shift-sheet";
import { EarlierListSheet } from "./earlier-list-sheet";
import { HospitalsSheet } from "./hospitals-sheet";
import { SectionPlanSheet } from "./section-plan-sheet";
import type { TaskProps } from "./task-props";

export interface TaskSheetProps extends TaskProps {
  task: EditorTask;
}

export function TaskSheet({ task, ...props }: TaskSheetProps): ReactNode {
  switch (task.kind) {
    case "shift":
      return <DraftShiftSheet {...props} {...task} />;
    case "copy":
      return <CopySheet {...props} source={task} />;
    case "plan":
      return <SectionPlanSheet {...props} hospital={task.hospital} />;
    case "earlier":
      return <EarlierListSheet {...props} postingId={task.postingId} />;
    case "hospitals":
      return <HospitalsSheet {...props} />;
    case "clashes":
      return <ClashSheet {...props} />;
  }
}
