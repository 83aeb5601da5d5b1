import { MAX_PAIRED_DEVICE_COUNT, pairedDeviceSchema } from "@quadmate/common/pairing/pairedDevice";
import { collection, limit, orderBy, query } from "firebase/firestore";
import { createListQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

/** Approved devices expire last, so the page holds all of them and the newest pending ones. */
export function createPairedDevicesQuery({ backend, userId }: Session) {
  const devices = collection(backend.firestore, "users", userId, "pairedDevices");
  return createListQuery(
    { key: "pairedDevices" },
    query(devices, orderBy("expiresAt", "desc"), limit(2 * MAX_PAIRED_DEVICE_COUNT)),
    pairedDeviceSchema,
  );
}
