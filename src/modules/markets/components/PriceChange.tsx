import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ColorName } from "../../../shared/styles/colors";
import { getTrend } from "../getTrend";

const STALE_MARK = { icon: "time", tone: "warning" } as const;

interface PriceChangeProps {
  /** Null for an item with a single quote. */
  changePct: number | null;
  /** Marks the price as old in place of the figure, which would read as today's. */
  isStale?: boolean;
  /** Replaces the colour of the trend. */
  color?: ColorName;
}

export function PriceChange({ changePct, isStale, color }: PriceChangeProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { icon, tone } = isStale ? STALE_MARK : getTrend(changePct);

  function getLabel(): string {
    if (isStale) return t("markets.stale.label");
    if (changePct === null) return t("markets.change.none");
    return formatPercent(changePct, { fractionDigits: 2, isSigned: true });
  }

  return (
    <View style={styles.change}>
      {icon && <Icon name={icon} size={14} color={color ?? tone} />}
      <AppText variant="label" weight="semibold" color={color ?? tone} isTabular>
        {getLabel()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", gap: 2 },
});
