/**
 * Suspends a list's effects while its screen is covered. A covered screen has `display: none`,
 * so FlashList would measure each row as 0 px high and mount all of them.
 */

import { ScreenInView } from "@wardwave/ui";
import { Activity, type PropsWithChildren, type ReactNode, use } from "react";

export function ListActivity({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={use(ScreenInView) ? "visible" : "hidden"}>{children}</Activity>;
}
