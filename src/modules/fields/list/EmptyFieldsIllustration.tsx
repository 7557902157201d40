import { Fragment } from "react";
import Svg, { Circle, Ellipse, G, Path, Polygon } from "react-native-svg";

import { useTheme } from "../../../shared/styles/ThemeProvider";

const PLOTS = [
  {
    color: "#2D7B50",
    points: "170,94.7,212.5,117.65,145,154.1,102.5,131.15",
    furrows:
      "M174.5,101.45L115,133.57M183,106.04L123.5,138.17M191.5,110.63L132,142.76M200,115.22L140.5,147.35",
  },
  {
    color: "#E9BC55",
    points: "97.5,133.85,140,156.8,67.49,195.95,24.99,173",
    furrows:
      "M102,140.6L37.49,175.43M110.5,145.19L46,180.02M119,149.78L54.5,184.61M127.5,154.37L63,189.2",
  },
  {
    color: "#8DBA68",
    points: "217.5,120.35,262.5,144.65,220,167.6,175,143.3",
    furrows:
      "M222.5,127.37L188,146M231.5,132.23L197,150.85M240.5,137.09L206,155.72M249.5,141.95L215,160.57",
  },
  {
    color: "#4E9659",
    points: "267.5,147.35,315,173,272.5,195.95,225,170.3",
    furrows:
      "M273,154.64L238.5,173.26M282.5,159.76L248,178.4M292,164.9L257.5,183.53M301.5,170.03L267,188.66",
  },
];
const TREES = [
  "M52 114C60.4 126.6 60.4 149.7 53 151.8V158H51V151.8C43.6 149.7 43.6 126.6 52 114Z",
  "M68 95C78.4 110.6 78.4 139.2 69 141.8V149H67V141.8C57.6 139.2 57.6 110.6 68 95Z",
  "M84 101C91.6 112.4 91.6 133.3 85 135.2V141H83V135.2C76.4 133.3 76.4 112.4 84 101Z",
  "M282 109C290.8 122.2 290.8 146.4 283 148.6V155H281V148.6C273.2 146.4 273.2 122.2 282 109Z",
  "M297 129C303.4 138.6 303.4 156.2 298 157.8V163H296V157.8C290.6 156.2 290.6 138.6 297 129Z",
];
const CORNERS = [
  { x: 170, y: 152.48 },
  { x: 254, y: 197.84 },
  { x: 170, y: 243.2 },
  { x: 86, y: 197.84 },
];

export function EmptyFieldsIllustration({ height }: { height: number }) {
  const { colors, isDark } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 340 284">
      <Circle cx={170} cy={140} r={132} fill={isDark ? colors.surface : "#EFE9D6"} />
      <Circle cx={256} cy={62} r={36} fill={colors.accent} opacity={isDark ? 0.14 : 0.25} />
      <Circle cx={256} cy={62} r={24} fill={colors.accent} />
      <Path
        d="M52 84a12 12 0 0 1 2-24 17 17 0 0 1 32-3 14 14 0 0 1 4 27Z"
        fill={isDark ? "#41564A" : colors.surface}
      />
      <Path d="M20 173L170 254V274L20 193Z" fill="#A9764F" />
      <Path d="M320 173L170 254V274L320 193Z" fill="#7E5236" />
      <Polygon points="170,92 320,173 170,254 20,173" fill="#E6D9B4" />
      {PLOTS.map(({ color, points, furrows }) => (
        <Fragment key={color}>
          <Polygon points={points} fill={color} />
          <Path d={furrows} stroke={colors.onHero} strokeWidth={1.5} opacity={0.28} />
        </Fragment>
      ))}
      <Polygon
        points={CORNERS.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="#FBF8EE"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeDasharray="7 6"
      />
      {CORNERS.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6}
          fill={colors.onHero}
          stroke={colors.brand}
          strokeWidth={3}
        />
      ))}
      {TREES.map((tree) => (
        <Path key={tree} d={tree} fill={isDark ? "#3B8A59" : colors.brand} />
      ))}
      <Ellipse cx={170} cy={212} rx={22} ry={8} fill="#E6D9B4" />
      <G transform="translate(132.1 152) scale(0.074)">
        <Path
          fill="#E2AC33"
          d="M512 176C556 248 622 298 622 378A110 110 0 0 1 402 378C402 298 468 248 512 176Z"
        />
        <Path
          fill={colors.brand}
          d="M492 820C330 820 236 708 236 492C404 492 492 596 492 756ZM532 820C694 820 788 708 788 492C620 492 532 596 532 756Z"
        />
      </G>
    </Svg>
  );
}
