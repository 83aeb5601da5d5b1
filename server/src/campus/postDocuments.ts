import { postSchema, type Post } from "@quadmate/common/campus/post";
import type { DocumentReference, DocumentSnapshot, Query } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";
import { timestampSchema } from "../database/parseDocument";

const storedPostSchema = postSchema.extend({ createdAt: timestampSchema });

/** Replaces a post that a moderator removed. It has no field that a feed's query matches. */
export const POST_TOMBSTONE = { removed: true };

export const posts = firestore.collection("posts");

export function getPostReference(postId: string): DocumentReference {
  return posts.doc(postId);
}

export function queryAuthorPosts(authorId: string): Query {
  return posts.where("authorId", "==", authorId);
}

/** Null if the post is missing or removed. A hidden post has its original `scope`. */
export function parsePost(snapshot: DocumentSnapshot): Post | null {
  const fields: Record<string, unknown> | undefined = snapshot.data();
  if (!fields || fields.removed === true) return null;
  const scope = fields.scope ?? fields.hiddenScope;
  return storedPostSchema.parse({ ...fields, id: snapshot.id, scope });
}

export async function findPost(postId: string): Promise<Post | null> {
  return parsePost(await getPostReference(postId).get());
}
