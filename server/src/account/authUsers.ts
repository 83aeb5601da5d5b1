import { FirebaseAuthError, type UserRecord } from "firebase-admin/auth";
import { auth } from "../database/firebaseAdmin";

function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
  throw error;
}

export function findAuthUser(userId: string): Promise<UserRecord | null> {
  return auth.getUser(userId).catch(ignoreMissingUser);
}

export function findAuthUserByEmail(email: string): Promise<UserRecord | null> {
  return auth.getUserByEmail(email).catch(ignoreMissingUser);
}

/** Safe to repeat. */
export async function deleteAuthUser(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}
