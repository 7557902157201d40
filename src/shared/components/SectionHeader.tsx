import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title3" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={`${title}: ${action.label}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText weight="semibold" color="primary">
            {action.label}
          </AppText>
          <Icon name="chevron-forward" size={16} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
});
