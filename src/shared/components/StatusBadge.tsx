import { StyleSheet, View } from "react-native";

import type { Tone } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface StatusBadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusBadge({ label, icon, tone }: StatusBadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="label" weight="semibold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
