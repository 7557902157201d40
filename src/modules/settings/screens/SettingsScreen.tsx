import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSessionStore } from "../../../domain/session/sessionStore";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { GroupLabel } from "../../../shared/components/GroupLabel";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Logo } from "../../../shared/components/Logo";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { spacing } from "../../../shared/styles/tokens";
import { DefaultFieldSetting } from "../components/DefaultFieldSetting";
import { DisplaySettings } from "../components/DisplaySettings";
import { NotificationSettings } from "../components/NotificationSettings";
import { SignOutRow } from "../components/SignOutRow";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const status = useSessionStore((session) => session.status);
  const isSignedIn = status === "signedIn";

  return (
    <Screen header={<AppBar title={t("settings.title")} />}>
      {isSignedIn && <NotificationSettings />}
      {isSignedIn && <DefaultFieldSetting />}
      <DisplaySettings />
      <GroupLabel text={t("settings.security")} />
      <ListGroup>
        {isSignedIn && (
          <ListItem
            title={t("auth.passwordChange.permanent.title")}
            leading={<IconTile icon="key" tone="warning" />}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        )}
        <ListItem
          title={t("auth.privacyNotice")}
          leading={<IconTile icon="shield-checkmark" tone="info" />}
          onPress={() => navigation.navigate("PrivacyNotice")}
        />
      </ListGroup>
      {status !== "guest" && <SignOutRow />}
      <View style={styles.version}>
        <Logo size={22} leafColor="primary" />
        <AppText variant="label" color="textSecondary">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    marginTop: "auto",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
