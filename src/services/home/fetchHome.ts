import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import { parseCardLoan, type CardLoan } from "../cardLoan/fetchCardLoan";

export type Home = Omit<Schemas["HomeRead"], "cardLoan"> & { cardLoan: CardLoan | null };
export type GuestHome = Schemas["GuestHomeRead"];

export async function fetchHome(signal: AbortSignal): Promise<Home> {
  const home = await requestApi("get", "/home", { signal });
  return { ...home, cardLoan: home.cardLoan && parseCardLoan(home.cardLoan) };
}

export function fetchGuestHome(signal: AbortSignal): Promise<GuestHome> {
  return requestApi("get", "/guest-home", { signal });
}
