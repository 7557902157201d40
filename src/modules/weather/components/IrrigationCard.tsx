import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CurrentAdvice } from "../../../domain/weather/advisory";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { Divider } from "../../../shared/components/Divider";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { useWeatherFormatters } from "../useWeatherFormatters";
import { CardHeader } from "./CardHeader";

type WaterBalance = NonNullable<CurrentAdvice["irrigation"]["balance"]>;

function WaterBalanceView({ balance }: { balance: WaterBalance }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatDepth } = useWeatherFormatters();
  const { irrigationMm, cropNeedMm, rainMm } = balance;
  const amount = formatNumber(irrigationMm, { maxFractionDigits: 1 });
  return (
    <>
      <View accessible style={styles.row}>
        <AppText variant="display" color="info">
          {amount}
          <AppText variant="title2" color="info">
            {"\u00a0mm"}
          </AppText>
        </AppText>
        <AppText color="textSecondary">
          {irrigationMm > 0
            ? t("weather.irrigation.perDecare", { value: amount })
            : t("weather.irrigation.notNeeded")}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.irrigationShare, { flex: irrigationMm }]} />
        <View style={{ flex: cropNeedMm - irrigationMm }} />
      </View>
      <View style={styles.row}>
        <AppText variant="label" weight="semibold">
          {t("weather.irrigation.irrigationShare", { depth: formatDepth(irrigationMm) })}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t("weather.irrigation.rainShare", { depth: formatDepth(rainMm) })}
        </AppText>
      </View>
      <Divider />
      <View accessible style={styles.row}>
        <AppText variant="label" color="textSecondary">
          {t("weather.irrigation.cropNeed")}
        </AppText>
        <AppText variant="label" weight="semibold">
          {formatDepth(cropNeedMm)}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("weather.irrigation.formula", {
          et0: formatDepth(balance.dailyEt0Mm, 2),
          coefficient: formatNumber(balance.cropCoefficient, { fractionDigits: 2 }),
        })}{" "}
        {t("weather.irrigation.exclusions")}
      </AppText>
    </>
  );
}

interface IrrigationCardProps {
  advice: CurrentAdvice;
  onEditField: () => void;
}

export function IrrigationCard({ advice, onEditField }: IrrigationCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { status, balance } = advice.irrigation;
  if (status === "not_irrigated") return null;

  return (
    <Card style={styles.card}>
      <CardHeader
        icon="water"
        tone="info"
        title={t("weather.irrigation.title")}
        caption={t("weather.irrigation.period")}
      />
      {balance && <WaterBalanceView balance={balance} />}
      {balance && advice.cropStage === "unknown" && (
        <Banner
          tone="info"
          icon="calendar"
          message={t("weather.irrigation.approximate")}
          action={{ label: t("weather.irrigation.addSowingDate"), onPress: onEditField }}
        />
      )}
      {status !== "available" && (
        <AppText color="textSecondary">{t(`weather.irrigation.unavailable.${status}`)}</AppText>
      )}
      {(status === "unknown_crop" || status === "out_of_season") && (
        <Button
          isCompact
          variant="secondary"
          label={t("fieldDetail.editField")}
          onPress={onEditField}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  bar: {
    height: 12,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.info,
    backgroundColor: colors.infoTint,
  },
  irrigationShare: { backgroundColor: colors.info },
}));
