import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getDayPeriod } from "../../../domain/home/getDayPeriod";
import { useProfile } from "../../../domain/session/sessionStore";
import { AppText } from "../../../shared/components/AppText";
import { Avatar } from "../../../shared/components/Avatar";
import { Logo } from "../../../shared/components/Logo";
import { Touchable } from "../../../shared/components/Touchable";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";

export function GreetingBar() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const now = useCurrentTime();
  const today = getIstanbulDate(now);

  return (
    <View style={styles.bar}>
      <Logo size={36} />
      <View style={styles.texts}>
        <AppText variant="label" color="onHeroSecondary">
          {t("home.date", {
            date: formatDate(today, "dayMonth"),
            weekday: formatDate(today, "weekday"),
          })}
        </AppText>
        <AppText role="heading" variant="title3" color="onHero">
          {t(`home.greetings.${getDayPeriod(now)}`, { name: profile.firstName })}
        </AppText>
      </View>
      <Touchable aria-label={t("settings.title")} onPress={() => navigation.navigate("Settings")}>
        <Avatar person={profile} variant="hero" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
