import type { Query } from "firebase-admin/firestore";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { drainQuery } from "../database/drainQuery";
import { firestore } from "../database/firebaseAdmin";
import {
  credentialSchema,
  getDevicesCollection,
  pairingCodes,
  pairingSessions,
} from "./pairingDocuments";

/** Deletes each session together with its device. */
function deleteSessions(sessionQuery: Query): Promise<void> {
  return drainQuery(sessionQuery, (snapshot) => {
    const { userId, deviceId } = credentialSchema.parse(snapshot.data());
    const deviceReference = getDevicesCollection(userId).doc(deviceId);
    return firestore.batch().delete(snapshot.ref).delete(deviceReference).commit();
  });
}

/** Also declines a pending device. Idempotent. */
export function revokePairing(userId: string, deviceId: string): Promise<void> {
  return deleteSessions(
    pairingSessions.where("userId", "==", userId).where("deviceId", "==", deviceId),
  );
}

export async function deleteUserPairings(userId: string): Promise<void> {
  await deleteQueryResults(pairingCodes.where("userId", "==", userId));
  await deleteSessions(pairingSessions.where("userId", "==", userId));
}

export async function purgeExpiredPairings(now: number): Promise<void> {
  await deleteQueryResults(pairingCodes.where("expiresAt", "<=", now));
  await deleteSessions(pairingSessions.where("expiresAt", "<=", now));
}
