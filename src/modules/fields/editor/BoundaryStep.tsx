import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { findBoundaryProblem } from "../../../domain/fields/boundaryRules";
import { useBoundaryEditor } from "../../../domain/fields/useBoundaryEditor";
import type { FieldFormValues } from "../../../domain/fields/useFieldForm";
import { useFields, type Field } from "../../../domain/fields/useFields";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { FocusedStatusBar } from "../../../shared/components/FocusedStatusBar";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, shadows, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";
import { showToast } from "../../../shared/utils/toast";
import { BoundaryMap } from "./BoundaryMap";
import { BoundarySummary, getBoundaryStatus } from "./BoundarySummary";

interface BoundaryStepProps {
  /** Undefined for a new field. */
  field: Field | undefined;
  onShowDetails: () => void;
}

export function BoundaryStep({ field, onShowDetails }: BoundaryStepProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const otherFields = useFields().filter(({ id }) => id !== field?.id);
  const { value: polygon, onChange } = useController<FieldFormValues, "polygon">({
    name: "polygon",
  }).field;
  const problem = findBoundaryProblem(polygon);
  const isInvalid = getBoundaryStatus(problem) === "invalid";
  const editor = useBoundaryEditor({
    polygon,
    savedPolygon: field?.polygon ?? [],
    onChange(nextPolygon) {
      playHaptic("impact");
      onChange(nextPolygon);
    },
    onPointLimit: () => showToast("error", t("fields.boundaryProblems.too_many_points")),
  });

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {field ? (
          <AppBar variant="hero" title={t("fields.boundary.editTitle")} />
        ) : (
          <AppBar
            variant="hero"
            navigationIcon="close"
            title={t("fields.boundary.drawTitle")}
            subtitle={t("fields.step", { step: 1 })}
            action={{
              icon: "mci:file-import-outline",
              label: t("fields.importFile"),
              onPress: () => navigation.replace("FieldImport"),
            }}
          />
        )}
      </View>
      <BoundaryMap
        editor={editor}
        otherFields={otherFields}
        isInvalid={isInvalid}
        isCompact={isCompact}
      />
      <View
        style={[
          styles.sheet,
          isCompact && styles.compactSheet,
          { paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <BoundarySummary polygon={polygon} problem={problem} isCompact={isCompact} />
        {!(isCompact && isInvalid) && (
          <Button
            label={t("common.continue")}
            isDisabled={problem !== null}
            onPress={onShowDetails}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    zIndex: 1,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.heroStart,
  },
  sheet: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  compactSheet: { flexDirection: "row", alignItems: "center", paddingTop: spacing.md },
}));
