import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MerchantIndex } from "../../../domain/merchants/MerchantIndex";
import { useMerchants } from "../../../domain/merchants/useMerchants";
import { useOrigin } from "../../../domain/merchants/useOrigin";
import { SearchField } from "../../../shared/components/form/SearchField";
import { MapFilterChips } from "../../../shared/components/map/MapFilterChips";
import { StatusBarScrim } from "../../../shared/components/map/StatusBarScrim";
import type { MapHandle } from "../../../shared/device/map";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import { CATEGORIES, CATEGORY_TILES } from "../categoryTiles";
import { MerchantList } from "../components/MerchantList";
import { MerchantMap } from "../components/MerchantMap";
import { MerchantTitleBar } from "../components/MerchantTitleBar";
import { useMapCamera } from "../useMapCamera";
import { useMerchantSearch } from "../useMerchantSearch";
import { useMerchantView } from "../useMerchantView";

export function MerchantMapScreen({ route }: ScreenProps<"MerchantMap">) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const view = useMerchantView(route.params?.merchantId);
  const { showsMap, category, search, selection, linkedMerchantId } = view;

  const origin = useOrigin();
  const hasSelection = Boolean(selection ?? linkedMerchantId);
  const camera = useMapCamera({ mapRef, origin, hasSelection });
  const query = useMerchants({ origin, category, search, viewport: camera.viewport });
  const { data, remoteCoverage } = query;
  const index = useMemo(
    () => new MerchantIndex(data ?? [], remoteCoverage),
    [data, remoteCoverage],
  );
  const clusters = useMemo(() => index.listClusters(camera.viewport), [index, camera.viewport]);
  const matches = useMerchantSearch(showsMap ? undefined : data, origin.coordinate, search);
  const linkedMerchant = data?.find(({ id }) => id === linkedMerchantId);
  const visibleCount = clusters.reduce((total, cluster) => total + cluster.merchantCount, 0);

  return (
    <View style={styles.screen}>
      <View
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[showsMap && styles.floatingHeader, { paddingTop: insets.top }]}
      >
        <StatusBarScrim />
        <MerchantTitleBar
          merchantCount={data && (showsMap ? visibleCount : matches.length)}
          isOverMap={showsMap}
          onToggleView={view.toggleView}
        />
        <MapFilterChips
          allLabel={t("merchants.allCategories")}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`merchants.categories.${value}`),
            icon: CATEGORY_TILES[value].icon,
          }))}
          value={category}
          isFloating={showsMap}
          onChange={view.setCategory}
        />
      </View>
      {showsMap ? (
        <MerchantMap
          mapRef={mapRef}
          camera={camera}
          query={query}
          clusters={clusters}
          origin={origin}
          headerHeight={headerHeight}
          selection={linkedMerchant ? { merchant: linkedMerchant } : selection}
          onSelect={view.setSelection}
          onShowList={view.toggleView}
        />
      ) : (
        <View style={[styles.list, { paddingBottom: insets.bottom }]}>
          <View style={styles.search}>
            <SearchField
              placeholder={t("merchants.searchPlaceholder")}
              value={search}
              onChangeText={view.setSearch}
            />
          </View>
          <MerchantList
            // A new filter starts at the nearest match instead of the previous scroll offset.
            key={`${category}/${search}`}
            query={query}
            merchants={matches}
            origin={origin}
            isFiltered={Boolean(category || search)}
            onClearFilters={view.clearFilters}
            onSelect={(merchant) => view.setSelection({ merchant })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: "absolute", left: 0, right: 0, zIndex: 1 },
  list: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
