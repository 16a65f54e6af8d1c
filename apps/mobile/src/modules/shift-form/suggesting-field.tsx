/** A text field that offers what was typed in it for earlier shifts. */

import type { ShiftFields } from "@wardwave/schemas";
import { Chip, ChipRow, TextField } from "@wardwave/ui";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import type { ShiftFormValues } from "./shift-form-values";

const MOST_SHOWN = 4;

export interface SuggestingFieldProps {
  control: Control<ShiftFormValues, unknown, ShiftFields>;
  name: "ward" | "rate_note";
  label: string;
  suggestions?: string[];
}

export function SuggestingField({
  control,
  name,
  label,
  suggestions = [],
}: SuggestingFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const text = field.value ?? "";
  // The chips stay once one is chosen, so that the form does not move under the finger.
  const commonest = suggestions.slice(0, MOST_SHOWN);
  const offered = commonest.includes(text)
    ? commonest
    : suggestions
        .filter((each) => each.toLowerCase().includes(text.trim().toLowerCase()))
        .slice(0, MOST_SHOWN);

  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        value={text}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map((each) => (
            <Chip
              key={each}
              label={each}
              selected={each === text}
              onPress={() => field.onChange(each)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
