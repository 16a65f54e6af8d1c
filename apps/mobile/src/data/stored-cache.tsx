/** Keeps one account's cache on the device, so that screens open at once and work offline. */

import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import {
  type PersistedClient,
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import { type ReactNode, useMemo } from "react";
import { expo } from "../../app.json";
import { accountStorage } from "./account-storage";
import { KEPT_FOR, queryClient } from "./cache";
import { useSession } from "./session";

/** Android cannot read back a value of over 2 MB, and drafts share a browser's 5 MB. */
const MOST_CHARACTERS = 1_500_000;

/** Every stored page is read again at launch, so a long scroll is not kept whole. */
const MOST_PAGES = 4;
const SERIALIZE_DELAY_MS = 300;

function firstPages(data: object): object {
  if (!("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) };
}

function newestThatFit(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room && query.queryKey[0] !== "getMe") return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** A tap that starts a request also triggers a save, which must not delay the tap's frame. */
async function serializeAfterDelay(client: PersistedClient): Promise<string> {
  await new Promise((resolve) => setTimeout(resolve, SERIALIZE_DELAY_MS));
  return newestThatFit(client);
}

function createPersistOptions(userId: string): PersistQueryClientProviderProps["persistOptions"] {
  async function setItem(key: string, value: string): Promise<void> {
    // Saves are throttled, so one can fall due after someone else has signed in.
    if (useSession.getState().userId === userId) await accountStorage.setItem(key, value);
  }

  return {
    persister: createAsyncStoragePersister({
      key: "cache",
      storage: { ...accountStorage, setItem },
      serialize: serializeAfterDelay,
    }),
    maxAge: KEPT_FOR,
    buster: expo.version,
    dehydrateOptions: {
      serializeData: firstPages,
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.stored !== false,
    },
  };
}

export interface StoredCacheProps {
  userId: string;
  children: ReactNode;
}

export function StoredCache({ userId, children }: StoredCacheProps): ReactNode {
  const options = useMemo(() => createPersistOptions(userId), [userId]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={options}>
      {children}
    </PersistQueryClientProvider>
  );
}
