import { parseMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

/** Amounts are integer kuruş. */
export type Offer = ReturnType<typeof parseOffer>;

export function parseOffer(offer: Schemas["OfferRead"]) {
  return {
    ...offer,
    approvedAmount: parseMinorUnits(offer.approvedAmount),
    remainingAmount: parseMinorUnits(offer.remainingAmount),
  };
}

export async function fetchOffers(signal: AbortSignal): Promise<Offer[]> {
  return (await requestApi("get", "/offers", { signal })).map(parseOffer);
}
