import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing, typography } from "../../styles/tokens";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

export function FieldError({ message }: { message?: string }) {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <View style={[styles.icon, { maxHeight: typography.label.lineHeight * fontScale }]}>
        <Icon name="alert-circle" size={18} color="danger" />
      </View>
      <AppText variant="label" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.xs },
  icon: { justifyContent: "center" },
  message: { flexShrink: 1 },
});
