import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";

import type { MarkerAppearance } from "../../device/map";
import type { Tone } from "../../styles/colors";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon, type IconName } from "../Icon";

// A circle centred on 24,24 with its tip at the bottom of a 48 by 56 box.
const PIN_PATH = "M24 53 14.5 40.5a19 19 0 1 1 19 0Z";
const PIN_SIZE = { width: 48, height: 56 };
const SELECTED_PIN_SIZE = { width: 66, height: 77 };
const ICON_SIZE_RATIO = 0.46;

interface PinOptions {
  icon: IconName;
  tone?: Tone;
  isSelected?: boolean;
}

function MapPin({ icon, tone = "primary", isSelected }: PinOptions) {
  const { colors } = useTheme();
  const { width, height } = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const color = isSelected ? "brand" : tone;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox="0 0 48 56">
        <Ellipse cx={24} cy={53} rx={8} ry={3} fill={colors.scrim} opacity={0.4} />
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.accent : colors.surface}
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, { width, height: width }]}>
        <Icon name={icon} size={Math.round(width * ICON_SIZE_RATIO)} color={color} />
      </View>
    </View>
  );
}

export function buildPinAppearance(options: PinOptions): MarkerAppearance {
  return {
    ...(options.isSelected ? SELECTED_PIN_SIZE : PIN_SIZE),
    content: <MapPin {...options} />,
    contentKey: JSON.stringify(options),
    anchor: "bottom",
  };
}

const styles = StyleSheet.create({
  icon: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
