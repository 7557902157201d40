import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ColorName } from "../../../shared/styles/colors";
import { getTrend } from "../getTrend";

interface PriceChangeProps {
  /** Null for an item with a single quote. */
  changePct: number | null;
  /** Replaces the colour of the trend. */
  color?: ColorName;
}

export function PriceChange({ changePct, color }: PriceChangeProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { icon, tone } = getTrend(changePct);

  return (
    <View style={styles.change}>
      {icon && <Icon name={icon} size={14} color={color ?? tone} />}
      <AppText
        variant="label"
        weight="semibold"
        color={color ?? tone}
        isTabular
        maxFontSizeMultiplier={1.6}
      >
        {changePct === null
          ? t("markets.change.none")
          : formatPercent(changePct, { fractionDigits: 2, isSigned: true })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", gap: 2 },
});
