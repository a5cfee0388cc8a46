import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 40;

/** Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export default function SwipeArea({ onSwipe, style, children }) {
  const gesture = Gesture.Pan()
    .withTestId("periodSwipe")
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
