import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { MerchantsQuery } from "../../../domain/merchants/useMerchants";
import { Banner } from "../../../shared/components/Banner";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";

interface MapFooterNoticeProps {
  query: MerchantsQuery;
  hasTileFailure: boolean;
  isLocationDenied: boolean;
  onShowList: () => void;
}

/** The map's most important limitation, if any. It is laid out below the map and covers no pin. */
export function MapFooterNotice({
  query,
  hasTileFailure,
  isLocationDenied,
  onShowList,
}: MapFooterNoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function renderBanner() {
    if (hasTileFailure) {
      return (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message={t("common.map.tilesUnavailable")}
          action={{ label: t("merchants.openList"), icon: "list", onPress: onShowList }}
        />
      );
    }
    if (!query.data) return null;
    if (query.error) return <StaleDataBanner query={query} />;
    if (!isLocationDenied) return null;
    return (
      <Banner
        tone="info"
        icon="location"
        message={t("merchants.locationDenied")}
        action={{
          label: t("common.openSettings"),
          icon: "settings-outline",
          onPress: () => getDeviceAdapters().openSystemSettings(),
        }}
      />
    );
  }

  const banner = renderBanner();
  // The negative margin reuses the strip that the map pads for the home indicator.
  const insetStyle = { marginTop: -insets.bottom, paddingBottom: insets.bottom + spacing.sm };
  return banner && <View style={[styles.footer, insetStyle]}>{banner}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
