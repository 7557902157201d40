import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";

import { deviceStorage } from "../../services/storage/storage";
import { PUBLIC_SCOPE, queryClient } from "../cache/queryClient";

const STORAGE_KEY = "favoritePriceItems";
const QUERY_KEY = [PUBLIC_SCOPE, "markets", "favorites"] as const;

async function readFavoriteIds(): Promise<string[]> {
  return (await deviceStorage.readValue<string[]>(STORAGE_KEY)) ?? [];
}

async function toggleFavorite(itemId: string): Promise<void> {
  const storedIds = await readFavoriteIds();
  const ids = storedIds.includes(itemId)
    ? storedIds.filter((id) => id !== itemId)
    : [...storedIds, itemId];
  await deviceStorage.writeValue(STORAGE_KEY, ids);
  queryClient.setQueryData(QUERY_KEY, ids);
}

/** Returns the ids of the price items that are favourites on this phone. */
export function useFavoriteIds(): string[] {
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readFavoriteIds,
    staleTime: Infinity,
    // Favourites have their own storage key, because the query cache is evictable.
    meta: { isMemoryOnly: true },
  });
  return query.data ?? [];
}

export function useToggleFavorite(): UseMutationResult<void, Error, string> {
  // The scope runs rapid taps in order.
  return useMutation({ mutationFn: toggleFavorite, scope: { id: STORAGE_KEY } });
}

export function sortFavoritesFirst<Item extends { id: string }>(
  items: Item[],
  favoriteIds: string[],
): Item[] {
  return [
    ...items.filter((item) => favoriteIds.includes(item.id)),
    ...items.filter((item) => !favoriteIds.includes(item.id)),
  ];
}
