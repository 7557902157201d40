import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import type { IconName } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import type { Tone } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";

// At the default font scale. With less room, the texts move below the icon.
const MIN_TEXT_WIDTH = 170;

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
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
