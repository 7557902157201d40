import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { WeatherCondition } from "../../../domain/weather/advisory";

const SUN_COLOR = "#F2B632";
const MOON_COLOR = "#E9C46A";
const LIGHT_CLOUD_COLOR = "#A7C4DC";
const DARK_CLOUD_COLOR = "#7F9BB3";
const WATER_COLOR = "#4AA0E0";
const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const CLOUD_PATH =
  "M12.5 38a8.5 8.5 0 0 1-1.3-16.9a11.5 11.5 0 0 1 22.3-1.9a9.5 9.5 0 0 1 1.5 18.8z";
const RAISED_CLOUD = "translate(2.4 -4) scale(0.9)";

function Strokes({ path, color }: { path: string; color: string }) {
  return <Path d={path} stroke={color} strokeWidth={2.8} strokeLinecap="round" fill="none" />;
}

function SunOrMoon({ isDay }: { isDay: boolean }) {
  if (!isDay) return <Path d="M22 8a16 16 0 1 0 17.6 19.5A13 13 0 0 1 22 8z" fill={MOON_COLOR} />;
  return (
    <>
      <Circle cx={24} cy={24} r={9.5} fill={SUN_COLOR} />
      {RAY_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 24 24)`}>
          <Strokes path="M24 4.5v4.5" color={SUN_COLOR} />
        </G>
      ))}
    </>
  );
}

function renderPrecipitation(cloudColor: string, path: string, color = WATER_COLOR): ReactElement {
  return (
    <>
      <Path d={CLOUD_PATH} fill={cloudColor} transform={RAISED_CLOUD} />
      <Strokes path={path} color={color} />
    </>
  );
}

function renderCondition(condition: WeatherCondition, isDay: boolean): ReactElement {
  switch (condition) {
    case "clear":
      return <SunOrMoon isDay={isDay} />;
    case "partly_cloudy":
      return (
        <>
          <G transform="translate(13 -1) scale(0.76)">
            <SunOrMoon isDay={isDay} />
          </G>
          <Path d={CLOUD_PATH} fill={LIGHT_CLOUD_COLOR} transform="translate(-2 9) scale(0.92)" />
        </>
      );
    case "cloudy":
      return (
        <>
          <Path d={CLOUD_PATH} fill={DARK_CLOUD_COLOR} transform="translate(16 2) scale(0.7)" />
          <Path d={CLOUD_PATH} fill={LIGHT_CLOUD_COLOR} transform="translate(-2 5) scale(0.92)" />
        </>
      );
    case "fog":
      return renderPrecipitation(LIGHT_CLOUD_COLOR, "M9 36h26M15 42h24", DARK_CLOUD_COLOR);
    case "drizzle":
      return renderPrecipitation(LIGHT_CLOUD_COLOR, "M16 36l-.8 2M24 39l-.8 2M32 36l-.8 2");
    case "rain":
      return renderPrecipitation(LIGHT_CLOUD_COLOR, "M16 35l-2 5M25 35l-3.4 9M33 35l-2 5");
    case "heavy_rain":
      return renderPrecipitation(
        DARK_CLOUD_COLOR,
        "M14 35l-3.4 9M21.5 35l-3.4 9M29 35l-3.4 9M36.5 35l-3.4 9",
      );
    case "freezing_rain":
      return renderPrecipitation(
        DARK_CLOUD_COLOR,
        "M14 35l-3 8M21 35l-3 8M32 35v9M28.1 37.2l7.8 4.6M28.1 41.8l7.8-4.6",
      );
    case "snow":
      return renderPrecipitation(
        LIGHT_CLOUD_COLOR,
        "M16 35v9M12.1 37.2l7.8 4.6M12.1 41.8l7.8-4.6M31 35v9M27.1 37.2l7.8 4.6M27.1 41.8l7.8-4.6",
      );
    case "thunderstorm":
      return (
        <>
          {renderPrecipitation(DARK_CLOUD_COLOR, "M13 35l-2 5M37 35l-2 5")}
          <Path d="M25.5 22l-8 13h5.5l-2 11 10-15h-6l3-9z" fill={SUN_COLOR} />
        </>
      );
  }
}

interface WeatherIconProps {
  /** Null leaves the space empty. */
  condition: WeatherCondition | null;
  isDay?: boolean;
  size?: number;
}

/** Decorative: name the condition beside it with `weather.conditions`. */
export function WeatherIcon({ condition, isDay = true, size = 48 }: WeatherIconProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {condition && renderCondition(condition, isDay)}
    </Svg>
  );
}
