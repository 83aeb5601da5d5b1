import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS, HOUR_MS } from "@quadmate/common/dates/durations";
import {
  isPaired,
  MAX_PAIRED_DEVICE_COUNT,
  pairedDeviceSchema,
  PAIRING_LIFETIME_DAYS,
} from "@quadmate/common/pairing/pairedDevice";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { getDevicesCollection, pairingSessions, sessionSchema } from "./pairingDocuments";

/** Bounds a session on a shared computer, whose browser may stay open or restore its cookies. */
export const TEMPORARY_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export function approvePairing(
  { deviceId }: { deviceId: string },
  { user, now }: UserContext,
): Promise<void> {
  const devicesCollection = getDevicesCollection(user.id);

  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(devicesCollection.where("expiresAt", ">", now));
    const devices = docs.map((snapshot) => pairedDeviceSchema.parse(snapshot.data()));
    const device = devices.find(({ id }) => id === deviceId);
    const [session] = (await transaction.get(pairingSessions.where("deviceId", "==", deviceId)))
      .docs;
    if (!device || !session) {
      throw new ApiError("pairingRequestExpired", `deviceId ${deviceId} is unknown or has expired`);
    }
    if (device.state === "approved") return;
    if (devices.filter((other) => isPaired(other, now)).length >= MAX_PAIRED_DEVICE_COUNT) {
      throw new ApiError("tooManyPairedDevices", `${MAX_PAIRED_DEVICE_COUNT} devices are paired`, {
        maxCount: MAX_PAIRED_DEVICE_COUNT,
      });
    }

    const { isPersistent } = sessionSchema.parse(session.data());
    const expiresAt =
      now + (isPersistent ? PAIRING_LIFETIME_DAYS * DAY_MS : TEMPORARY_SESSION_LIFETIME_MS);
    transaction.update(session.ref, { expiresAt });
    transaction.update(devicesCollection.doc(deviceId), { state: "approved", expiresAt });
  });
}
