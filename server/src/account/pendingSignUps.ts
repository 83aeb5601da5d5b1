import { randomUUID } from "node:crypto";
import { DAY_MS } from "@quadmate/common/dates/durations";
import type { DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { auth, firestore } from "../database/firebaseAdmin";
import { enforceAddressSuspension } from "../dataRights/suspendedAddresses";
import { createKeyedHash } from "../security/createKeyedHash";
import { findUser } from "../users/userDocuments";
import { deleteAuthUser } from "./authUsers";

const SIGN_UP_LIFETIME_MS = DAY_MS;
const MAX_PURGE_COUNT = 500;

/** Marks an Auth record that has no user document yet, since Auth cannot be queried for those. */
export const pendingSignUpSchema = z.object({ userId: z.string(), expiresAt: z.number() });
const pendingSignUps = firestore.collection("pendingSignUps");

export function getPendingSignUpReference(userId: string): DocumentReference {
  return pendingSignUps.doc(createKeyedHash("pendingSignUp", userId));
}

/** Creates the Auth record of a proven address. Returns its user id. */
export async function startSignUp(
  email: string,
  password: string | null,
  now: number,
): Promise<string> {
  await enforceAddressSuspension(email, now);
  const userId = randomUUID();
  await getPendingSignUpReference(userId).set({ userId, expiresAt: now + SIGN_UP_LIFETIME_MS });
  await auth.createUser({
    uid: userId,
    email,
    emailVerified: true,
    password: password ?? undefined,
  });
  return userId;
}

/** Removes an unfinished sign-up. An account that has a user document keeps its Auth record. */
export async function discardSignUp(userId: string): Promise<void> {
  if (!(await findUser(userId))) await deleteAuthUser(userId);
  await getPendingSignUpReference(userId).delete();
}

export async function purgeAbandonedSignUps(now: number): Promise<void> {
  const expired = await pendingSignUps.where("expiresAt", "<=", now).limit(MAX_PURGE_COUNT).get();
  for (const snapshot of expired.docs) {
    await discardSignUp(pendingSignUpSchema.parse(snapshot.data()).userId);
  }
}
