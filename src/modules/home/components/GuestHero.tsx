import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { Icon } from "../../../shared/components/Icon";
import { Landscape } from "../../../shared/components/Landscape";
import { Logo } from "../../../shared/components/Logo";
import { Touchable } from "../../../shared/components/Touchable";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import { dialPhoneNumber } from "../../contact/dialPhoneNumber";

const CARD_OVERLAP = 32;
const LANDSCAPE_OFFSET = 40;

export function GuestHero({ phone }: { phone: string | undefined }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <HeroHeader overlap={CARD_OVERLAP}>
      <Landscape offset={LANDSCAPE_OFFSET} />
      <View style={styles.bar}>
        <Logo size={32} />
        <AppText variant="title2" color="onHero" style={styles.brandName}>
          {t("common.appName")}
        </AppText>
        {phone ? (
          <Touchable
            aria-label={t("contact.callCenter.callLabel", { phone })}
            onPress={() => dialPhoneNumber(phone)}
            style={styles.phone}
          >
            <Icon name="call" size={16} color="onHero" />
            <AppText variant="label" weight="semibold" color="onHero">
              {phone}
            </AppText>
          </Touchable>
        ) : null}
      </View>
      <AppText role="heading" variant="title2" color="onHero" style={styles.welcome}>
        {t("home.welcome")}
      </AppText>
    </HeroHeader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: 6,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  brandName: { flexGrow: 1 },
  phone: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.heroControl,
  },
  welcome: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: 76 },
}));
