import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../styles/tokens";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
