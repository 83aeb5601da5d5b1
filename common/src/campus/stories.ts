import { getStoryExpiry, type Post } from "./post";

export interface StoryGroup {
  authorId: string;
  /** Oldest first. */
  stories: Post[];
  hasUnseen: boolean;
}

/** Groups unexpired stories by author. Authors with unseen stories come first, then the newest. */
export function groupStories(
  stories: readonly Post[],
  seenIds: readonly string[],
  now: number,
): StoryGroup[] {
  const currentStories = stories
    .filter((story) => getStoryExpiry(story) > now)
    .sort((left, right) => right.createdAt - left.createdAt);
  const authorIds = new Set(currentStories.map((story) => story.authorId));

  return [...authorIds]
    .map((authorId) => {
      const authorStories = currentStories.filter((story) => story.authorId === authorId).reverse();
      const hasUnseen = authorStories.some(({ id }) => !seenIds.includes(id));
      return { authorId, stories: authorStories, hasUnseen };
    })
    .sort((left, right) => Number(right.hasUnseen) - Number(left.hasUnseen));
}
