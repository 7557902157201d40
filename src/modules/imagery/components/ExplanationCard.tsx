import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import type { IconName } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import type { Tone } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";

interface ExplanationCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function ExplanationCard({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<ExplanationCardProps>) {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title3">
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
