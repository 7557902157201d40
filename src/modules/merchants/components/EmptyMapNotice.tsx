import { useTranslation } from "react-i18next";

import type { MerchantsQuery } from "../../../domain/merchants/useMerchants";
import { Banner } from "../../../shared/components/Banner";
import { MerchantsErrorBanner } from "./MerchantsErrorBanner";

interface EmptyMapNoticeProps {
  query: MerchantsQuery;
  onShowNearest: () => void;
}

/** Says why the viewport has no pins. */
export function EmptyMapNotice({ query, onShowNearest }: EmptyMapNoticeProps) {
  const { t } = useTranslation();
  if (!query.data && query.error) return <MerchantsErrorBanner onRetry={query.refetch} />;
  if (!query.data) return <Banner tone="info" icon="hourglass" message={t("merchants.loading")} />;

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
