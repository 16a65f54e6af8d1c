/** In a browser the link is the page's address, which signing in leaves as it is. */

import { APP_BASE_PATH } from "@wardwave/core";
import type { LinkSource } from "./links";

export const linkSource: LinkSource = { prefixes: [] };

export function forgetLink(): void {
  history.replaceState(null, "", `${APP_BASE_PATH}/`);
}
