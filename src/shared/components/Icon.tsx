import createIconSet from "@expo/vector-icons/createIconSet";
import Ionicons from "@expo/vector-icons/Ionicons";

import materialGlyphs from "../../../assets/generated/materialIcons.json";
import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";

const MATERIAL_PREFIX = "mci:";
// Only the glyphs in use. After adding an `mci:` name, run `npm run generate:fonts`.
const MaterialCommunityIcons = createIconSet(
  materialGlyphs,
  "material-community",
  require("../../../assets/generated/materialIcons.ttf"),
);

type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a MaterialCommunityIcons name after `mci:`. */
export type IconName = IoniconName | `${typeof MATERIAL_PREFIX}${MaterialName}`;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], "aria-hidden": true };
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialName;
    return <MaterialCommunityIcons name={materialName} {...glyphProps} />;
  }
  return <Ionicons name={name as IoniconName} {...glyphProps} />;
}
