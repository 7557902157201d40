import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { getDeviceAdapters } from "../../device/deviceAdapters";
import type { MapViewProps } from "../../device/map";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createThemedStyles } from "../../styles/ThemeProvider";
import { spacing } from "../../styles/tokens";
import { MapLabel } from "./MapLabel";

const TILE_TIMEOUT_MS = 10_000;

interface AppMapProps extends Omit<MapViewProps, "onTilesLoad"> {
  accessibilityLabel: string;
  /** Replaces the default notice about missing tiles. */
  tileFailureMessage?: string;
  /** Renders below the map, and takes over the notice about missing tiles. */
  renderFooter?: (hasTileFailure: boolean) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The device's map with a notice when its tiles fail. `children` are drawn over it. */
export function AppMap({
  accessibilityLabel,
  tileFailureMessage,
  renderFooter,
  style,
  children,
  ...mapProps
}: PropsWithChildren<AppMapProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { MapView } = getDeviceAdapters();
  // Google Maps reports no tile failure, so it is inferred from the network and a timeout.
  const hasTileFailure = !isOnline || (hasTimedOut && !hasLoadedTiles);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <View role="group" aria-label={accessibilityLabel} style={[styles.container, style]}>
        <MapView {...mapProps} onTilesLoad={() => setHasLoadedTiles(true)} />
        {hasTileFailure && !renderFooter && (
          <View style={[styles.notice, { top: (mapProps.padding?.top ?? 0) + spacing.sm }]}>
            <MapLabel
              icon="cloud-offline"
              text={tileFailureMessage ?? t("common.map.tilesUnavailable")}
            />
          </View>
        )}
        {children}
      </View>
      {renderFooter?.(hasTileFailure)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: "hidden", backgroundColor: colors.surfaceMuted },
  notice: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
}));
