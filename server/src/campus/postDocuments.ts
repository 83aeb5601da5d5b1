import { postSchema, type Post } from "@quadmate/common/campus/post";
import { Timestamp, type DocumentReference, type DocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";

const storedPostSchema = postSchema.extend({
  createdAt: z.instanceof(Timestamp).transform((timestamp) => timestamp.toMillis()),
});

export const posts = firestore.collection("posts");

export function getPostReference(postId: string): DocumentReference {
  return posts.doc(postId);
}

export function parsePost(snapshot: DocumentSnapshot): Post {
  return storedPostSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

export async function findPost(postId: string): Promise<Post | null> {
  const snapshot = await getPostReference(postId).get();
  return snapshot.exists ? parsePost(snapshot) : null;
}
