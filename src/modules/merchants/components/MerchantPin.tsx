import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, Path } from "react-native-svg";

import type { MerchantCategory } from "../../../domain/merchants/useMerchants";
import { Icon } from "../../../shared/components/Icon";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { CATEGORY_TILES } from "../categoryTiles";

// A circle centred on 24,24 with its tip at the bottom of a 48 by 56 box.
const PIN_PATH = "M24 53 14.5 40.5a19 19 0 1 1 19 0Z";

export function getPinSize(isSelected: boolean): { width: number; height: number } {
  return isSelected ? { width: 66, height: 77 } : { width: 48, height: 56 };
}

interface MerchantPinProps {
  category: MerchantCategory;
  isSelected: boolean;
}

export function MerchantPin({ category, isSelected }: MerchantPinProps) {
  const { colors } = useTheme();
  const { width, height } = getPinSize(isSelected);
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox="0 0 48 56">
        <Ellipse cx={24} cy={53} rx={8} ry={3} fill={colors.scrim} opacity={0.4} />
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.accent : colors.surface}
          stroke={isSelected ? colors.brand : colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, { width, height: width }]}>
        <Icon
          name={CATEGORY_TILES[category].icon}
          size={Math.round(width * 0.46)}
          color={isSelected ? "brand" : "primary"}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
