import type { Post } from "@quadmate/common/campus/post";
import { useEffect, useEffectEvent } from "react";
import { showErrorToast } from "../../components/feedback/showToast";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createFeedPageQuery, type FeedSource } from "../../services/campus/postQueries";

interface FeedPageListenerProps {
  source: FeedSource;
  maxCreatedAt: number;
  isLive: boolean;
  onPosts: (maxCreatedAt: number, posts: Post[]) => void;
  onFailure: () => void;
}

/** Follows one page of a feed, so that loading the next page reads no earlier page again. */
export function FeedPageListener({
  source,
  maxCreatedAt,
  isLive,
  ...props
}: FeedPageListenerProps) {
  const { firestore } = useSession().backend;
  const { data, error } = useLiveQuery(
    createFeedPageQuery(firestore, source, maxCreatedAt),
    isLive,
  );

  const reportResult = useEffectEvent(() => {
    if (data) {
      props.onPosts(maxCreatedAt, data);
    } else if (error) {
      showErrorToast(error);
      props.onFailure();
    }
  });
  useEffect(() => reportResult(), [data, error]);

  return null;
}
