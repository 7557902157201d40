import { useTranslation } from "react-i18next";

import type { MerchantsQuery } from "../../../domain/merchants/useMerchants";
import { Banner } from "../../../shared/components/Banner";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { MerchantsErrorBanner } from "./MerchantsErrorBanner";

interface MapNoticeProps {
  query: MerchantsQuery;
  isViewportEmpty: boolean;
  isLocationDenied: boolean;
  onShowNearest: () => void;
}

/** The most important reason why the map shows less than expected, if there is one. */
export function MapNotice({
  query,
  isViewportEmpty,
  isLocationDenied,
  onShowNearest,
}: MapNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!query.data && query.error) return <MerchantsErrorBanner onRetry={query.refetch} />;
  if (!query.data) return <Banner tone="info" icon="hourglass" message={t("merchants.loading")} />;
  // Offline, the map has its own notice, and the list shows the time of the last update.
  if (isOnline && query.error) return <StaleDataBanner query={query} />;
  if (isViewportEmpty) {
    const action = { label: t("merchants.showNearest"), onPress: onShowNearest };
    return (
      <Banner
        tone="info"
        icon="storefront"
        message={t("merchants.noneInView")}
        action={query.data.length > 0 ? action : undefined}
      />
    );
  }
  if (!isLocationDenied || !isOnline) return null;
  return (
    <Banner
      tone="info"
      icon="location"
      message={t("merchants.locationDenied")}
      action={{
        label: t("common.openSettings"),
        onPress: () => getDeviceAdapters().openSystemSettings(),
      }}
    />
  );
}
