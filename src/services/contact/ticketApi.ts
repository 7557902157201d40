import { requestApi } from "../api/apiClient";
import type { ResponseBody, Schemas } from "../api/apiTypes";

export type Ticket = Schemas["TicketRead"];

export function createTicket(body: Schemas["TicketCreate"]): Promise<Ticket> {
  return requestApi("post", "/tickets", { body });
}

export function fetchTicketPage(
  cursor: string | null,
  signal: AbortSignal,
): Promise<ResponseBody<"get", "/tickets">> {
  return requestApi("get", "/tickets", { query: { cursor }, signal });
}
