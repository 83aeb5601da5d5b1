import { listIndexKeys } from "@quadmate/common/people/nameSearch";
import { toProfile } from "@quadmate/common/people/profile";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference, parseUser } from "../users/userDocuments";

export const profilesCollection = firestore.collection("profiles");

/** Copies the current user document to its profile. A banned user's profile leaves the search. */
export function mirrorProfile(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = parseUser(await transaction.get(getUserReference(userId)));
    const reference = profilesCollection.doc(userId);
    if (!user || user.status === "deleted") {
      transaction.delete(reference);
      return;
    }
    const searchKeys = user.status === "banned" ? [] : listIndexKeys(user.displayName);
    transaction.set(reference, { ...toProfile(user), searchKeys });
  });
}
