/** Reads an endpoint into the cache: one reply, a page at a time, or a whole collection. */

import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { allPages, type CallOf } from "@wardwave/api";
import type { Collection, EndpointName, PageQuery, ReplyOf } from "@wardwave/schemas";
import { useMemo } from "react";
import { send } from "./api";
import { type CollectionName, type ItemOf, itemsOf, readKey } from "./cache";

interface Storing {
  /** False keeps it off the device, as for a search. */
  stored?: boolean;
}

export type ReadOptions<Data> = Storing & Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

export function useRead<Name extends EndpointName>(
  name: Name,
  call: CallOf<Name>,
  { stored, ...options }: ReadOptions<ReplyOf<Name>> = {},
): UseQueryResult<ReplyOf<Name>> {
  return useQuery<ReplyOf<Name>>({
    queryKey: readKey(name, call),
    queryFn: () => send(name, call),
    meta: { stored },
    ...options,
  });
}

type PageOf<Name extends CollectionName> = ReplyOf<Name> & Collection<ItemOf<Name>>;

function readPage<Name extends CollectionName>(
  name: Name,
  call: CallOf<Name>,
  page: Partial<PageQuery>,
): Promise<PageOf<Name>> {
  const { query } = call as { query?: object };
  return send(name, { ...call, query: { ...query, ...page } }) as Promise<PageOf<Name>>;
}

export function useAll<Name extends CollectionName>(
  name: Name,
  call: CallOf<Name>,
  { stored, ...options }: ReadOptions<ItemOf<Name>[]> = {},
): UseQueryResult<ItemOf<Name>[]> {
  return useQuery<ItemOf<Name>[]>({
    queryKey: [name, call, "all"],
    queryFn: () => allPages<ItemOf<Name>>((page) => readPage(name, call, page)),
    meta: { stored },
    ...options,
  });
}

type Cursor = string | null;

type PagesOptions<Page> = Storing &
  Partial<UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>>;

export type Pages<Name extends CollectionName> = UseInfiniteQueryResult<
  InfiniteData<PageOf<Name>>
> & { items: ItemOf<Name>[]; loadMore: () => void };

export function usePages<Name extends CollectionName>(
  name: Name,
  call: CallOf<Name>,
  { stored, ...options }: PagesOptions<PageOf<Name>> = {},
): Pages<Name> {
  type Page = PageOf<Name>;
  const query = useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, Cursor>({
    queryKey: [name, call, "pages"],
    queryFn: ({ pageParam }) => readPage(name, call, { cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    meta: { stored },
    ...options,
  });
  const items = useMemo(() => itemsOf<ItemOf<Name>>(query.data), [query.data]);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A refresh of the pages that are already here must not be cut short.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, loadMore };
}
