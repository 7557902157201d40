import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { fetchTickets, type Ticket } from "../../services/contact/ticketApi";
import { useProfile } from "../session/sessionStore";

export type { Ticket };

/** Returns the farmer's tickets of all loaded pages, newest first. */
export function useTickets(): UseInfiniteQueryResult<Ticket[]> {
  const userId = useProfile().id;
  return useInfiniteQuery({
    queryKey: [userId, "contact"],
    queryFn: ({ pageParam, signal }) => fetchTickets(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
