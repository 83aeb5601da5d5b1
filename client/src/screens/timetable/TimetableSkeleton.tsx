import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Card } from "../../components/layout/Card";

const COLUMN_CLASS_NAMES = ["h-16", "mt-8 h-24", "h-16", "mt-8 h-24", "mt-16 h-16"];

export function TimetableSkeleton() {
  return (
    <Skeleton>
      <Card className="flex-row gap-1.5">
        {COLUMN_CLASS_NAMES.map((className, index) => (
          <View key={index} className="flex-1 gap-6">
            <SkeletonBlock className="h-4 rounded-full" />
            <SkeletonBlock className={`rounded-lg ${className}`} />
            <SkeletonBlock className="h-24 rounded-lg" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
