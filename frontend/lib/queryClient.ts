import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, type Query, QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";

import type { AccountStorage } from "./accountStorage";

/** Raise this when a saved reply changes shape: older caches are then discarded. */
const CACHE_VERSION = "1";
/** The most needed first, since what does not fit is left out. */
const SAVED_RESOURCES: unknown[] = ["config", "home", "orders", "points", "messages", "order", "zones"];
/** Android cannot read back a value over 2 MB, a character takes up to 3 bytes, and one zone may hold 5 MB. */
const MAX_SAVED_CHARACTERS = 650_000;
const MAX_SAVED_ORDERS = 30;

/** One account's query client, and how it is saved for use offline. */
export function createQueryCache(storage: AccountStorage): PersistQueryClientProviderProps {
  const client = new QueryClient({
    defaultOptions: {
      // "always": offline, a request fails where the customer sees it and is never held back for later.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnReconnect: "always",
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: "queries", throttleTime: 250, serialize }),
      buster: CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: isWorthSaving, shouldDehydrateMutation: () => false },
    },
  };
}

/** A query whose last refresh failed still has its data, and offline that is the data to keep. */
const isWorthSaving = ({ queryKey, state }: Query) =>
  state.data !== undefined && SAVED_RESOURCES.includes(queryKey[0]);

const rankOf = ({ queryKey }: Pick<Query, "queryKey">) => SAVED_RESOURCES.indexOf(queryKey[0]);

function serialize(saved: PersistedClient): string {
  let orders = 0;
  let characters = 0;
  const queries = [...saved.clientState.queries]
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey }) => queryKey[0] !== "order" || ++orders <= MAX_SAVED_ORDERS)
    .map(({ promise, state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPageOnly(state.data),
        status: "success",
        error: null,
        fetchFailureReason: null,
        // Whatever happened while the app was closed is unknown, so saved data is shown and fetched again.
        isInvalidated: true,
      },
    }))
    .filter((query) => (characters += JSON.stringify(query).length) <= MAX_SAVED_CHARACTERS);
  return JSON.stringify({ ...saved, clientState: { ...saved.clientState, queries } });
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;

const firstPageOnly = (data: unknown) =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
