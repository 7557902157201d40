import { useMemo, type PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import type { NoteTag } from "../../../domain/notes/noteRules";
import { Icon } from "../../../shared/components/Icon";
import { AppMap } from "../../../shared/components/map/AppMap";
import type { MapMarker } from "../../../shared/device/map";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { computeBounds, type Coordinate } from "../../../shared/utils/geometry";
import { BOUNDARY_STYLES } from "../../fields/components/boundaryStyles";
import { TAG_STYLES } from "../tagStyles";

const PIN_SIZE = sizes.touchTarget;
const PIN_HEAD_SIZE = 36;
const BOUNDS_MARGIN_RATIO = 0.1;
// Leaves room for the head of a pin on the northern boundary.
const MAP_PADDING = { top: spacing.xl, bottom: 0 };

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

function PinGraphic({ tag }: { tag: NoteTag }) {
  const { colors } = useTheme();
  const { icon, tone } = TAG_STYLES[tag];
  return (
    <View style={styles.pin}>
      <View style={[styles.pinHead, { backgroundColor: colors[tone], borderColor: colors.onHero }]}>
        <View style={styles.pinIcon}>
          <Icon name={icon} size={18} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

/** The field with a pin for each note. */
export function NotesMap({
  field,
  pins,
  isInteractive = false,
  ...mapProps
}: PropsWithChildren<NotesMapProps>) {
  const { isDark } = useTheme();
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
      markers={pins.map(({ tag, ...pin }) => ({
        ...pin,
        content: <PinGraphic tag={tag} />,
        contentKey: `${tag}/${isDark}`,
        width: PIN_SIZE,
        height: PIN_SIZE,
        anchor: "bottom",
      }))}
    />
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: "center", paddingTop: spacing.xs },
  // A circle with one square corner, which the rotation turns into the pin's tip.
  pinHead: {
    width: PIN_HEAD_SIZE,
    height: PIN_HEAD_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2.5,
    borderRadius: PIN_HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    transform: [{ rotate: "45deg" }],
  },
  pinIcon: { transform: [{ rotate: "-45deg" }] },
});
