import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { IconButton } from "../../../shared/components/IconButton";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, shadows, sizes, spacing } from "../../../shared/styles/tokens";

interface MerchantTitleBarProps {
  /** Undefined until merchants are loaded. */
  merchantCount: number | undefined;
  isOverMap: boolean;
  onToggleView: () => void;
}

export function MerchantTitleBar({
  merchantCount,
  isOverMap,
  onToggleView,
}: MerchantTitleBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const variant = isOverMap ? "floating" : "surface";

  return (
    <View style={styles.bar}>
      <IconButton
        variant={variant}
        icon="chevron-back"
        label={t("common.back")}
        onPress={navigation.goBack}
      />
      <View style={[styles.title, isOverMap && styles.floatingTitle]}>
        <AppText role="heading" variant="title3" align="center" maxFontSizeMultiplier={1.3}>
          {t("merchants.title")}
          {merchantCount !== undefined && (
            <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
              {` ·\u00a0${formatNumber(merchantCount)}`}
            </AppText>
          )}
        </AppText>
      </View>
      <IconButton
        variant={variant}
        icon={isOverMap ? "list" : "map-outline"}
        label={t(isOverMap ? "merchants.showList" : "merchants.showMap")}
        onPress={onToggleView}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
  floatingTitle: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
