import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDefaultField } from "../../../domain/fields/useFields";
import { getDayPeriod } from "../../../domain/home/getDayPeriod";
import type { HomeWeather } from "../../../domain/home/useHome";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Touchable } from "../../../shared/components/Touchable";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { WeatherIcon } from "../../weather/components/WeatherIcon";
import { useWeatherFormatters } from "../../weather/useWeatherFormatters";

// Cached conditions older than this would pass for the weather now.
const MAX_WEATHER_AGE_MS = 3 * 3_600_000;
const MIN_WIDTH_FOR_ONE_ROW = 360;

function MissingWeatherCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field = useDefaultField();

  function openField() {
    if (field) navigation.navigate("FieldDetail", { fieldId: field.id, tab: "weather" });
    else navigation.navigate("Tabs", { screen: "Fields" });
  }

  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon="partly-sunny" tone="info" />}
        title={field?.name ?? t("home.weather.noFieldTitle")}
        subtitle={t(field ? "home.weather.noData" : "home.weather.noFieldMessage")}
        onPress={openField}
      />
    </ListGroup>
  );
}

export function WeatherCard({ weather }: { weather: HomeWeather | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTemperature, formatCondition, formatDepth } = useWeatherFormatters();
  const now = useCurrentTime();
  const hasOneRow = useScaledWindowSize().width >= MIN_WIDTH_FOR_ONE_ROW;
  if (!weather || now - Date.parse(weather.at) > MAX_WEATHER_AGE_MS) return <MissingWeatherCard />;

  const { fieldId, rainStartsAt } = weather;
  return (
    <Touchable onPress={() => navigation.navigate("FieldDetail", { fieldId, tab: "weather" })}>
      <Card style={[styles.card, hasOneRow && styles.row]}>
        <View style={[styles.row, hasOneRow && styles.flexible]}>
          <WeatherIcon condition={weather.condition} isDay={weather.isDay} size={44} />
          <AppText variant="title1">{formatTemperature(weather.tempC)}</AppText>
          <View style={[styles.flexible, styles.location]}>
            <AppText weight="semibold" numberOfLines={hasOneRow ? 1 : 2}>
              {weather.fieldName}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {formatCondition(weather.condition)}
            </AppText>
          </View>
        </View>
        <View style={hasOneRow ? styles.rainColumn : styles.rainRow}>
          <View style={styles.rainDepth}>
            <Icon name="water" size={15} color="info" />
            <AppText weight="semibold" color="info">
              {formatDepth(weather.todayRainMm)}
            </AppText>
          </View>
          <AppText variant="label" color="textSecondary">
            {rainStartsAt
              ? t(`home.weather.rainStarts.${getDayPeriod(rainStartsAt)}`)
              : t("home.weather.rainToday")}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingLeft: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  flexible: { flex: 1 },
  location: { paddingLeft: spacing.xs },
  rainColumn: { alignItems: "flex-end" },
  rainRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  rainDepth: { flexDirection: "row", alignItems: "center", gap: 2 },
});
