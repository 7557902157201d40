import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHasAccess, useProfile } from "../../../domain/session/sessionStore";
import { AppText } from "../../../shared/components/AppText";
import { Avatar } from "../../../shared/components/Avatar";
import { Button } from "../../../shared/components/Button";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { Rings } from "../../../shared/components/Rings";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";

const MIN_WIDTH_FOR_ONE_ROW = 260;
// A long surname would break inside the word at a larger scale.
const MAX_NAME_FONT_SCALE = 1.5;

function FarmerSummary() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { firstName, lastName, customerNo, province } = profile;
  return (
    <>
      <Avatar person={profile} variant="accent" />
      <View accessible style={styles.texts}>
        <AppText variant="title3" color="onHero" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {firstName} {lastName}
        </AppText>
        <AppText variant="label" color="onHeroSecondary">
          {t("more.customer", { customerNo, province })}
        </AppText>
      </View>
    </>
  );
}

function GuestSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDark } = useTheme();
  return (
    <>
      <AppText color="onHeroSecondary" style={styles.texts}>
        {t("more.guest")}
      </AppText>
      <Button
        isCompact
        variant={isDark ? "primary" : "secondary"}
        label={t("common.signIn")}
        onPress={() => navigation.navigate("SignIn")}
      />
    </>
  );
}

export function MoreHero() {
  const { t } = useTranslation();
  const isFarmer = useHasAccess("localData");
  const hasOneRow = useScaledWindowSize().width >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <HeroHeader>
      <Rings opacity={0.06} />
      <View style={styles.content}>
        <AppText role="heading" variant="title1" color="onHero">
          {t("common.tabs.More")}
        </AppText>
        <View style={[styles.summary, hasOneRow && styles.row]}>
          {isFarmer ? <FarmerSummary /> : <GuestSummary />}
        </View>
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.md },
  summary: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flexGrow: 1, flexShrink: 1 },
});
