import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ColorName } from "../styles/colors";
import { sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const MIN_TEXT_WIDTH = 110;

interface ListItemProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** The icon at the end of a pressable item; null for none. */
  actionIcon?: IconName | null;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  actionIcon = "chevron-forward",
  accessibilityLabel,
  onPress,
}: ListItemProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText weight="semibold" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="label" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.item}>{content}</View>;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.item}>
      {content}
      {actionIcon && <Icon name={actionIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.listItem,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
