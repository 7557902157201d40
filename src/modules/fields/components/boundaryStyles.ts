import { darkColors } from "../../../shared/styles/colors";

const FILL_ALPHA = "38";

function buildStyle(color: string, strokeWidth: number) {
  return { strokeColor: color, strokeWidth, fillColor: color + FILL_ALPHA };
}

/** Satellite imagery is dark in both themes, so boundaries on it take the dark theme's colours. */
export const BOUNDARY_STYLES = {
  active: buildStyle(darkColors.accent, 3),
  invalid: buildStyle(darkColors.danger, 3),
  inactive: buildStyle(darkColors.onHero, 2),
  /** Without a fill, which would tint an overlay. */
  outline: { strokeColor: darkColors.onHero, strokeWidth: 3 },
};
