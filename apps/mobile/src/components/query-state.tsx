/** Shows a read's data, or why there is none yet. */

import { EmptyState, ErrorState, LoadingState } from "@wardwave/ui";
import type { ReactNode } from "react";
import { useOnline } from "../data/connectivity";
import { errorText } from "../data/error-text";

/** What useRead, usePages and useAll have in common. */
export interface Read<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface QueryStateProps<Data> {
  query: Read<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const online = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="waiting"
        title="Not saved on this device yet"
        message="It will load by itself when you are back online."
      />
    );
  }
  if (query.error) {
    return <ErrorState message={errorText(query.error)} onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}
