import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes } from "../../../shared/styles/tokens";

export const CLUSTER_SIZE = 60;
const MAX_DISPLAYED_COUNT = 999;

export function ClusterMarker({ merchantCount }: { merchantCount: number }) {
  const styles = useStyles();
  const isCapped = merchantCount > MAX_DISPLAYED_COUNT;
  return (
    <View aria-hidden style={styles.marker}>
      <View style={styles.halo} />
      <View style={styles.disc}>
        <AppText
          variant={isCapped ? "caption" : "body"}
          weight="bold"
          color="onPrimary"
          allowFontScaling={false}
        >
          {isCapped ? `${MAX_DISPLAYED_COUNT}+` : merchantCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
