/** A task that ends someone's request or work, with an optional reason that they will read. */

import { zodResolver } from "@hookform/resolvers/zod";
import { cancellation } from "@wardwave/schemas";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "../../components/form-text-field";
import { TaskSheet, type TaskSheetProps } from "./task-sheet";

const resolver = zodResolver(cancellation.pick({ reason: true }));

export interface ReasonSheetProps extends Omit<TaskSheetProps, "onSubmit" | "dirty"> {
  onSubmit: (reason: string | null | undefined) => void;
}

export function ReasonSheet({ onSubmit, children, ...sheet }: ReasonSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { reason: "" } });
  return (
    <TaskSheet
      {...sheet}
      dirty={formState.isDirty}
      onSubmit={handleSubmit(({ reason }) => onSubmit(reason))}
    >
      {children}
      <FormTextField
        control={control}
        name="reason"
        label="Reason (optional)"
        hint="It goes in the message."
      />
    </TaskSheet>
  );
}
