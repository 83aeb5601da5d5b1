import { ListSkeleton, Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";

/** A hero card above a list, which is the shape of every money screen. */
export function SummarySkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock className="h-28 rounded-hero" />
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}
