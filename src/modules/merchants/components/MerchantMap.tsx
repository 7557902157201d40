import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MerchantCluster } from "../../../domain/merchants/MerchantIndex";
import { sortByDistance } from "../../../domain/merchants/sortByDistance";
import type { MerchantsQuery } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { AppMap } from "../../../shared/components/map/AppMap";
import { LocateButton } from "../../../shared/components/map/LocateButton";
import type { MapHandle } from "../../../shared/device/map";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import { computeCenter } from "../../../shared/utils/geometry";
import { playHaptic } from "../../../shared/utils/haptics";
import { computeExpansionBounds, computePannedBounds, computeStreetBounds } from "../cameraTargets";
import type { MapCamera } from "../useMapCamera";
import { useMerchantMarkers } from "../useMerchantMarkers";
import { EmptyMapNotice } from "./EmptyMapNotice";
import { MapFooterNotice } from "./MapFooterNotice";
import { MerchantSheet, type MerchantSelection } from "./MerchantSheet";

const ATTRIBUTION_HEIGHT = 32;
// Room for the selected pin between the header and the sheet.
const MIN_VISIBLE_MAP_HEIGHT = 120;

interface MerchantMapProps {
  mapRef: RefObject<MapHandle | null>;
  camera: MapCamera;
  query: MerchantsQuery;
  clusters: MerchantCluster[];
  origin: Origin;
  headerHeight: number;
  selection: MerchantSelection | null;
  onSelect: (selection: MerchantSelection | null) => void;
  onShowList: () => void;
}

export function MerchantMap({
  mapRef,
  camera,
  query,
  clusters,
  origin,
  headerHeight,
  selection,
  onSelect,
  onShowList,
}: MerchantMapProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [sheetHeight, setSheetHeight] = useState(0);
  const bottomPadding = selection ? sheetHeight : insets.bottom;
  const selectedId = selection?.merchant.id;
  const selectedSite = clusters.find(({ siteMerchants }) =>
    siteMerchants.some(({ id }) => id === selectedId),
  );

  function handleClusterPress(cluster: MerchantCluster) {
    const { siteMerchants } = cluster;
    playHaptic("selection");
    if (siteMerchants[0]) onSelect({ merchant: siteMerchants[0], siteMerchants });
    else mapRef.current?.fitBounds(computeExpansionBounds(cluster, camera.viewport));
  }

  function selectNearestMerchant() {
    const [merchant] = sortByDistance(query.data ?? [], computeCenter(camera.viewport));
    if (merchant) onSelect({ merchant });
  }

  const centerSelection = useEffectEvent(() => {
    if (!selection) return;
    // A merchant that is off screen or inside a cluster needs a closer view.
    mapRef.current?.fitBounds(
      selectedSite
        ? computePannedBounds(selection.merchant, camera.viewport)
        : computeStreetBounds(selection.merchant),
    );
  });

  useEffect(() => {
    if (sheetHeight > 0) centerSelection();
  }, [selectedId, sheetHeight]);

  const markers = useMerchantMarkers({
    clusters: clusters.filter((cluster) => cluster !== selectedSite),
    origin,
    selectedMerchant: selection?.merchant,
    onPressCluster: handleClusterPress,
  });

  return (
    <AppMap
      ref={mapRef}
      accessibilityLabel={t("merchants.mapLabel")}
      mapType={isDark ? "darkStreets" : "streets"}
      initialBounds={camera.viewport}
      padding={{ top: headerHeight, bottom: bottomPadding }}
      markers={markers}
      onPress={() => onSelect(null)}
      onBoundsChange={camera.setViewport}
      renderFooter={(hasTileFailure) =>
        !selection && (
          <MapFooterNotice
            query={query}
            hasTileFailure={hasTileFailure}
            isLocationDenied={camera.isLocationDenied}
            onShowList={onShowList}
          />
        )
      }
      style={styles.map}
    >
      <View style={[styles.controls, { bottom: bottomPadding + ATTRIBUTION_HEIGHT }]}>
        <View style={styles.locateButton}>
          <LocateButton isLocating={camera.isLocating} onPress={camera.centerOnDevice} />
        </View>
        {!selection && clusters.length === 0 && (
          <EmptyMapNotice query={query} onShowNearest={selectNearestMerchant} />
        )}
      </View>
      {selection && (
        <MerchantSheet
          selection={selection}
          origin={origin}
          maxHeight={windowHeight - headerHeight - MIN_VISIBLE_MAP_HEIGHT}
          onSelect={onSelect}
          onHeightChange={setSheetHeight}
        />
      )}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  locateButton: { alignSelf: "flex-end" },
});
