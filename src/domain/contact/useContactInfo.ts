import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchContactInfo, type ContactInfo } from "../../services/contact/fetchContactInfo";
import { PUBLIC_SCOPE } from "../cache/queryClient";

export function useContactInfo(): UseQueryResult<ContactInfo> {
  return useQuery({
    queryKey: [PUBLIC_SCOPE, "contact"],
    queryFn: ({ signal }) => fetchContactInfo(signal),
  });
}
