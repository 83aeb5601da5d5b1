import type { pairingOperations } from "@quadmate/common/pairing/pairingOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { approvePairing } from "./approvePairing";
import { createPairingCode } from "./pairingCodes";
import { revokePairing } from "./removePairings";

export const pairingHandlers: HandlerTable<typeof pairingOperations> = {
  createPairingCode: requireUser("member", createPairingCode),
  approvePairing: requireUser("member", approvePairing),
  revokePairing: requireUser("member", ({ deviceId }, { user }) =>
    revokePairing(user.id, deviceId),
  ),
};
