import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import { useSessionStore, type Profile } from "../../../domain/session/sessionStore";
import { useOfflineOffer } from "../../../domain/sync/useOfflineOffer";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { FieldError } from "../../../shared/components/form/FieldError";
import { IconTile } from "../../../shared/components/IconTile";
import { spacing } from "../../../shared/styles/tokens";

function OfferCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const offer = useOfflineOffer(profile, useLeaveSignIn().returnToPreviousScreen);
  if (!offer.isOffered) return null;

  return (
    <Card aria-live="polite">
      <View style={styles.header}>
        <IconTile icon="cloud-offline" tone="warning" />
        <View style={styles.texts}>
          <AppText weight="semibold">{t("common.states.unreachableTitle")}</AppText>
          <AppText variant="label" color="textSecondary">
            {offer.isScreenLockMissing
              ? t("sync.offer.noScreenLock")
              : t("sync.offer.message", { name: profile.firstName })}
          </AppText>
        </View>
      </View>
      {!offer.isScreenLockMissing && (
        <Button
          icon="finger-print"
          label={t("sync.offer.action")}
          isLoading={offer.isUnlocking}
          onPress={offer.unlockLocalData}
        />
      )}
      {offer.hasUnlockFailed && <FieldError message={t("sync.offer.notVerified")} />}
    </Card>
  );
}

export function ContinueOfflineOffer() {
  const { status, profile } = useSessionStore();
  return status === "expired" ? <OfferCard profile={profile} /> : null;
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
