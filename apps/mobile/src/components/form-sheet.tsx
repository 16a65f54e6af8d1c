/** A sheet that holds one form. It asks before it lets typed text go. */

import { Sheet, type SheetProps } from "@wardwave/ui";
import type { ReactNode } from "react";
import type { Submit } from "../lib/use-submit";
import { SubmitButton } from "./submit-button";

export interface FormSheetProps extends Omit<SheetProps, "open" | "footer"> {
  dirty: boolean;
  submit: Submit;
  submitLabel: string;
  danger?: boolean;
}

export function FormSheet({ submit, submitLabel, danger, ...sheet }: FormSheetProps): ReactNode {
  return (
    <Sheet
      open
      {...sheet}
      footer={<SubmitButton label={submitLabel} danger={danger} {...submit} />}
    />
  );
}
