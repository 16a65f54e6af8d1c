/** Several calls in one transaction, each with its own result. */

import type { ErrorReply } from "@wardwave/schemas";
import { Refusal } from "../../refusal";

export interface Outcome<Item> {
  item: Item;
  requestId: string | null;
  error: ErrorReply | null;
}

/** `attempt` must refuse before it writes, since a refusal rolls nothing back here. */
export async function eachInTurn<Item>(
  items: readonly Item[],
  attempt: (item: Item) => Promise<string>,
): Promise<Outcome<Item>[]> {
  const outcomes: Outcome<Item>[] = [];
  for (const item of items) {
    try {
      outcomes.push({ item, requestId: await attempt(item), error: null });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push({ item, requestId: null, error: error.reply });
    }
  }
  return outcomes;
}

/** Puts each outcome's request beside it, reading them all at once. */
export async function withRequests<Item, Request extends { id: string }>(
  outcomes: Outcome<Item>[],
  read: (ids: string[]) => Promise<Request[]>,
): Promise<{ item: Item; request: Request | null; error: ErrorReply | null }[]> {
  const requests = await read(outcomes.flatMap(({ requestId }) => requestId ?? []));
  return outcomes.map(({ item, requestId, error }) => ({
    item,
    request: requests.find(({ id }) => id === requestId) ?? null,
    error,
  }));
}
