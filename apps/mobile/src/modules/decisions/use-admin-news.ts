/** Keeps an administrator's screens current: a live event refetches what it may have changed. */

import type { Query } from "@tanstack/react-query";
import { SECOND } from "@wardwave/core";
import type { Posting, ShiftReview } from "@wardwave/schemas";
import { useState } from "react";
import { renew } from "../../data/cache";
import { useLiveEvent } from "../../data/live";
import { COVER_READS } from "./cover-reads";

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

/** The first event refetches at once. A burst is gathered into rounds that never overtake each other. */
function createRefetcher(): (news: string) => Promise<void> {
  let waiting = new Set<string>();
  let running = false;
  return async (news) => {
    waiting.add(news);
    if (running) return;
    running = true;
    while (waiting.size > 0) {
      const round = [...waiting];
      waiting = new Set();
      await Promise.all([
        renew({ predicate: (query) => round.some((each) => isAffected(query, each)) }),
        new Promise((resolve) => setTimeout(resolve, SECOND)),
      ]);
    }
    running = false;
  };
}

export function useAdminNews(): void {
  const [refetch] = useState(createRefetcher);
  useLiveEvent("list_changed", ({ list_id }) => void refetch(list_id));
  useLiveEvent("refresh", ({ topic }) => {
    if (topic in TOPIC_READS) void refetch(topic);
  });
}
