/** What a page and the list inside it share: their margins, and refreshing by hand. */

import { SENTENCES } from "@wardwave/core";
import { SPACE, toast } from "@wardwave/ui";
import { createContext, useState } from "react";
import type { ViewStyle } from "react-native";
import { useOnline } from "../data/connectivity";
import type { Read } from "./query-state";

/** Lines up each band of a page: its head, its content and its footer. */
export const PageBand = createContext<ViewStyle>({ paddingHorizontal: SPACE.md });

export interface ManualRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** It spins only for a refresh that someone asked for, and not for a live one. */
export function useManualRefresh(query: Read | undefined): ManualRefresh {
  const [waiting, setWaiting] = useState(false);
  const online = useOnline();

  async function onRefresh(): Promise<void> {
    if (!online) {
      toast.error(SENTENCES.offline);
      return;
    }
    setWaiting(true);
    await query?.refetch();
    setWaiting(false);
  }

  return { refreshing: waiting && online, onRefresh };
}
