import { useTranslation } from "react-i18next";
import { View, type GestureResponderEvent } from "react-native";

import type { RadarFrame } from "../../../domain/weather/useRadar";
import type { RadarPlayback } from "../../../domain/weather/useRadarPlayback";
import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { useLayoutWidth } from "../../../shared/hooks/useLayoutWidth";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, shadows, sizes, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";

const THUMB_SIZE = 18;
// The latest frame is called "now" up to this age; an older one shows its time.
const MAX_LIVE_FRAME_AGE_MS = 15 * 60_000;
const SLIDER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface RadarTimelineProps {
  frames: RadarFrame[];
  playback: RadarPlayback;
}

export function RadarTimeline({ frames, playback }: RadarTimelineProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useCurrentTime();
  const { width, onLayout } = useLayoutWidth();
  const { frameIndex, isPlaying } = playback;
  const lastIndex = frames.length - 1;
  const progress = lastIndex > 0 ? frameIndex / lastIndex : 1;
  const labels = frames.map(({ at }, index) =>
    index === lastIndex && now - Date.parse(at) <= MAX_LIVE_FRAME_AGE_MS
      ? t("weather.now")
      : formatTime(at),
  );

  function selectFrame(index: number) {
    const boundedIndex = Math.min(lastIndex, Math.max(0, index));
    if (boundedIndex !== frameIndex) playHaptic("selection");
    playback.selectFrame(boundedIndex);
  }

  function selectTouchedFrame({ nativeEvent }: GestureResponderEvent) {
    selectFrame(Math.round((nativeEvent.locationX / width) * lastIndex));
  }

  function startDrag(event: GestureResponderEvent): boolean {
    selectTouchedFrame(event);
    // True keeps Android's scroll view from taking over the drag.
    return true;
  }

  return (
    <View style={styles.timeline}>
      <Touchable
        aria-label={t(isPlaying ? "weather.radar.pause" : "weather.radar.play")}
        onPress={playback.togglePlayback}
        style={styles.playTarget}
      >
        <View style={styles.playButton}>
          <Icon name={isPlaying ? "pause" : "play"} size={20} color="onPrimary" />
        </View>
      </Touchable>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} isTabular>
        {labels[0]}
      </AppText>
      <View
        accessible
        role="slider"
        aria-label={t("weather.radar.timeline")}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={frameIndex}
        aria-valuetext={labels[frameIndex]}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectFrame(frameIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderTerminationRequest={() => false}
        onResponderMove={selectTouchedFrame}
        style={styles.slider}
      >
        <View style={[styles.track, styles.elapsedTrack, { flex: progress }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flex: 1 - progress }]} />
      </View>
      <AppText
        variant="label"
        weight="semibold"
        align="right"
        maxFontSizeMultiplier={1.3}
        isTabular
        style={styles.frameTime}
      >
        {labels[frameIndex]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  playTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  playButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  slider: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    // Makes locationX relative to the slider instead of the touched child.
    pointerEvents: "box-only",
  },
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  elapsedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  frameTime: { minWidth: 42 },
}));
