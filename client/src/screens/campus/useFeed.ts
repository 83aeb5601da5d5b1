import { FEED_PAGE_SIZE, mergeFeedPage } from "@quadmate/common/campus/mergeFeedPage";
import type { Post } from "@quadmate/common/campus/post";
import { useState } from "react";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import {
  createFeedQuery,
  fetchVibesUntil,
  type FeedSource,
} from "../../services/campus/postQueries";
import { usePostFilter } from "./usePostFilter";

/** The live first page of a feed, followed by the older pages loaded so far. */
export function useFeed(source: FeedSource, isEnabled: boolean) {
  const { backend, userId } = useSession();
  const filterPosts = usePostFilter(source.scope, "vibe");
  const livePage = useLiveQuery(createFeedQuery(backend.firestore, source), isEnabled);
  const [loadedPosts, setLoadedPosts] = useState<Post[]>([]);
  const [oldestPostId, setOldestPostId] = useState<string>();
  // Other people's posts after this instant wait behind the pill. Null until the server answers.
  const [revealedUntil, setRevealedUntil] = useState<number | null>(null);

  const serverPosts = mergeFeedPage(livePage.data ?? [], loadedPosts);
  const [newestPost] = serverPosts;
  const lastPost = serverPosts.at(-1);
  if (revealedUntil === null && newestPost && !livePage.isFromCache) {
    setRevealedUntil(newestPost.createdAt);
  }

  const posts = filterPosts(serverPosts);
  const revealedPosts = posts.filter(
    (post) => post.authorId === userId || post.createdAt <= (revealedUntil ?? Infinity),
  );
  const hasOlderPosts = serverPosts.length >= FEED_PAGE_SIZE && lastPost?.id !== oldestPostId;

  const [loadOlderPosts, isLoadingOlderPosts] = useAsyncAction(async () => {
    if (!hasOlderPosts || !lastPost) return;
    const page = await fetchVibesUntil(backend.firestore, source, lastPost.createdAt);
    const olderPosts = page.filter((post) => !serverPosts.some(({ id }) => id === post.id));
    setLoadedPosts([...serverPosts, ...olderPosts]);
    if (page.length <= FEED_PAGE_SIZE) setOldestPostId((olderPosts.at(-1) ?? lastPost).id);
  });

  return {
    posts: revealedPosts,
    newPostCount: posts.length - revealedPosts.length,
    isLoading: livePage.data === undefined,
    error: livePage.error,
    retry: livePage.retry,
    hasOlderPosts,
    isLoadingOlderPosts,
    loadOlderPosts,
    revealNewPosts: () => setRevealedUntil(null),
    /** Older pages are not live, so they are dropped as soon as they are out of view. */
    unloadOlderPosts: () => setLoadedPosts([]),
    unloadPost: (postId: string) => setLoadedPosts(loadedPosts.filter(({ id }) => id !== postId)),
  };
}

export type FeedState = ReturnType<typeof useFeed>;
