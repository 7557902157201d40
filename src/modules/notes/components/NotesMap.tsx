import { useMemo, type PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Field } from "../../../domain/fields/useFields";
import type { NoteTag } from "../../../domain/notes/noteRules";
import { Icon } from "../../../shared/components/Icon";
import { AppMap } from "../../../shared/components/map/AppMap";
import type { MapMarker } from "../../../shared/device/map";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { computeBounds, type Coordinate } from "../../../shared/utils/geometry";
import { TAG_STYLES } from "../tagStyles";

const PIN_SIZE = sizes.touchTarget;
const PIN_OUTLINE = "M24 46.5C19 39 7 31 7 19a17 17 0 0 1 34 0c0 12-12 20-17 27.5Z";
const BOUNDS_MARGIN_RATIO = 0.1;
// Leaves room for the head of a pin on the northern boundary.
const MAP_PADDING = { top: spacing.xl, bottom: 0 };

type Pin = Pick<MapMarker, "id" | "coordinate" | "accessibilityLabel" | "onPress" | "onDragEnd"> & {
  tag: NoteTag;
};

interface NotesMapProps {
  field: Field;
  pins: Pin[];
  accessibilityLabel: string;
  onPress?: (coordinate: Coordinate) => void;
  style: StyleProp<ViewStyle>;
}

function PinGraphic({ tag }: { tag: NoteTag }) {
  const { colors } = useTheme();
  const { icon, tone } = TAG_STYLES[tag];
  return (
    <View>
      <Svg width={PIN_SIZE} height={PIN_SIZE}>
        <Path d={PIN_OUTLINE} fill={colors[tone]} stroke={colors.onHero} strokeWidth={2.5} />
      </Svg>
      <View style={styles.pinIcon}>
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
    </View>
  );
}

/** A fixed view of the field with a pin for each note. */
export function NotesMap({ field, pins, ...mapProps }: PropsWithChildren<NotesMapProps>) {
  const { colors, isDark } = useTheme();
  const bounds = useMemo(() => computeBounds(field.polygon, BOUNDS_MARGIN_RATIO), [field.polygon]);
  return (
    <AppMap
      {...mapProps}
      key={JSON.stringify(bounds)}
      mapType="satellite"
      initialBounds={bounds}
      isInteractive={false}
      padding={MAP_PADDING}
      shapes={[
        {
          id: field.id,
          points: field.polygon,
          strokeColor: colors.accent,
          strokeWidth: 2.5,
          fillColor: colors.heroControl,
        },
      ]}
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
  pinIcon: { position: "absolute", top: 10, width: PIN_SIZE, alignItems: "center" },
});
