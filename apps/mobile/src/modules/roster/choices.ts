/** Under this context, requests are ticked and confirmed together instead of one by one. */

import type { ManagedShift } from "@wardwave/schemas";
import { createContext } from "react";

export interface RequestChoices {
  chosenIds: readonly string[];
  toggle: (shift: ManagedShift, requestId: string) => void;
}

export const Choices = createContext<RequestChoices | null>(null);
