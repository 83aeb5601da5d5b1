import type { PropsWithChildren } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 64;
/** A fling counts as the distance that it would cover in this time. */
const FLING_SECONDS = 0.1;
const DRAG_RATIO = 0.4;

export function WeekSwipeArea({
  onStep,
  children,
}: PropsWithChildren<{ onStep: (weekCount: number) => void }>) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX * DRAG_RATIO))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * FLING_SECONDS;
      if (isCompleted && Math.abs(distance) >= STEP_DISTANCE) {
        scheduleOnRN(onStep, distance < 0 ? 1 : -1);
        // The new week enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
