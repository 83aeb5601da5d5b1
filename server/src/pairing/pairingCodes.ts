import { randomUUID } from "node:crypto";
import { ApiError } from "@quadmate/common/api/ApiError";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { PAIRING_CODE_LIFETIME_MS, type PairedDevice } from "@quadmate/common/pairing/pairedDevice";
import type { RegionalSettings } from "@quadmate/common/pairing/regionalSettings";
import { authorizeUser } from "../api/accessGuards";
import type { UserContext } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { createKeyedHash } from "../security/createKeyedHash";
import { generateShortCode } from "../security/generateShortCode";
import { enforceRateLimit, type RateLimit } from "../security/rateLimits";
import { credentialSchema, getDevicesCollection, pairingCodes } from "./pairingDocuments";
import { generateSessionToken, getSessionReference } from "./pairingSessions";

const CODE_CREATION_LIMIT: RateLimit = {
  name: "createPairingCode",
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
};
/** Counted per IP address, which a whole campus can share. */
export const CODE_ENTRY_LIMIT: RateLimit = {
  name: "redeemPairingCode",
  maxCount: 60,
  windowMs: 10 * MINUTE_MS,
};
export const APPROVAL_TIMEOUT_MS = 5 * MINUTE_MS;

interface CodeEntry {
  code: string;
  label: string;
  ipAddress: string;
  isPersistent: boolean;
}

function getCodeReference(code: string) {
  return pairingCodes.doc(createKeyedHash("pairingCode", code));
}

/** Replaces the user's earlier code. */
export async function createPairingCode(
  regionalSettings: RegionalSettings,
  { user, now }: UserContext,
) {
  await enforceRateLimit(CODE_CREATION_LIMIT, user.id, now);
  await deleteQueryResults(pairingCodes.where("userId", "==", user.id));

  const code = generateShortCode();
  const deviceId = randomUUID();
  const expiresAt = now + PAIRING_CODE_LIFETIME_MS;
  await getCodeReference(code).create({ userId: user.id, deviceId, regionalSettings, expiresAt });
  return { code, deviceId };
}

/** Exchanges `code` for the token of a session that grants nothing until the phone approves it. */
export async function redeemPairingCode(
  { code, label, ipAddress, isPersistent }: CodeEntry,
  now: number,
): Promise<string> {
  await enforceRateLimit(CODE_ENTRY_LIMIT, ipAddress, now);
  const token = generateSessionToken();

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCodeReference(code));
    const credential = credentialSchema.optional().parse(snapshot.data());
    if (!credential || credential.expiresAt <= now) {
      throw new ApiError("notFound", "code is unknown, used or expired");
    }
    const { userId, deviceId } = credential;
    await authorizeUser(userId, "member", now);

    const expiresAt = now + APPROVAL_TIMEOUT_MS;
    const device: PairedDevice = {
      id: deviceId,
      userId,
      label,
      state: "pending",
      createdAt: now,
      lastSeen: now,
      expiresAt,
    };
    transaction.delete(snapshot.ref);
    transaction.create(getSessionReference(token), { ...credential, expiresAt, isPersistent });
    transaction.create(getDevicesCollection(userId).doc(deviceId), device);
  });
  return token;
}
