import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import { fetchTicketPage, type Ticket } from "../../services/contact/ticketApi";
import { usePagedQuery } from "../cache/usePagedQuery";
import { useProfile } from "../session/sessionStore";

export type { Ticket };

/** Returns the farmer's tickets of all loaded pages, newest first. */
export function useTickets(): UseInfiniteQueryResult<Ticket[]> {
  const userId = useProfile().id;
  return usePagedQuery([userId, "contact"], fetchTicketPage);
}
