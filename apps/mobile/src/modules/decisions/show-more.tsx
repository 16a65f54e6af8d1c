/** Reads the next page of a collection that is drawn inside something else. */

import { Button } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOfflineReason } from "../../data/connectivity";

export interface ShowMoreProps {
  pages: { hasNextPage: boolean; isFetchingNextPage: boolean; loadMore: () => void };
}

export function ShowMore({ pages }: ShowMoreProps): ReactNode {
  const offline = useOfflineReason();
  return (
    pages.hasNextPage && (
      <Button
        variant="text"
        label="Show more"
        loading={pages.isFetchingNextPage}
        disabledReason={offline}
        onPress={pages.loadMore}
      />
    )
  );
}
