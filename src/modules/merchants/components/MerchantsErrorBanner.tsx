import { useTranslation } from "react-i18next";

import { Banner } from "../../../shared/components/Banner";

export function MerchantsErrorBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t("merchants.loadFailed")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
