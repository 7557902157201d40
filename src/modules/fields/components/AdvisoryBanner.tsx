import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";

export function AdvisoryBanner() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <Icon name="information-circle" size={18} color="warning" />
      <AppText variant="label" color="warning" maxFontSizeMultiplier={1.4} style={styles.text}>
        <AppText variant="label" weight="bold" color="warning" maxFontSizeMultiplier={1.4}>
          {t("fieldDetail.advisoryOnly")}
        </AppText>{" "}
        {t("fieldDetail.checkInField")}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
