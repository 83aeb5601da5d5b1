import { REGIONAL_SETTINGS } from "../../dev/fixtures/pairingFixtures";
import {
  getDevicesCollection,
  pairingCodes,
  pairingSessions,
} from "../src/pairing/pairingDocuments";
import { CompanionClient } from "./CompanionClient";
import { createSignedInClient } from "./testClients";

/** Resolves to a new user's phone, the code that it shows, and a computer that has not entered it. */
export async function startPairing() {
  const phone = await createSignedInClient();
  const { code, deviceId } = await phone.callApi("createPairingCode", REGIONAL_SETTINGS);
  return { phone, code, deviceId, computer: new CompanionClient() };
}

export async function listPairingDocuments(userId: string) {
  const results = await Promise.all([
    pairingCodes.where("userId", "==", userId).get(),
    pairingSessions.where("userId", "==", userId).get(),
    getDevicesCollection(userId).get(),
  ]);
  return results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}
