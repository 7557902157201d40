import { StyleSheet, View } from "react-native";

import { useIsShortWindow } from "../hooks/useIsShortWindow";
import type { Tone } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** The centred layout of an empty, error or offline state. */
export function StateView({ icon, tone = "primary", title, message, action }: StateViewProps) {
  const { colors } = useTheme();
  const tint = colors[`${tone}Tint`];
  // The action must stay in view on a short window.
  const discSize = useIsShortWindow() ? 64 : 104;
  return (
    <View style={styles.container}>
      <View style={[styles.outerRing, { borderColor: tint }]}>
        <View style={[styles.disc, { width: discSize, height: discSize, backgroundColor: tint }]}>
          <Icon name={icon} size={discSize * 0.46} color={tone} />
        </View>
      </View>
      <AppText role="heading" variant="title2" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  outerRing: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderWidth: 6,
    borderRadius: radii.full,
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  action: { minWidth: 200, marginTop: spacing.lg },
});
