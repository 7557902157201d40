import { StyleSheet, View } from "react-native";

import type { Tone } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii, sizes } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = sizes.iconTile }: IconTileProps) {
  const { colors } = useTheme();
  const borderRadius = (radii.tile * size) / sizes.iconTile;
  const backgroundColor = colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
