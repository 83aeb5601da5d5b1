import { randomBytes } from "node:crypto";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { pairedDeviceSchema, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import type { RegionalSettings } from "@quadmate/common/pairing/regionalSettings";
import type { User } from "@quadmate/common/users/user";
import type { DocumentReference } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";
import { createKeyedHash } from "../security/createKeyedHash";
import { findUser } from "../users/userDocuments";
import { credentialSchema, getDevicesCollection, pairingSessions } from "./pairingDocuments";

const LAST_SEEN_RESOLUTION_MS = MINUTE_MS;

export interface PairingSession {
  user: User;
  device: PairedDevice;
  regionalSettings: RegionalSettings;
}

export function generateSessionToken(): string {
  return randomBytes(32).toString("base64url");
}

export function getSessionReference(token: string): DocumentReference {
  return pairingSessions.doc(createKeyedHash("pairingSession", token));
}

function updateLastSeen(reference: DocumentReference, now: number) {
  return firestore.runTransaction(async (transaction) => {
    const device = pairedDeviceSchema.optional().parse((await transaction.get(reference)).data());
    if (device && now - device.lastSeen >= LAST_SEEN_RESOLUTION_MS) {
      transaction.update(reference, { lastSeen: now });
    }
    return device;
  });
}

/** Records a use of the session. Null once it is expired or revoked, or its user banned or deleted. */
export async function resumeSession(token: string, now: number): Promise<PairingSession | null> {
  const snapshot = await getSessionReference(token).get();
  const credential = credentialSchema.optional().parse(snapshot.data());
  if (!credential || credential.expiresAt <= now) return null;

  const { userId, deviceId, regionalSettings } = credential;
  const user = await findUser(userId);
  if (!user || user.status === "banned" || user.status === "deleted") return null;

  const device = await updateLastSeen(getDevicesCollection(userId).doc(deviceId), now);
  return device ? { user, device, regionalSettings } : null;
}
