import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export type SyncStatus = "synced" | "pending" | "refused";

/** Marks a record that the server does not have yet. */
export function SyncMark({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  if (status === "synced") return null;

  const color = status === "pending" ? "warning" : "danger";
  return (
    <View style={styles.mark}>
      <Icon
        name={status === "pending" ? "cloud-upload-outline" : "alert-circle"}
        size={16}
        color={color}
      />
      <AppText variant="label" weight="semibold" color={color}>
        {t(`common.syncStatus.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
