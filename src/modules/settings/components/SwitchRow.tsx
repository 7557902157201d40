import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { ListItem } from "../../../shared/components/ListItem";
import { Touchable } from "../../../shared/components/Touchable";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { controlTransition } from "../../../shared/styles/motion";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";

const MIN_WIDTH_FOR_STATE_TEXT = 360;

interface SwitchRowProps {
  title: string;
  leading: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is one large switch. */
export function SwitchRow({ title, leading, isOn, isDisabled, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const showsStateText = useScaledWindowSize().width >= MIN_WIDTH_FOR_STATE_TEXT;

  function toggleSwitch() {
    playHaptic("selection");
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
    >
      <ListItem
        title={title}
        leading={leading}
        trailing={
          <View style={styles.state}>
            {showsStateText && (
              <AppText variant="label" color="textSecondary">
                {t(isOn ? "settings.on" : "settings.off")}
              </AppText>
            )}
            <Animated.View
              style={[
                styles.track,
                controlTransition,
                isOn && styles.trackOn,
                isDisabled && styles.disabled,
              ]}
            >
              <Animated.View style={[styles.thumb, controlTransition, isOn && styles.thumbOn]}>
                {isOn && <Icon name="checkmark" size={16} color="primary" />}
              </Animated.View>
            </Animated.View>
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  track: {
    width: 52,
    padding: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  thumbOn: { transform: [{ translateX: 20 }], backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.5 },
}));
