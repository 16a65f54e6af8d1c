/**
 * Suspends a list while its screen is covered. A covered screen has `display: none`, so FlashList
 * would measure each row as 0 px high and mount all of them.
 */

import { ScreenInView } from "@wardwave/ui";
import { Activity, type PropsWithChildren, type ReactNode, use, useEffect, useState } from "react";

export function ListActivity({ children }: PropsWithChildren): ReactNode {
  const isVisible = use(ScreenInView);
  const [areEffectsMounted, setEffectsMounted] = useState(isVisible);
  useEffect(() => setEffectsMounted(isVisible), [isVisible]);

  // FlashList throws if `data` shrinks while its effects are unmounted, so new props wait for them.
  const [appliedChildren, setAppliedChildren] = useState(children);
  if (isVisible && areEffectsMounted && children !== appliedChildren) setAppliedChildren(children);

  return <Activity mode={isVisible ? "visible" : "hidden"}>{appliedChildren}</Activity>;
}
