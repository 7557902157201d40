import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type FaqItem = Schemas["FaqItemRead"];
export type InfoLink = Schemas["InfoLinkRead"];

export function fetchFaq(signal: AbortSignal): Promise<FaqItem[]> {
  return requestApi("get", "/faq", { signal });
}

export function fetchLinks(signal: AbortSignal): Promise<InfoLink[]> {
  return requestApi("get", "/links", { signal });
}
