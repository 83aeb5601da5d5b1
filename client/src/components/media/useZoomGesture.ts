import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampOffset, fitSize, type Size } from "./mediaGeometry";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
/** A released drag travels on for this long at its last velocity. */
const MOMENTUM_SECONDS = 0.12;

/** Pinch, drag and double tap for content that is fitted to the centre of `viewport`. */
export function useZoomGesture(content: Size, viewport: Size, onDismiss?: () => void) {
  const fitted = fitSize(content, viewport);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const canDismiss = useSharedValue(false);

  function animateTo(targetScale: number, x: number, y: number) {
    "worklet";
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(x, fitted.width * targetScale, viewport.width)));
    offsetY.set(withTiming(clampOffset(y, fitted.height * targetScale, viewport.height)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange));
      const ratio = nextScale / scale.get();
      const anchorX = focalX - viewport.width / 2;
      const anchorY = focalY - viewport.height / 2;
      canDismiss.set(false);
      scale.set(nextScale);
      offsetX.set(anchorX + (offsetX.get() - anchorX) * ratio);
      offsetY.set(anchorY + (offsetY.get() - anchorY) * ratio);
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => canDismiss.set(scale.get() === 1))
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const x = offsetX.get() + velocityX * MOMENTUM_SECONDS;
      const y = offsetY.get() + velocityY * MOMENTUM_SECONDS;
      if (onDismiss && canDismiss.get() && Math.abs(y) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateTo(scale.get(), x, y);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const growth = targetScale - 1;
      animateTo(targetScale, (viewport.width / 2 - x) * growth, (viewport.height / 2 - y) * growth);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), animatedStyle };
}
