import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHasAccess } from "../../../domain/session/sessionStore";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { LockBadge } from "../../../shared/components/LockBadge";
import { Touchable } from "../../../shared/components/Touchable";
import { APP_MODULES } from "../../../shared/navigation/appModules";
import { MODULE_IDS, type ModuleId } from "../../../shared/navigation/moduleIds";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";

function ModuleTile({ moduleId }: { moduleId: ModuleId }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, tone, access, openModule } = APP_MODULES[moduleId];
  const isLocked = !useHasAccess(access);
  const label = t(`common.modules.${moduleId}`);

  return (
    <Touchable
      aria-label={clsx(label, isLocked && `(${t("common.signInRequired")})`)}
      onPress={() => openModule(navigation)}
      style={styles.tile}
    >
      <View>
        <IconTile icon={icon} tone={tone} />
        {isLocked && <LockBadge />}
      </View>
      <AppText variant="label" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ModuleGrid() {
  return (
    <Card style={styles.grid}>
      {MODULE_IDS.map((moduleId) => (
        <ModuleTile key={moduleId} moduleId={moduleId} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tile: { width: "33.33%", alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xs },
});
