import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useIsDialogOpen } from "../../providers/DialogProvider";
import { useIsForeground, useServices } from "../../providers/ServicesProvider";

const STORY_DURATION_MS = 7000;

interface StoryProgressProps {
  count: number;
  index: number;
  isPaused: boolean;
  onComplete: () => void;
}

/** One bar per story. The current bar is the timer that advances the viewer. */
export function StoryProgress({ count, index, isPaused, onComplete }: StoryProgressProps) {
  const isRunning = useCanAutoAdvance() && !isPaused;
  const progress = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const completeStory = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isRunning) return;
    const duration = (1 - progress.get()) * STORY_DURATION_MS;
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const timer = setTimeout(() => completeStory(), duration);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [isRunning, progress]);

  return (
    <View aria-hidden className="flex-row gap-1 px-4">
      {Array.from({ length: count }, (_, barIndex) => (
        <View
          key={barIndex}
          className={`h-[3px] flex-1 overflow-hidden rounded-full ${barIndex < index ? "bg-white" : "bg-white/35"}`}
        >
          {barIndex === index && (
            <Animated.View style={[{ height: 3, backgroundColor: "white" }, barStyle]} />
          )}
        </View>
      ))}
    </View>
  );
}

/** Stories wait while they are covered, and for a screen reader, which needs longer than the timer. */
function useCanAutoAdvance(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isDialogOpen = useIsDialogOpen();
  const { useIsScreenReaderEnabled } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return isFocused && isForeground && !isDialogOpen && !isScreenReaderEnabled;
}
