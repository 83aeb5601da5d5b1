import { userSchema, type User, type UserEdit } from "@quadmate/common/users/user";
import { doc, getDocFromServer, onSnapshot, updateDoc, type Firestore } from "firebase/firestore";
import { awaitResponse } from "../backend/awaitResponse";
import { decodeDocument } from "../queries/liveQuery";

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
  let timer: ReturnType<typeof setTimeout> | undefined = startTimer();

  const unsubscribe = onSnapshot(
    doc(firestore, "users", userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        timer ??= startTimer();
        return;
      }
      clearTimeout(timer);
      timer = undefined;
      // A document that this release cannot parse must not be taken for a deleted account.
      const user = decodeDocument(snapshot, userSchema);
      if (user || !snapshot.exists()) observer.onUser(user);
      else observer.onUnreachable();
    },
    observer.onUnreachable,
  );

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export async function fetchUser(firestore: Firestore, userId: string): Promise<User | null> {
  const snapshot = await awaitResponse(getDocFromServer(doc(firestore, "users", userId)));
  return decodeDocument(snapshot, userSchema);
}

export function updateUser(firestore: Firestore, userId: string, edit: UserEdit): Promise<void> {
  return awaitResponse(updateDoc(doc(firestore, "users", userId), edit));
}
