import { useTranslation } from "react-i18next";

import type { Merchant } from "../../domain/merchants/useMerchants";
import type { Origin } from "../../domain/merchants/useOrigin";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { computeDistanceMeters } from "../../shared/utils/geometry";

/** Returns a formatter of `Gübre · 1,2 km`, followed by the province if it is not the farmer's. */
export function useDescribeMerchant(origin: Origin): (merchant: Merchant) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
    return `${formatNumber(meters / 1000, { maxFractionDigits: meters < 10_000 ? 1 : 0 })}\u00a0km`;
  }

  return function describeMerchant(merchant) {
    const { coordinate, isDevice, province } = origin;
    const distance = formatDistance(computeDistanceMeters(coordinate, merchant));
    return [
      t(`merchants.categories.${merchant.category}`),
      isDevice ? distance : t("merchants.distanceFromCenter", { distance, province }),
      ...(merchant.province === province ? [] : [merchant.province]),
    ].join(" · ");
  };
}
