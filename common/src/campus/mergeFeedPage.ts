import type { Post } from "./post";

export const FEED_PAGE_SIZE = 30;

/**
 * Joins the live first page with the older posts already loaded; both are newest first. When the
 * two no longer overlap, the older posts are dropped, so that the feed never has a gap.
 */
export function mergeFeedPage(livePage: readonly Post[], loadedPosts: readonly Post[]): Post[] {
  const lastLiveId = livePage[FEED_PAGE_SIZE - 1]?.id;
  const overlapIndex = loadedPosts.findIndex(({ id }) => id === lastLiveId);
  return overlapIndex === -1
    ? [...livePage]
    : [...livePage, ...loadedPosts.slice(overlapIndex + 1)];
}
