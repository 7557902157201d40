import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContactInfo } from "../../../domain/contact/useContactInfo";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { Skeleton } from "../../../shared/components/Skeleton";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { dialPhoneNumber } from "../dialPhoneNumber";

export function CallCenterCard() {
  const { t } = useTranslation();
  const query = useContactInfo();
  const phone = query.data?.phone;
  const hasFailed = !phone && query.isError;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="label" color="textSecondary">
          {t("contact.callCenter.title")}
        </AppText>
        {phone ? <AppText variant="title3">{phone}</AppText> : null}
        {hasFailed && <AppText weight="semibold">{t("contact.callCenter.loadFailed")}</AppText>}
        {query.isPending && (
          <View accessible role="progressbar" aria-label={t("common.loading")}>
            <Skeleton width={132} height={24} />
          </View>
        )}
      </View>
      {phone ? (
        <Button
          isCompact
          variant="secondary"
          icon="call"
          label={t("contact.callCenter.call")}
          accessibilityLabel={t("contact.callCenter.callLabel", { phone })}
          onPress={() => dialPhoneNumber(phone)}
          style={styles.button}
        />
      ) : null}
      {hasFailed && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t("common.retry")}
          onPress={query.refetch}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The summary takes nearly all free width, so the button only stretches on a line of its own.
  summary: { minHeight: sizes.touchTarget, flexGrow: 100, flexShrink: 1, justifyContent: "center" },
  button: { flexGrow: 1 },
});
