import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  /** Called with 1 or -1 for a swipe towards the next or previous photo while not zoomed. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({ uri, label, onSwipe }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // The pan position on each axis, from -1 at one edge to 1 at the other.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const overflowRatio = (scale.get() - 1) / 2;
      if (overflowRatio === 0) return;
      panX.set(clamp(panX.get() + changeX / (width * overflowRatio), -1, 1));
      panY.set(clamp(panY.get() + changeY / (height * overflowRatio), -1, 1));
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflowRatio },
        { translateY: panY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  photo: { flex: 1 },
});
