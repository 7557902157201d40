import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { useFieldHealth } from "../../../domain/imagery/useFieldHealth";
import { useOverlay } from "../../../domain/imagery/useOverlay";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { MapLabel } from "../../../shared/components/map/MapLabel";
import { SyncMark } from "../../../shared/components/SyncMark";
import { Touchable } from "../../../shared/components/Touchable";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { FieldThumbnail } from "../components/FieldThumbnail";
import { FieldHealthSummary } from "./FieldHealthSummary";

const THUMBNAIL_SIZE = 82;
const COVER_ASPECT_RATIO = 1.95;
// With room for the health, so that the list does not shift when it loads.
const COVER_BODY_HEIGHT = 74;
// Below this window width, relative to the text size, the health moves under the name.
const MIN_TWO_COLUMN_WIDTH = 360;

interface FieldCardProps {
  field: Field;
  /** The default field has the large card. */
  isDefault: boolean;
}

function FieldDescription({ field, isDefault }: FieldCardProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const hasTwoColumns = useScaledWindowSize().width >= MIN_TWO_COLUMN_WIDTH;
  const crop = t(`crops.names.${field.crop}`);
  const area = formatArea(field.areaHa);

  return (
    <View style={[isDefault ? styles.coverBody : styles.fill, hasTwoColumns && styles.columns]}>
      <View style={hasTwoColumns && styles.fill}>
        <AppText variant="title3" numberOfLines={2}>
          {field.name}
        </AppText>
        {!isDefault && <AppText>{crop}</AppText>}
        <AppText variant="label" color="textSecondary">
          {isDefault ? `${crop} · ${area}` : area}
        </AppText>
        <SyncMark status={field.syncStatus} />
      </View>
      <View style={hasTwoColumns ? styles.healthColumn : styles.healthRow}>
        <FieldHealthSummary field={field} />
      </View>
    </View>
  );
}

export function FieldCard({ field, isDefault }: FieldCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coverWidth = useWindowDimensions().width - 2 * spacing.lg;
  const overlay = useOverlay(useFieldHealth(field).latest?.overlay, "health").image;

  return (
    <Touchable
      onPress={() => navigation.navigate("FieldDetail", { fieldId: field.id })}
      style={styles.target}
    >
      <Card style={isDefault ? styles.coverCard : styles.rowCard}>
        {isDefault ? (
          <FieldThumbnail
            field={field}
            overlay={overlay}
            size={Math.round(coverWidth / COVER_ASPECT_RATIO)}
            width={coverWidth}
            style={styles.cover}
          />
        ) : (
          <FieldThumbnail field={field} overlay={overlay} size={THUMBNAIL_SIZE} />
        )}
        <FieldDescription field={field} isDefault={isDefault} />
        {isDefault && (
          <View style={styles.defaultLabel}>
            <MapLabel icon="star" text={t("fields.defaultField")} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.md },
  rowCard: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  coverCard: { padding: 0, gap: 0, overflow: "hidden" },
  cover: { borderRadius: 0 },
  coverBody: {
    minHeight: COVER_BODY_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  defaultLabel: { position: "absolute", top: spacing.md, left: spacing.md },
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  healthColumn: { alignItems: "flex-end", gap: 2 },
  healthRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
