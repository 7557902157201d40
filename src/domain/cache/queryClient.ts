import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";

import { BoundedCache } from "../../services/storage/BoundedCache";
import { deviceStorage, getUserStorage } from "../../services/storage/storage";
import { logWarning } from "../../shared/utils/logger";

/** The first element of the query key of content that guests can read. Otherwise it is a user id. */
export const PUBLIC_SCOPE = "public";

// Raise it when the shape of any cached read changes; older entries are then refetched.
const CACHE_VERSION = "1";
const STORAGE_KEY_PREFIX = "query";

/** The second element of a query key. A server event with the same topic refetches the query. */
export type QueryTopic =
  | "home"
  | "profile"
  | "alerts"
  | "card_loan"
  | "merchants"
  | "banking"
  | "insurance"
  | "imagery"
  | "weather"
  | "notes"
  | "markets"
  | "news"
  | "useful_info"
  | "contact";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [scope: string, topic: QueryTopic, ...parameters: unknown[]];
  }
}

const cachesByScope = new Map<string, BoundedCache>();

function getCache(scope: string): BoundedCache {
  const cache =
    cachesByScope.get(scope) ??
    new BoundedCache(scope === PUBLIC_SCOPE ? deviceStorage : getUserStorage(scope));
  cachesByScope.set(scope, cache);
  return cache;
}

function getCacheOfKey(storageKey: string): BoundedCache {
  const [scope] = JSON.parse(storageKey.slice(`${STORAGE_KEY_PREFIX}-`.length)) as [string];
  return getCache(scope);
}

// Each query is restored on its first use, so start-up time does not grow with the cache.
const persister = experimental_createQueryPersister({
  prefix: STORAGE_KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  filters: { predicate: (query) => !query.meta?.isMemoryOnly },
  storage: {
    getItem: (key) => getCacheOfKey(key).readEntry(key),
    removeItem: (key) => getCacheOfKey(key).removeEntry(key),
    setItem: (key, text) =>
      getCacheOfKey(key)
        .writeEntry(key, text)
        .catch((error: unknown) => logWarning("cache_write_failed", error)),
  },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are attempted even when the phone seems offline, so a screen never waits unseen.
    queries: {
      persister: persister.persisterFn,
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
    },
    // gcTime 0 drops the variables, which can hold a password, with the screen.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

export function invalidateTopics(topics: QueryTopic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => topics.includes(query.queryKey[1]),
  });
}

/** Drops private reads from memory and discards their late responses. */
export function removePrivateQueries(): void {
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== PUBLIC_SCOPE });
}

export function deleteStoredQueries(userId: string): Promise<void> {
  return getCache(userId).removeAllEntries();
}
