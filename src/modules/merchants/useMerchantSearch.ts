import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { sortByDistance } from "../../domain/merchants/sortByDistance";
import type { Merchant } from "../../domain/merchants/useMerchants";
import type { Coordinate } from "../../shared/utils/geometry";
import { matchesSearch } from "../../shared/utils/search";

/** Returns the merchants whose name, category or province matches `search`, nearest first. */
export function useMerchantSearch(
  merchants: Merchant[] | undefined,
  point: Coordinate,
  search: string,
): Merchant[] {
  const { t } = useTranslation();
  const sortedMerchants = useMemo(() => sortByDistance(merchants ?? [], point), [merchants, point]);
  return useMemo(
    () =>
      sortedMerchants.filter(({ name, category, province }) =>
        matchesSearch(search, [name, t(`merchants.categories.${category}`), province]),
      ),
    [sortedMerchants, search, t],
  );
}
