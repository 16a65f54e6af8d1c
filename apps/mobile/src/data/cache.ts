/** The cache of everything read from the server. Each key starts with its endpoint's name. */

import {
  type DataTag,
  type InfiniteData,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from "@tanstack/react-query";
import type { CallOf } from "@wardwave/api";
import { DAY, SECOND } from "@wardwave/core";
import type { Collection, EndpointName, ReplyOf } from "@wardwave/schemas";
import { isOutage } from "./error-text";
import { onSessionEnd } from "./session";

export type CollectionName = {
  [Name in EndpointName]: ReplyOf<Name> extends Collection<unknown> ? Name : never;
}[EndpointName];

export type ItemOf<Name extends CollectionName> =
  ReplyOf<Name> extends Collection<infer Item> ? Item : never;

/** How long what was read stays on the device for use offline. */
export const KEPT_FOR = 14 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND,
      gcTime: KEPT_FOR,
      retry: (failures, error) => failures < 1 && isOutage(error),
      refetchOnWindowFocus: false,
    },
    // A write fails at once, and is never queued for later.
    mutations: { networkMode: "always" },
  },
});

onSessionEnd(() => queryClient.clear());

export function readKey<Name extends EndpointName>(
  name: Name,
  call: CallOf<Name>,
): DataTag<QueryKey, ReplyOf<Name>, Error> {
  return [name, call] as QueryKey as DataTag<QueryKey, ReplyOf<Name>, Error>;
}

/** As `refresh`, for any choice of reads. */
export async function renew(filters: QueryFilters): Promise<void> {
  // A read that is on its way may be older than the change. A burst of changes shares the next one.
  const joining = { cancelRefetch: false };
  await queryClient.refetchQueries({ ...filters, fetchStatus: "fetching" }, joining);
  await queryClient.invalidateQueries(filters, joining);
}

/** Marks every read of these endpoints as stale. Those on screen are read again. */
export async function refresh(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map((name) => renew({ queryKey: [name] })));
}

export function refreshEverything(): Promise<void> {
  return renew({});
}

/** A collection as useAll, useRead or usePages holds it. */
type Held<Item> = Item[] | Collection<Item> | InfiniteData<Collection<Item>>;

export function itemsOf<Item>(held: Held<Item> = []): Item[] {
  if (Array.isArray(held)) return held;
  return "pages" in held ? held.pages.flatMap((page) => page.items) : held.items;
}

export function cachedItems<Name extends CollectionName>(name: Name): ItemOf<Name>[] {
  return queryClient
    .getQueriesData<Held<ItemOf<Name>>>({ queryKey: [name] })
    .flatMap(([, held]) => itemsOf(held));
}

/** `patch` returns the same row to leave it alone, or null to drop it. */
export function patchItems<Name extends CollectionName>(
  name: Name,
  patch: (item: ItemOf<Name>) => ItemOf<Name> | null,
): void {
  type Item = ItemOf<Name>;
  const rows = (items: Item[]): Item[] => items.map(patch).filter((item) => item !== null);
  const page = (held: Collection<Item>): Collection<Item> => ({ ...held, items: rows(held.items) });

  function patched(held: Held<Item> | undefined): Held<Item> | undefined {
    if (!held) return undefined;
    if (Array.isArray(held)) return rows(held);
    return "pages" in held ? { ...held, pages: held.pages.map(page) } : page(held);
  }

  for (const query of queryClient.getQueryCache().findAll({ queryKey: [name] })) {
    // Patching a row makes the rest of its collection no fresher.
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData(query.queryKey, patched, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}
