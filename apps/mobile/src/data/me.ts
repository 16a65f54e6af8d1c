/** The signed-in person's own account. */

import type { Me } from "@wardwave/schemas";
import { createContext, use } from "react";
import { queryClient, readKey } from "./cache";

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("useMe is for screens that need someone signed in");
  return me;
}

export function storeMe(me: Me): void {
  queryClient.setQueryData(readKey("getMe", {}), me);
}
