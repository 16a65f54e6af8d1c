/** Offers the installed app from a linked page. Inside the app there is nothing to offer. */

import type { LinkTarget } from "@wardwave/core";
import type { ReactNode } from "react";

export interface OpenInAppProps {
  /** Left out on Sign-in, which stands in for whichever page was linked. */
  target?: LinkTarget;
}

export function OpenInApp(_: OpenInAppProps): ReactNode {
  return null;
}
