import { drainQuery } from "../database/drainQuery";
import { removeMedia } from "../media/removeMedia";
import { findPost, getPostReference, POST_TOMBSTONE, queryAuthorPosts } from "./postDocuments";

/** Runs before the post is removed, so that repeating an interrupted removal finds the photo. */
async function removePostMedia(postId: string): Promise<void> {
  const post = await findPost(postId);
  if (post?.mediaUrl) await removeMedia({ mediaUrl: post.mediaUrl, ownerId: post.authorId });
}

export async function removePost(postId: string): Promise<void> {
  await removePostMedia(postId);
  await getPostReference(postId).delete();
}

/** Leaves a tombstone, so that a late resend from the author's outbox cannot restore the post. */
export async function removeReportedPost(postId: string): Promise<void> {
  await removePostMedia(postId);
  await getPostReference(postId).set(POST_TOMBSTONE);
}

export function removeAuthorPosts(authorId: string): Promise<void> {
  return drainQuery(queryAuthorPosts(authorId).select(), ({ id }) => removePost(id));
}
