import type { Post } from "./post";

export const FEED_PAGE_SIZE = 30;

/** Joins consecutive `pages`, which can overlap. */
export function mergeFeedPages(pages: readonly Post[][]): Post[] {
  return [...new Map(pages.flat().map((post) => [post.id, post])).values()];
}
