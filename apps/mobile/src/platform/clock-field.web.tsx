/** A date or a time, typed or chosen in the browser's own input. */

import { FieldFrame, useFieldStyle } from "@wardwave/ui";
import type { CSSProperties, ReactNode } from "react";
import type { ClockFieldProps } from "./clock-field";

const FILLING: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minWidth: 0,
  appearance: "none",
};

export function ClockField({ mode, value, onChange, min, ...frame }: ClockFieldProps): ReactNode {
  const field = useFieldStyle(frame.error) as CSSProperties;
  return (
    <FieldFrame {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value}
        min={min}
        // Without a limit, browsers wait for a six-digit year.
        max={mode === "date" ? "9999-12-31" : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...field, ...FILLING }}
      />
    </FieldFrame>
  );
}
