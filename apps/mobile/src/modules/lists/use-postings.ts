/** The administrator's lists, neediest first. The last ones stay on screen while a filter loads. */

import { keepPreviousData } from "@tanstack/react-query";
import type { ListsQuery } from "@wardwave/schemas";
import { useOnline } from "../../data/connectivity";
import { type Pages, usePages } from "../../data/use-read";

export function usePostings(
  filters: Pick<ListsQuery, "hospital" | "status" | "q">,
): Pages<"listPostings"> {
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  return usePages(
    "listPostings",
    { query: { ...filters, limit: 20 } },
    { placeholderData, stored: !filters.q },
  );
}
