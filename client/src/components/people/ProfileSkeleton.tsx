import { Skeleton, SkeletonBlock } from "../feedback/Skeleton";

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-72 rounded-hero" />
      <SkeletonBlock className="h-28 rounded-card" />
    </Skeleton>
  );
}
