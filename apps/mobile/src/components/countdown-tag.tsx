/** Counts down the last 24 hours before a shift. It shows nothing earlier, or once it has begun. */

import { countdownLabel, millis, URGENT_WITHIN } from "@wardwave/core";
import { Tag } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useNow } from "../lib/use-now";

export interface CountdownTagProps {
  startsAt: string;
}

export function CountdownTag({ startsAt }: CountdownTagProps): ReactNode {
  const wait = millis(startsAt) - useNow();
  if (wait <= 0 || wait > URGENT_WITHIN) return null;
  return <Tag tone="urgent" label={`Starts in ${countdownLabel(wait)}`} />;
}
