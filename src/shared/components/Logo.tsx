import Svg, { Path } from "react-native-svg";

import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";

interface LogoProps {
  size: number;
  leafColor?: ColorName;
  dropColor?: ColorName;
}

export function Logo({ size, leafColor = "onHero", dropColor = "accent" }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="190 176 644 644">
      <Path
        fill={colors[dropColor]}
        d="M512 176C556 248 622 298 622 378A110 110 0 0 1 402 378C402 298 468 248 512 176Z"
      />
      <Path
        fill={colors[leafColor]}
        d="M492 820C330 820 236 708 236 492C404 492 492 596 492 756ZM532 820C694 820 788 708 788 492C620 492 532 596 532 756Z"
      />
    </Svg>
  );
}
