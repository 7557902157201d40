import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { Screen } from "../../../shared/components/Screen";
import { spacing } from "../../../shared/styles/tokens";

const SECTIONS = [
  { name: "identity", icon: "person", tone: "info" },
  { name: "farm", icon: "leaf", tone: "primary" },
  { name: "location", icon: "location", tone: "tertiary" },
  { name: "protection", icon: "lock-closed", tone: "warning" },
  { name: "rights", icon: "document-text", tone: "info" },
] as const;

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t("auth.privacyNotice")} />}>
      {SECTIONS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="title3" style={styles.title}>
              {t(`privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`privacy.${name}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
