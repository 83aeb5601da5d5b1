import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";

export function MessageSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-10 w-2/5 rounded-card" />
      <SkeletonBlock className="h-16 w-3/5 rounded-card" />
      <SkeletonBlock className="h-10 w-1/2 self-end rounded-card" />
      <SkeletonBlock className="h-10 w-1/3 rounded-card" />
      <SkeletonBlock className="h-16 w-2/3 self-end rounded-card" />
    </Skeleton>
  );
}
