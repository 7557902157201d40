import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_POINT_COUNT } from "../../../domain/fields/boundaryRules";
import type { BoundaryEditor } from "../../../domain/fields/useBoundaryEditor";
import type { Field } from "../../../domain/fields/useFields";
import { Chip } from "../../../shared/components/Chip";
import { IconButton } from "../../../shared/components/IconButton";
import { AppMap } from "../../../shared/components/map/AppMap";
import { MapLabel } from "../../../shared/components/map/MapLabel";
import type { MapHandle } from "../../../shared/device/map";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import { BOUNDARY_STYLES } from "../components/boundaryStyles";
import { useBoundaryMarkers } from "./useBoundaryMarkers";
import { useEditorCamera } from "./useEditorCamera";

// The map continues under the rounded corners of the header and the summary.
const OVERLAP = radii.sheet;
const CONTROL_OFFSET = OVERLAP + spacing.md;
const HINT_HEIGHT = 40;
const MAP_PADDING = {
  top: CONTROL_OFFSET + HINT_HEIGHT,
  bottom: CONTROL_OFFSET + sizes.touchTarget,
};

interface BoundaryMapProps {
  editor: BoundaryEditor;
  otherFields: Field[];
  isInvalid: boolean;
  /** Keeps the controls on one line, below the map's attribution. */
  isCompact: boolean;
}

function getHint({ polygon, isReshaping, selectedIndex }: BoundaryEditor) {
  if (selectedIndex !== null) return "move";
  if (polygon.length <= MIN_POINT_COUNT) return "add";
  return isReshaping ? "reshape" : "move";
}

export function BoundaryMap({ editor, otherFields, isInvalid, isCompact }: BoundaryMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const camera = useEditorCamera(mapRef, editor.polygon);
  const [visibleBounds, setVisibleBounds] = useState(camera.initialBounds);
  const markers = useBoundaryMarkers(editor, visibleBounds, camera.location);
  const hasSelection = editor.selectedIndex !== null;
  const undoAction = {
    icon: "arrow-undo",
    label: t("fields.boundary.undo"),
    onPress: editor.undoChange,
  } as const;

  return (
    <AppMap
      ref={mapRef}
      accessibilityLabel={t("fields.boundary.map")}
      tileFailureMessage={t("fields.boundary.tilesUnavailable")}
      mapType="satellite"
      initialBounds={camera.initialBounds}
      padding={MAP_PADDING}
      shapes={[
        ...otherFields.map(({ id, polygon }) => ({
          id,
          points: polygon,
          ...BOUNDARY_STYLES.inactive,
        })),
        {
          id: "drawing",
          points: editor.polygon,
          ...BOUNDARY_STYLES[isInvalid ? "invalid" : "active"],
        },
      ]}
      markers={markers}
      onPress={editor.addCorner}
      onBoundsChange={setVisibleBounds}
      style={styles.map}
    >
      <View style={styles.hint}>
        <MapLabel icon="mci:gesture-tap" text={t(`fields.boundary.hints.${getHint(editor)}`)} />
      </View>
      <View style={styles.controls}>
        <View style={styles.chips}>
          {editor.canUndo &&
            (isCompact ? (
              <IconButton variant="floating" {...undoAction} />
            ) : (
              <Chip isFloating {...undoAction} />
            ))}
          {editor.polygon.length > 0 && (
            <Chip
              isFloating
              icon={hasSelection ? "remove-circle-outline" : "trash-outline"}
              label={t(hasSelection ? "fields.boundary.removeCorner" : "common.clear")}
              onPress={hasSelection ? editor.removeSelectedCorner : editor.clearCorners}
            />
          )}
        </View>
        <IconButton
          variant="floating"
          icon="locate"
          label={t("common.map.myLocation")}
          isLoading={camera.isLocating}
          onPress={camera.centerOnLocation}
        />
      </View>
    </AppMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginVertical: -OVERLAP },
  hint: {
    position: "absolute",
    top: CONTROL_OFFSET,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  controls: {
    position: "absolute",
    bottom: CONTROL_OFFSET,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    pointerEvents: "box-none",
  },
});
