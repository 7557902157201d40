import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { useHasAccess } from "../../domain/session/sessionStore";
import { AppText } from "../../shared/components/AppText";
import { Icon } from "../../shared/components/Icon";
import { LockBadge } from "../../shared/components/LockBadge";
import { Touchable } from "../../shared/components/Touchable";
import { ROUTE_ACCESS } from "../../shared/navigation/routeAccess";
import type { TabParamList } from "../../shared/navigation/routes";
import { controlTransition, fadeInAnimation } from "../../shared/styles/motion";
import { createThemedStyles } from "../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../shared/styles/tokens";

const TAB_ICONS = {
  Home: "home",
  Fields: "leaf",
  Budget: "wallet",
  Markets: "stats-chart",
  More: "grid",
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLocked = !useHasAccess(ROUTE_ACCESS[name]);
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? "primary" : "textSecondary";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={clsx(label, isLocked && `(${t("common.signInRequired")})`)}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <Animated.View style={[styles.indicator, fadeInAnimation]} />}
      <Animated.View style={[styles.pill, controlTransition, isSelected && styles.selectedPill]}>
        <View style={styles.icon}>
          <Icon
            name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={23}
            color={color}
          />
          {isLocked && <LockBadge />}
        </View>
      </Animated.View>
      <AppText
        variant="caption"
        weight={isSelected ? "bold" : "medium"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 7 },
  indicator: {
    position: "absolute",
    top: -1,
    width: 32,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  pill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  icon: { paddingHorizontal: 6 },
}));
