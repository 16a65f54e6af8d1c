/** A time on the clock, as HH:mm. */

import type { ReactNode } from "react";
import { ClockField, type ClockFieldProps } from "./clock-field";

export function TimeField(props: Omit<ClockFieldProps, "mode" | "min">): ReactNode {
  return <ClockField {...props} mode="time" />;
}
