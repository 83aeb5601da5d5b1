import {
  runTransaction,
  setDoc,
  type DocumentData,
  type DocumentReference,
} from "firebase/firestore";
import { toApiError } from "../backend/apiErrors";
import { awaitResponse } from "../backend/awaitResponse";

/**
 * Creates a document that the rules allow no client to update. A resend is denied as an update;
 * if it finds the document there, it counts as sent and leaves the server's fields alone.
 */
export async function createDocumentOnce(
  reference: DocumentReference,
  data: DocumentData,
): Promise<{ isResend: boolean }> {
  try {
    await awaitResponse(setDoc(reference, data));
    return { isResend: false };
  } catch (error) {
    if (toApiError(error).reason !== "forbidden") throw error;
    // Unlike getDocFromServer, a transaction's read excludes this client's unacknowledged writes.
    const snapshot = await awaitResponse(
      runTransaction(reference.firestore, (transaction) => transaction.get(reference)),
    );
    if (!snapshot.exists()) throw error;
    return { isResend: true };
  }
}
