import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

/** Zooms `children` with a pinch. When not zoomed, a horizontal swipe calls `onSwipe(-1 or 1)`. */
export default function ZoomView({ onSwipe, children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });
  const hasPinched = useSharedValue(false);

  function updateViewport(scaleChange, changeX, changeY) {
    "worklet";
    const { x, y, scale: previousScale } = viewport.get();
    const scale = clamp(previousScale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    viewport.set({ scale, x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    hasPinched.set(true);
    updateViewport(scaleChange, 0, 0);
  });
  const pan = Gesture.Pan()
    .onBegin(() => hasPinched.set(false))
    .onChange(({ changeX, changeY }) => updateViewport(1, changeX, changeY))
    .onEnd(({ translationX }) => {
      const isZooming = hasPinched.get() || viewport.get().scale > 1;
      if (isZooming || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
