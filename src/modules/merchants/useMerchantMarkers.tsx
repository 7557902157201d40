import { useTranslation } from "react-i18next";

import type { MerchantCluster } from "../../domain/merchants/MerchantIndex";
import type { Merchant } from "../../domain/merchants/useMerchants";
import type { Origin } from "../../domain/merchants/useOrigin";
import { LOCATION_DOT_APPEARANCE } from "../../shared/components/map/LocationDot";
import { buildPinAppearance } from "../../shared/components/map/MapPin";
import type { MapMarker } from "../../shared/device/map";
import { CATEGORY_TILES } from "./categoryTiles";
import { CLUSTER_SIZE, ClusterMarker } from "./components/ClusterMarker";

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

  function buildPin(merchant: Merchant, isSelected: boolean): MapMarker {
    return {
      id: isSelected ? `selected/${merchant.id}` : merchant.id,
      coordinate: merchant,
      ...buildPinAppearance({ icon: CATEGORY_TILES[merchant.category].icon, isSelected }),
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
      contentKey: String(merchantCount),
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
      ...LOCATION_DOT_APPEARANCE,
      accessibilityLabel: t("merchants.yourLocation"),
    });
  }
  return markers;
}
