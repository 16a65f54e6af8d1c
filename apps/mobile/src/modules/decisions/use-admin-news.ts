/** Keeps an administrator's screens current: a live event refetches what it may have changed. */

import type { Query } from "@tanstack/react-query";
import type { Posting, ShiftReview } from "@wardwave/schemas";
import { useState } from "react";
import { renew } from "../../data/cache";
import { useLiveEvent } from "../../data/live";
import { COVER_READS } from "./cover-reads";
import { createIntervalCalculator } from "./refetch-interval";

/** News is the id of a list, or one of these topics, which name none. */
const TOPIC_READS: Record<string, readonly unknown[]> = {
  lists: COVER_READS,
  waves: ["listWaves", "listInvitees"],
};

/** The lists that a read is about, or undefined when it spans them all. */
function listIdsOf({ queryKey: [name, call], state: { data } }: Query): string[] | undefined {
  switch (name) {
    case "getPosting":
      return (data as Posting | undefined)?.lists.map(({ id }) => id);
    case "reviewShift":
      return data ? [(data as ShiftReview).list_id] : undefined;
    case "listWaves":
    case "listInvitees":
    case "listListHistory":
      return [(call as { id: string }).id];
    default:
      return undefined;
  }
}

function isAffected(query: Query, news: string): boolean {
  const topic = TOPIC_READS[news];
  if (!(topic ?? (COVER_READS as unknown[])).includes(query.queryKey[0])) return false;
  return topic !== undefined || (listIdsOf(query)?.includes(news) ?? true);
}

/** The first event refetches immediately. Later events are batched, and batches run in sequence. */
function createRefetcher(): (listIdOrTopic: string) => Promise<void> {
  const pendingKeys = new Set<string>();
  const getInterval = createIntervalCalculator();
  let isRunning = false;
  return async (listIdOrTopic) => {
    pendingKeys.add(listIdOrTopic);
    if (isRunning) return;
    isRunning = true;
    while (pendingKeys.size > 0) {
      const batch = [...pendingKeys];
      pendingKeys.clear();
      await Promise.all([
        renew({ predicate: (query) => batch.some((key) => isAffected(query, key)) }),
        new Promise((resolve) => setTimeout(resolve, getInterval(Date.now()))),
      ]);
    }
    isRunning = false;
  };
}

export function useAdminNews(): void {
  const [refetch] = useState(createRefetcher);
  useLiveEvent("list_changed", ({ list_id }) => void refetch(list_id));
  useLiveEvent("refresh", ({ topic }) => {
    if (topic in TOPIC_READS) void refetch(topic);
  });
}
