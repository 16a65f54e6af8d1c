/** Keyboard shortcuts for a form. A phone has none. */

import type { ReactNode } from "react";

export interface FormKeysProps {
  onEnter: () => void;
  onShiftEnter?: () => void;
  /** The first field takes the focus at the start, and again whenever this changes. */
  round: number;
  children: ReactNode;
}

export function FormKeys({ children }: FormKeysProps): ReactNode {
  return children;
}
