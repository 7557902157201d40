import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { sortByDistance } from "../../../domain/merchants/sortByDistance";
import { useMerchants } from "../../../domain/merchants/useMerchants";
import { useOrigin } from "../../../domain/merchants/useOrigin";
import { ListGroup } from "../../../shared/components/ListGroup";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { MerchantRow } from "./MerchantRow";
import { MerchantsErrorBanner } from "./MerchantsErrorBanner";

const ROW_COUNT = 3;

export function NearestMerchants() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const origin = useOrigin();
  const { data, error, refetch } = useMerchants({ origin });
  const merchants = useMemo(
    () => data && sortByDistance(data, origin.coordinate).slice(0, ROW_COUNT),
    [data, origin.coordinate],
  );
  if (merchants?.length === 0) return null;

  const title = origin.isDevice
    ? t("merchants.nearestTitle")
    : t("merchants.provinceTitle", { province: origin.province });
  return (
    <>
      <SectionHeader title={title} />
      {!merchants &&
        (error ? (
          <MerchantsErrorBanner onRetry={refetch} />
        ) : (
          <ListSkeleton rowCount={ROW_COUNT} />
        ))}
      {merchants && (
        <ListGroup>
          {merchants.map((merchant) => (
            <MerchantRow
              key={merchant.id}
              merchant={merchant}
              origin={origin}
              onPress={() => navigation.navigate("MerchantMap", { merchantId: merchant.id })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
