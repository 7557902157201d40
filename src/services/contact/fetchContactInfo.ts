import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type ContactInfo = Schemas["ContactInfoRead"];

export function fetchContactInfo(signal: AbortSignal): Promise<ContactInfo> {
  return requestApi("get", "/contact-info", { signal });
}
