import { userSchema, type User } from "@quadmate/common/users/user";
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";

export function getUserReference(userId: string): DocumentReference {
  return firestore.collection("users").doc(userId);
}

export function parseUser(snapshot: DocumentSnapshot): User | null {
  return snapshot.exists ? userSchema.parse(snapshot.data()) : null;
}

export async function findUser(userId: string): Promise<User | null> {
  return parseUser(await getUserReference(userId).get());
}
