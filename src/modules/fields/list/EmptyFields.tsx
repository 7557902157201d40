import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { IconTile } from "../../../shared/components/IconTile";
import { Screen } from "../../../shared/components/Screen";
import { TabHeader } from "../../../shared/components/TabHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { EmptyFieldsIllustration } from "./EmptyFieldsIllustration";

const MIN_TALL_WINDOW_HEIGHT = 740;
const BENEFITS = [
  { name: "health", icon: "leaf", tone: "primary" },
  { name: "rain", icon: "rainy", tone: "info" },
  { name: "spraying", icon: "mci:spray-bottle", tone: "tertiary" },
] as const;

export function EmptyFields() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height, fontScale } = useWindowDimensions();
  const relativeHeight = height / Math.max(1, fontScale);
  const isTall = relativeHeight >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Screen
      header={<TabHeader title={t("common.modules.fields")} />}
      footer={
        <View>
          <Button
            icon="add"
            label={t("fields.addField")}
            onPress={() => navigation.navigate("FieldEditor")}
          />
          <Button
            variant="text"
            icon="mci:file-import-outline"
            label={t("fields.importFile")}
            onPress={() => navigation.navigate("FieldImport")}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <EmptyFieldsIllustration height={relativeHeight * (isTall ? 0.33 : 0.23)} />
        <AppText role="heading" variant={isTall ? "title1" : "title2"} align="center">
          {t("fields.empty.title")}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t("fields.empty.message")}
        </AppText>
        {isTall && (
          <View style={styles.benefits}>
            {BENEFITS.map(({ name, icon, tone }) => (
              <View key={name} style={styles.benefit}>
                <IconTile icon={icon} tone={tone} />
                <AppText variant="label" align="center">
                  {t(`fields.empty.${name}`)}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
  message: { maxWidth: 300, alignSelf: "center" },
  benefits: { flexDirection: "row", marginTop: spacing.md },
  benefit: { flex: 1, alignItems: "center", gap: spacing.xs },
});
