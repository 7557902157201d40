import { clsx } from "clsx";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import type { Tone } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii, sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const MIN_TEXT_WIDTH = 150;
const NARROW_WINDOW_WIDTH = 360;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  /** In a narrow window, the action's `icon` replaces its `label`. */
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const actionIcon = width < NARROW_WINDOW_WIDTH ? action?.icon : undefined;
  useAnnouncement(tone === "danger" ? clsx(title, message) : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[
        styles.banner,
        actionIcon && styles.narrowBanner,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={[styles.body, actionIcon && styles.narrowBody]}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title ? (
            <AppText weight="semibold" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="label" color={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            {actionIcon ? (
              <Icon name={actionIcon} color={tone} />
            ) : (
              <AppText weight="semibold" color={tone}>
                {action.label}
              </AppText>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  narrowBanner: { gap: spacing.sm, paddingLeft: spacing.md, paddingRight: 0 },
  narrowBody: { columnGap: 0 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
