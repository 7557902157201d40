import { useEffect, useState, type PropsWithChildren } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Icon } from "../../src/shared/components/Icon";
import { useCurrentTime } from "../../src/shared/hooks/useCurrentTime";
import { useFormatters } from "../../src/shared/i18n/useFormatters";
import { useTheme } from "../../src/shared/styles/ThemeProvider";

const INSETS = { top: 47, bottom: 26, left: 0, right: 0 };
const SAMPLE_INTERVAL_MS = 100;

/** expo-status-bar does nothing in a browser, so the colour follows the background behind it. */
function isTopEdgeDark(): boolean {
  const opaqueColor = document
    .elementsFromPoint(4, 4)
    .map((element) => getComputedStyle(element).backgroundColor)
    .find((color) => color.startsWith("rgb("));
  const greenChannel = Number(opaqueColor?.split(",")[1] ?? 255);
  return greenChannel < 128;
}

/** A phone's insets, with a drawn status bar and home indicator. */
export function PreviewSafeArea({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const now = useCurrentTime(10_000);
  const [isDark, setIsDark] = useState(false);
  const color = isDark ? "onHero" : "onAccent";

  useEffect(() => {
    const timer = setInterval(() => setIsDark(isTopEdgeDark()), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <SafeAreaInsetsContext value={INSETS}>
      {children}
      <div aria-hidden className="status-bar" style={{ color: colors[color] }}>
        {formatTime(now)}
        <span>
          <Icon name="cellular" size={17} color={color} />{" "}
          <Icon name="wifi" size={18} color={color} />{" "}
          <Icon name="battery-full" size={20} color={color} />
        </span>
      </div>
      <div className="home-indicator" style={{ color: colors.text }} />
    </SafeAreaInsetsContext>
  );
}
