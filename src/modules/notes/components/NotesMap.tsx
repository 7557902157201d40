import { useMemo, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import type { NoteTag } from "../../../domain/notes/noteRules";
import { Footnote } from "../../../shared/components/Footnote";
import { AppMap } from "../../../shared/components/map/AppMap";
import { buildPinAppearance } from "../../../shared/components/map/MapPin";
import type { MapMarker } from "../../../shared/device/map";
import { spacing } from "../../../shared/styles/tokens";
import { computeBounds, type Coordinate } from "../../../shared/utils/geometry";
import { BOUNDARY_STYLES } from "../../fields/components/boundaryStyles";
import { TAG_STYLES } from "../tagStyles";

const BOUNDS_MARGIN_RATIO = 0.1;
// Leaves room for the head of a pin on the northern boundary.
const MAP_PADDING = { top: spacing.xxxl, bottom: 0 };

type Pin = Pick<MapMarker, "id" | "coordinate" | "accessibilityLabel" | "onPress" | "onDragEnd"> & {
  tag: NoteTag;
};

export interface NotesMapProps {
  field: Field;
  pins: Pin[];
  accessibilityLabel: string;
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  style: StyleProp<ViewStyle>;
}

/** The field with a pin for each note. */
export function NotesMap({
  field,
  pins,
  isInteractive = false,
  ...mapProps
}: PropsWithChildren<NotesMapProps>) {
  const { t } = useTranslation();
  const bounds = useMemo(() => computeBounds(field.polygon, BOUNDS_MARGIN_RATIO), [field.polygon]);
  return (
    <AppMap
      {...mapProps}
      key={JSON.stringify(bounds)}
      mapType="satellite"
      initialBounds={bounds}
      isInteractive={isInteractive}
      padding={MAP_PADDING}
      shapes={[{ id: field.id, points: field.polygon, ...BOUNDARY_STYLES.active }]}
      markers={pins.map(({ tag, ...pin }) => ({ ...pin, ...buildPinAppearance(TAG_STYLES[tag]) }))}
      renderFooter={(hasTileFailure) =>
        hasTileFailure && (
          <View style={styles.notice}>
            <Footnote icon="cloud-offline">{t("notes.tilesUnavailable")}</Footnote>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
