import { getPostAudience } from "@quadmate/common/campus/getPostAudience";
import { getStoryExpiry, type Post } from "@quadmate/common/campus/post";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { onDocumentCreated } from "firebase-functions/firestore";
import { attachMedia } from "../media/attachMedia";
import { throttleWrites } from "../security/throttleWrites";
import { parsePost, queryAuthorPosts } from "./postDocuments";

const POST_RATE_LIMIT = { maxCount: 10, windowMs: 2 * MINUTE_MS };

async function processNewPost(post: Post, now: number): Promise<void> {
  const { authorId, mediaUrl } = post;
  if (mediaUrl) {
    await attachMedia({
      mediaUrl,
      ownerId: authorId,
      audience: getPostAudience(post),
      expiresAt: post.kind === "story" ? getStoryExpiry(post) : undefined,
    });
  }
  await throttleWrites(POST_RATE_LIMIT, authorId, queryAuthorPosts(authorId), now);
}

export const handlePostCreated = onDocumentCreated(
  { document: "posts/{postId}", retry: true },
  async ({ data }) => {
    const post = data && parsePost(data);
    if (post) await processNewPost(post, Date.now());
  },
);
