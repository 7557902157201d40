import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import {
  fetchFaq,
  fetchLinks,
  type FaqItem,
  type InfoLink,
} from "../../services/usefulInfo/usefulInfoApi";
import { PUBLIC_SCOPE } from "../cache/queryClient";

export type { FaqItem, InfoLink };

export function useFaq(): UseQueryResult<FaqItem[]> {
  return useQuery({
    queryKey: [PUBLIC_SCOPE, "useful_info", "faq"],
    queryFn: ({ signal }) => fetchFaq(signal),
  });
}

export function useInfoLinks(): UseQueryResult<InfoLink[]> {
  return useQuery({
    queryKey: [PUBLIC_SCOPE, "useful_info", "links"],
    queryFn: ({ signal }) => fetchLinks(signal),
  });
}
