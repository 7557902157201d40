import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon, type IconName } from "../../../shared/components/Icon";
import type { Tone } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";

interface CardHeaderProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
}

export function CardHeader({ icon, tone, title, caption }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      <Icon name={icon} color={tone} size={24} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title3" style={styles.title}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
