import { FEED_PAGE_SIZE, mergeFeedPages } from "@quadmate/common/campus/mergeFeedPages";
import type { Post } from "@quadmate/common/campus/post";
import { useState } from "react";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createFeedQuery, type FeedSource } from "../../services/campus/postQueries";
import { usePostFilter } from "./usePostFilter";

interface FeedPage {
  maxCreatedAt: number;
  /** Undefined while loading. */
  posts?: Post[];
}

/** The newest posts of a feed, then its `pages`. The caller keeps each page up to date. */
export function useFeed(source: FeedSource, isEnabled: boolean) {
  const { backend, userId } = useSession();
  const filterPosts = usePostFilter(source.scope, "vibe");
  const newestPage = useLiveQuery(createFeedQuery(backend.firestore, source), isEnabled);
  const [pages, setPages] = useState<FeedPage[]>([]);
  // Other people's posts after this instant wait behind the pill. Null until the server answers.
  const [revealedUntil, setRevealedUntil] = useState<number | null>(null);

  const loadedPages = [newestPage.data, ...pages.map((page) => page.posts)].filter(
    (posts) => posts !== undefined,
  );
  const serverPosts = mergeFeedPages(loadedPages);
  const [newestPost] = serverPosts;
  const oldestPost = serverPosts.at(-1);
  const posts = filterPosts(serverPosts);

  // When new posts have replaced every revealed one, there is no scroll position left to keep.
  const hasRevealedPost =
    revealedUntil !== null && posts.some(({ createdAt }) => createdAt <= revealedUntil);
  const newestCreatedAt = newestPage.isFromCache ? undefined : newestPost?.createdAt;
  if (!hasRevealedPost && newestCreatedAt !== undefined && newestCreatedAt !== revealedUntil) {
    setRevealedUntil(newestCreatedAt);
  }

  const revealedPosts = posts.filter(
    (post) => post.authorId === userId || post.createdAt <= (revealedUntil ?? Infinity),
  );
  const hasOlderPosts = (loadedPages.at(-1)?.length ?? 0) >= FEED_PAGE_SIZE;
  const isLoadingOlderPosts = pages.some((page) => page.posts === undefined);

  function loadOlderPosts() {
    if (!hasOlderPosts || isLoadingOlderPosts || !newestPost || !oldestPost) return;
    // New posts push others out of `newestPage`, so a page with a fixed bound keeps those.
    const firstPage = { maxCreatedAt: newestPost.createdAt, posts: serverPosts };
    setPages([...(pages.length > 0 ? pages : [firstPage]), { maxCreatedAt: oldestPost.createdAt }]);
  }

  function updatePage(maxCreatedAt: number, pagePosts: Post[]) {
    setPages((current) =>
      current.map((page) =>
        page.maxCreatedAt === maxCreatedAt ? { maxCreatedAt, posts: pagePosts } : page,
      ),
    );
  }

  function revealNewPosts() {
    setRevealedUntil(null);
    setPages([]);
  }

  return {
    posts: revealedPosts,
    newPostCount: posts.length - revealedPosts.length,
    isLoading: newestPage.data === undefined,
    error: newestPage.error,
    retry: newestPage.retry,
    revealNewPosts,
    hasOlderPosts,
    isLoadingOlderPosts,
    loadOlderPosts,
    pages,
    updatePage,
    /** Stops the listeners of pages that are out of view. */
    unloadPages: () => setPages([]),
    removePendingPage: () => setPages(pages.filter((page) => page.posts !== undefined)),
  };
}

export type FeedState = ReturnType<typeof useFeed>;
