/** A calendar date, as YYYY-MM-DD. */

import type { ReactNode } from "react";
import { ClockField, type ClockFieldProps } from "./clock-field";

export function DateField(props: Omit<ClockFieldProps, "mode">): ReactNode {
  return <ClockField {...props} mode="date" />;
}
