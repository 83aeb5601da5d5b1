import { userSchema, type User, type UserEdit } from "@quadmate/common/users/user";
import {
  doc,
  onSnapshot,
  updateDoc,
  type DocumentSnapshot,
  type Firestore,
} from "firebase/firestore";
import { awaitResponse } from "../backend/awaitResponse";
import { decodeDocument } from "../queries/liveQuery";
import { getBackoffDelay } from "../retry/RetryingTask";

const UNREACHABLE_TIMEOUT_MS = 10_000;

interface UserObserver {
  /** Called with each version that the server confirms, and again on reconnecting. */
  onUser: (user: User | null) => void;
  onUnreachable: () => void;
}

export function watchUser(
  firestore: Firestore,
  userId: string,
  observer: UserObserver,
): () => void {
  const startTimer = () => setTimeout(observer.onUnreachable, UNREACHABLE_TIMEOUT_MS);
  let unreachableTimer: ReturnType<typeof setTimeout> | undefined = startTimer();
  let failureCount = 0;
  let stopListener: () => void;

  function handleSnapshot(snapshot: DocumentSnapshot) {
    if (snapshot.metadata.fromCache) {
      unreachableTimer ??= startTimer();
      return;
    }
    clearTimeout(unreachableTimer);
    unreachableTimer = undefined;
    failureCount = 0;
    // A document that this release cannot parse must not be taken for a deleted account.
    const user = decodeDocument(snapshot, userSchema);
    if (user || !snapshot.exists()) observer.onUser(user);
    else observer.onUnreachable();
  }

  /** Firestore ends a listener after an error, and without one a ban would go unnoticed. */
  function handleError() {
    observer.onUnreachable();
    const retryTimer = setTimeout(startListener, getBackoffDelay(failureCount++));
    stopListener = () => clearTimeout(retryTimer);
  }

  function startListener() {
    const reference = doc(firestore, "users", userId);
    const options = { includeMetadataChanges: true };
    stopListener = onSnapshot(reference, options, handleSnapshot, handleError);
  }

  startListener();
  return () => {
    clearTimeout(unreachableTimer);
    stopListener();
  };
}

export function updateUser(firestore: Firestore, userId: string, edit: UserEdit): Promise<void> {
  return awaitResponse(updateDoc(doc(firestore, "users", userId), edit));
}
