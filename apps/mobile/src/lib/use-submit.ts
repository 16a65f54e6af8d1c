/** Sends a form once, never while offline, and keeps what was typed when it is refused. */

import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useOfflineReason } from "../data/connectivity";
import { showRefusal } from "./form-errors";

/** The props of the form's button, and any refusal that belongs to no one field. */
export interface Submit {
  onPress: () => void;
  loading: boolean;
  disabledReason: string | null;
  refusal: string | undefined;
}

export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submit {
  const disabledReason = useOfflineReason();
  const { isSubmitting: loading, errors } = form.formState;
  const submit = form.handleSubmit((values) =>
    save(values).catch((error) => showRefusal(error, form)),
  );

  function onPress(): void {
    if (!disabledReason && !loading) void submit();
  }

  return { onPress, loading, disabledReason, refusal: errors.root?.message };
}
