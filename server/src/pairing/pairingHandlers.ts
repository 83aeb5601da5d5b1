import type { pairingOperations } from "@quadmate/common/pairing/pairingOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const pairingHandlers: HandlerTable<typeof pairingOperations> = {};
