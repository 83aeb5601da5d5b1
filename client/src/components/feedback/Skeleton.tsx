import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { ListCard } from "../lists/ListCard";

/** Pulses `children`, which are `SkeletonBlock`s in the shape of the coming content. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={[{ gap: 12 }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-surface-muted ${className}`} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-4">
            <SkeletonBlock className="size-10 rounded-xl" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
              <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}
