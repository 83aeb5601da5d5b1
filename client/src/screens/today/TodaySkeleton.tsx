import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Card } from "../../components/layout/Card";

export function TodaySkeleton() {
  return (
    <Skeleton>
      <View className="flex-row gap-3">
        <TileSkeleton />
        <TileSkeleton />
      </View>
      <SkeletonBlock className="m-1 h-5 w-20 rounded-full" />
      <ClassSkeleton />
      <ClassSkeleton />
      <ClassSkeleton />
    </Skeleton>
  );
}

function TileSkeleton() {
  return (
    <Card className="flex-1 gap-3">
      <SkeletonBlock className="h-3 w-16 rounded-full" />
      <SkeletonBlock className="h-5 w-24 rounded-full" />
    </Card>
  );
}

function ClassSkeleton() {
  return (
    <Card className="flex-row items-center gap-1.5">
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-11 w-16 rounded-[14px]" />
      <SkeletonBlock className="h-11 w-16 rounded-[14px]" />
    </Card>
  );
}
