import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Footnote } from "../../../shared/components/Footnote";
import { Touchable } from "../../../shared/components/Touchable";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { showToast } from "../../../shared/utils/toast";

// The data's licence requires this link wherever its weather is shown.
const ATTRIBUTION_URL = "https://open-meteo.com/";

export function WeatherAttribution() {
  const { t } = useTranslation();

  function openAttribution() {
    openBrowserAsync(ATTRIBUTION_URL).catch(() => showToast("error", t("weather.openFailed")));
  }

  return (
    <Touchable role="link" onPress={openAttribution} style={styles.link}>
      <AppText variant="caption" color="primary" align="center" style={styles.linkText}>
        {t("weather.attribution")}
      </AppText>
    </Touchable>
  );
}

export function WeatherSourceFooter({ updateTime }: { updateTime: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Footnote icon="time-outline">{t("weather.updatedAt", { time: updateTime })}</Footnote>
      <WeatherAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs },
  link: { minHeight: sizes.touchTarget, justifyContent: "center" },
  linkText: { textDecorationLine: "underline" },
});
