import type { Post } from "@quadmate/common/campus/post";
import { useCallback } from "react";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { postDeletionHandler, postHandler, toQueuedPost } from "../../services/campus/postOutbox";

/**
 * Returns a function that applies this device's state to posts from the server: it prepends the
 * queued posts of `scope` and `kind`, and omits hidden authors and queued deletions.
 */
export function usePostFilter(scope: Post["scope"], kind: Post["kind"]) {
  const hiddenUserIds = useHiddenUserIds();
  const queuedItems = useOutboxItems(postHandler);
  const deletions = useOutboxItems(postDeletionHandler);

  return useCallback(
    (posts: readonly Post[]): Post[] => {
      const queuedPosts = queuedItems
        .map(toQueuedPost)
        .filter((post) => post.scope === scope && post.kind === kind)
        .filter((post) => !posts.some(({ id }) => id === post.id))
        .reverse();
      return [...queuedPosts, ...posts]
        .filter((post) => !hiddenUserIds.has(post.authorId))
        .filter((post) => !deletions.some(({ payload }) => payload.postId === post.id));
    },
    [deletions, hiddenUserIds, kind, queuedItems, scope],
  );
}
