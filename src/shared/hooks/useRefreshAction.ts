import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { IconButtonProps } from "../components/IconButton";

/** Returns the props of a header button that refetches `query`. */
export function useRefreshAction(
  query: Pick<UseQueryResult, "isRefetching" | "refetch">,
): IconButtonProps {
  const { t } = useTranslation();
  return {
    icon: "refresh",
    label: t("common.refresh"),
    isLoading: query.isRefetching,
    onPress: query.refetch,
  };
}
