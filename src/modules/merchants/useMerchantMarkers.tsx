import { useTranslation } from "react-i18next";

import type { MerchantCluster } from "../../domain/merchants/MerchantIndex";
import type { Merchant } from "../../domain/merchants/useMerchants";
import type { Origin } from "../../domain/merchants/useOrigin";
import type { MapMarker } from "../../shared/device/map";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { CLUSTER_SIZE, ClusterMarker } from "./components/ClusterMarker";
import { DEVICE_DOT_SIZE, DeviceDot } from "./components/DeviceDot";
import { getPinSize, MerchantPin } from "./components/MerchantPin";

interface MarkerOptions {
  clusters: MerchantCluster[];
  origin: Origin;
  selectedMerchant: Merchant | undefined;
  onPressCluster: (cluster: MerchantCluster) => void;
}

export function useMerchantMarkers({
  clusters,
  origin,
  selectedMerchant,
  onPressCluster,
}: MarkerOptions): MapMarker[] {
  const { t } = useTranslation();
  const { isDark } = useTheme();

  function buildPin(merchant: Merchant, isSelected: boolean): MapMarker {
    return {
      id: isSelected ? `selected/${merchant.id}` : merchant.id,
      coordinate: merchant,
      content: <MerchantPin category={merchant.category} isSelected={isSelected} />,
      contentKey: `${merchant.category}/${isDark}`,
      ...getPinSize(isSelected),
      anchor: "bottom",
      zIndex: isSelected ? 3 : 2,
      accessibilityLabel: `${merchant.name}, ${t(`merchants.categories.${merchant.category}`)}`,
    };
  }

  function buildMarker({ coordinate, merchantCount, siteMerchants }: MerchantCluster): MapMarker {
    if (merchantCount === 1 && siteMerchants[0]) return buildPin(siteMerchants[0], false);
    return {
      id: `cluster/${coordinate.lat}/${coordinate.lng}`,
      coordinate,
      content: <ClusterMarker merchantCount={merchantCount} />,
      contentKey: `${merchantCount}/${isDark}`,
      width: CLUSTER_SIZE,
      height: CLUSTER_SIZE,
      zIndex: 1,
      accessibilityLabel: t("merchants.merchantCount", { count: merchantCount }),
    };
  }

  const markers: MapMarker[] = clusters.map((cluster) => ({
    ...buildMarker(cluster),
    onPress: () => onPressCluster(cluster),
  }));
  if (selectedMerchant) markers.push(buildPin(selectedMerchant, true));
  if (origin.isDevice) {
    markers.push({
      id: "device",
      coordinate: origin.coordinate,
      content: <DeviceDot />,
      width: DEVICE_DOT_SIZE,
      height: DEVICE_DOT_SIZE,
      accessibilityLabel: t("merchants.yourLocation"),
    });
  }
  return markers;
}
