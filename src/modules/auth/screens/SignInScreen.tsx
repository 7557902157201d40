import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import { useSessionStore } from "../../../domain/session/sessionStore";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { Screen } from "../../../shared/components/Screen";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { spacing } from "../../../shared/styles/tokens";
import { ContinueOfflineOffer } from "../../sync/components/ContinueOfflineOffer";
import { CredentialsForm } from "../components/CredentialsForm";
import { SignInHero } from "../components/SignInHero";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { returnToPreviousScreen } = useLeaveSignIn();
  const hasExpired = useSessionStore((session) => session.status === "expired");
  useAndroidBack(returnToPreviousScreen);

  return (
    <Screen hero={<SignInHero onClose={returnToPreviousScreen} />}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title1">
          {t("auth.title")}
        </AppText>
        <AppText color="textSecondary">
          {t(hasExpired ? "auth.sessionExpired" : "auth.subtitle")}
        </AppText>
      </View>
      <ContinueOfflineOffer />
      <CredentialsForm onCodeSent={() => navigation.navigate("SignInCode")} />
      <View>
        <Button variant="text" label={t("auth.continueAsGuest")} onPress={returnToPreviousScreen} />
        <View style={styles.links}>
          <Button
            variant="text"
            label={t("auth.forgotPassword")}
            onPress={() => navigation.navigate("ForgotPassword")}
          />
          <Button
            variant="text"
            label={t("auth.privacyNotice")}
            onPress={() => navigation.navigate("PrivacyNotice")}
          />
        </View>
        <Footnote icon="shield-checkmark-outline">{t("auth.encryptionNotice")}</Footnote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
