import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { formatDrawdownTime } from "../../../domain/loans/buildReceiptHtml";
import type { Drawdown } from "../../../domain/loans/useDrawdowns";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { IconButton } from "../../../shared/components/IconButton";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";

const CARD_OVERLAP = 32;
const MARK_HEIGHT_RATIO = 0.2;

export function DrawdownResultHero({ drawdown }: { drawdown: Drawdown }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const formatBalance = useFormatBalance();
  const navigation = useAppNavigation();
  const markSize = useScaledWindowSize().height * MARK_HEIGHT_RATIO;

  return (
    <HeroHeader overlap={CARD_OVERLAP}>
      <View style={styles.backButton}>
        <IconButton
          variant="hero"
          icon="chevron-back"
          label={t("common.back")}
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.content}>
        <Svg
          aria-hidden
          width={markSize}
          height={markSize}
          viewBox="-88 -88 176 176"
          fill={colors.accent}
        >
          <Circle r={88} opacity={0.07} />
          <Circle r={64} opacity={0.14} />
          <Circle r={42} />
          <Path
            d="M-18 1 -6 13 19-14"
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <AppText role="heading" variant="title2" color="onHero" align="center">
          {t("loans.result.title")}
        </AppText>
        <AmountText text={formatBalance(drawdown.amount)} color="onHero" align="center" />
        <AppText color="onHeroSecondary" align="center">
          {formatDrawdownTime(drawdown.createdAt, formatters)}
        </AppText>
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  backButton: { position: "absolute", zIndex: 1, top: spacing.xs, left: spacing.lg },
  content: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
