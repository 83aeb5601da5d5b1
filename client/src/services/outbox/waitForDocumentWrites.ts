import { waitForPendingWrites, type Firestore } from "firebase/firestore";
import { awaitResponse } from "../backend/awaitResponse";

/**
 * The SDK keeps a write that timed out and sends it on reconnecting, even if its outbox item was
 * discarded. A deletion must wait for it, or it would find nothing to delete.
 */
export function waitForDocumentWrites(firestore: Firestore): Promise<void> {
  return awaitResponse(waitForPendingWrites(firestore));
}
