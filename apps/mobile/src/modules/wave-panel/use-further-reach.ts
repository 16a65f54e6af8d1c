/** How many people who hold no invite yet a further wave of these lists would reach. */

import { stageOf } from "@wardwave/core";
import type { List } from "@wardwave/schemas";
import { useNow } from "../../lib/use-now";
import { type ReachLookup, useReach } from "../waves/use-reach";

export function useFurtherReach(lists: List[], groups: string[] = []): ReachLookup {
  const now = useNow();
  return useReach(
    lists.map(({ id, hospital_id, shifts }) => {
      const wanted = shifts.filter(
        (shift) => shift.status === "open" && stageOf(shift, now) === "ahead",
      );
      return {
        hospital_id,
        list_id: id,
        skill_ids: [...new Set(wanted.map(({ skill_id }) => skill_id))],
        steps: [groups],
      };
    }),
  );
}
