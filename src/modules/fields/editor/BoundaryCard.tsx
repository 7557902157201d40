import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { findBoundaryProblem } from "../../../domain/fields/boundaryRules";
import type { FieldFormValues } from "../../../domain/fields/useFieldForm";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Card } from "../../../shared/components/Card";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { computeAreaHa } from "../../../shared/utils/geometry";
import { FieldThumbnail } from "../components/FieldThumbnail";

const THUMBNAIL_SIZE = 80;

/** The form's boundary on the details step. It opens the map. */
export function BoundaryCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const polygon = useWatch<FieldFormValues, "polygon">({ name: "polygon" });
  const problem = findBoundaryProblem(polygon);

  if (problem) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        message={t(`fields.boundaryProblems.${problem}`)}
        action={{ label: t("fields.boundary.edit"), onPress }}
      />
    );
  }
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <FieldThumbnail field={{ polygon }} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <AppText variant="label" color="textSecondary">
            {t("fields.boundary.cornerCount", { count: polygon.length })}
          </AppText>
          <AppText variant="title3">{formatArea(computeAreaHa(polygon))}</AppText>
          <AppText weight="semibold" color="primary">
            {t("fields.boundary.edit")}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  texts: { flex: 1 },
});
