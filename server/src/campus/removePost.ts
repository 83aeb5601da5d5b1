import { removeMedia } from "../media/removeMedia";
import { findPost, getPostReference } from "./postDocuments";

/** The photo goes first, so that repeating an interrupted removal still finds it. */
export async function removePost(postId: string): Promise<void> {
  const post = await findPost(postId);
  if (post?.mediaUrl) await removeMedia({ mediaUrl: post.mediaUrl, ownerId: post.authorId });
  await getPostReference(postId).delete();
}
