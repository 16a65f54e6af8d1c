/** Puts the server's refusal of a form beside the fields that caused it. */

import { ApiError } from "@wardwave/api";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { errorText } from "../data/error-text";

/** A refusal that names none of the form's fields becomes its `root` error. */
export function showRefusal<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  const beside = Object.entries(fields).filter(([name]) => name in form.getValues());
  for (const [name, message] of beside) {
    form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  }
  if (beside.length === 0) form.setError("root", { message: errorText(error) });
}
