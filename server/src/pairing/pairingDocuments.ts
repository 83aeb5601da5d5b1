import { regionalSettingsSchema } from "@quadmate/common/pairing/regionalSettings";
import type { CollectionReference } from "firebase-admin/firestore";
import { z } from "zod";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference } from "../users/userDocuments";

/** A code or a session. Its document id is a keyed hash of the code or of the cookie's token. */
export const credentialSchema = z.object({
  userId: z.string(),
  deviceId: z.string(),
  regionalSettings: regionalSettingsSchema,
  expiresAt: z.number(),
});

export const sessionSchema = credentialSchema.extend({ isPersistent: z.boolean() });

export const pairingCodes = firestore.collection("pairingCodes");
export const pairingSessions = firestore.collection("pairingSessions");

export function getDevicesCollection(userId: string): CollectionReference {
  return getUserReference(userId).collection("pairedDevices");
}
