import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import type { ColorName } from "../../../shared/styles/colors";

/** Takes the position of `PriceChange`, whose figure would read as today's. */
export function StalePriceMark({ color = "warning" }: { color?: ColorName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon name="time" size={14} color={color} />
      <AppText variant="label" weight="semibold" color={color} maxFontSizeMultiplier={1.6}>
        {t("markets.stale.label")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: 2 },
});
