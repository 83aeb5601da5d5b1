import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../components/icons/Icon";

const REPLY_DISTANCE = 56;
/** Leaves the screen's edge to the iOS back swipe. */
const BACK_SWIPE_WIDTH = 50;
const ICON_STYLE = {
  position: "absolute",
  left: 20,
  top: 0,
  bottom: 0,
  justifyContent: "center",
} as const;

export function SwipeToReply({
  isEnabled,
  onReply,
  children,
}: PropsWithChildren<{ isEnabled: boolean; onReply: () => void }>) {
  const offset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: offset.get() / REPLY_DISTANCE }));

  const swipeGesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .activeOffsetX(20)
    .failOffsetY([-10, 10])
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, REPLY_DISTANCE)))
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && offset.get() === REPLY_DISTANCE) scheduleOnRN(onReply);
      offset.set(withTiming(0, { duration: 160 }));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <Animated.View style={[ICON_STYLE, iconStyle]}>
          <Icon name="reply" color="accent" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
