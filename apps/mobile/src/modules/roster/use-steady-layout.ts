/** Lays live shifts out so that nothing moves above a Confirm button that is on screen. */

import { useIsFocused } from "@react-navigation/native";
import {
  freshLayout,
  offersConfirm,
  type RosterEntry,
  type SteadyLayout,
  steadyLayout,
} from "@wardwave/core";
import { useState } from "react";
import { useNow } from "../../lib/use-now";
import { useJustAppeared } from "../decisions/use-just-appeared";

export interface Arrangement extends SteadyLayout<RosterEntry> {
  /** The time that the layout reflects. It stands still too, since a shift that starts gains a row. */
  asOf: number;
  /** Draws everything afresh, including what was held. */
  catchUp: () => void;
}

/** `view` names what is being shown, and the layout starts afresh when it changes. */
export function useSteadyLayout(
  entries: RosterEntry[],
  view: string,
  visibleIds: readonly string[],
): Arrangement {
  const now = useNow();
  const afresh = () => ({
    ...freshLayout(entries),
    entries,
    guardId: null as string | null,
    asOf: now,
  });
  const [shown, setShown] = useState(afresh);
  const inView = useIsFocused();
  const untouched = useJustAppeared(view) || !inView || shown.blocks.length === 0;

  const guard = shown.blocks.findLast(
    (block) => offersConfirm(block) && visibleIds.includes(block.entry.shift.id),
  );
  const guardId = guard?.entry.shift.id ?? null;
  const mayRelease = shown.held.length > 0 && guardId !== shown.guardId;
  if (entries !== shown.entries || mayRelease) {
    setShown(
      untouched
        ? afresh()
        : { ...shown, ...steadyLayout(shown.blocks, entries, guardId), entries, guardId },
    );
  } else if (!guard && shown.asOf !== now) {
    setShown({ ...shown, asOf: now });
  }
  return { ...shown, catchUp: () => setShown(afresh) };
}
