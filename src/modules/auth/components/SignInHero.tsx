import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { IconButton } from "../../../shared/components/IconButton";
import { Landscape } from "../../../shared/components/Landscape";
import { Logo } from "../../../shared/components/Logo";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";

// Below this window height the landscape would push the form off the screen.
const MIN_HEIGHT_FOR_LANDSCAPE = 720;

export function SignInHero({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hasLandscape = useScaledWindowSize().height >= MIN_HEIGHT_FOR_LANDSCAPE;

  return (
    <View>
      <HeroHeader>
        {hasLandscape && <Landscape />}
        <View style={[styles.content, hasLandscape ? styles.tall : styles.compact]}>
          <IconButton variant="hero" icon="close" label={t("common.close")} onPress={onClose} />
          <View style={styles.brand}>
            <Logo size={hasLandscape ? 48 : 32} />
            <AppText variant={hasLandscape ? "display" : "title1"} color="onHero">
              {t("common.appName")}
            </AppText>
          </View>
          {hasLandscape && (
            <AppText color="onHeroSecondary" style={styles.tagline}>
              {t("auth.tagline")}
            </AppText>
          )}
        </View>
      </HeroHeader>
      <View style={styles.sheetEdge} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  tall: { minHeight: 316 },
  compact: { flexDirection: "row", paddingBottom: 60 },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.sm },
  tagline: { marginTop: -spacing.sm, paddingLeft: spacing.sm },
  sheetEdge: {
    height: 48,
    marginTop: -52,
    marginBottom: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
