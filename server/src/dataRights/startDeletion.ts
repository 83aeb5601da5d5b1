import { isSuspended } from "@quadmate/common/users/user";
import { deleteAuthUser, findAuthUser } from "../account/authUsers";
import { firestore } from "../database/firebaseAdmin";
import { getUserReference, parseUser } from "../users/userDocuments";
import { deletionJobs } from "./deletionJobs";
import { getSuspendedAddressReference } from "./suspendedAddresses";

/**
 * Closes the account and queues the removal of its data. The status `deleted` makes the rules and
 * the server refuse the ID tokens that other phones still hold, and makes those phones sign out.
 */
export async function startDeletion(userId: string, now: number): Promise<void> {
  const email = (await findAuthUser(userId))?.email;

  await firestore.runTransaction(async (transaction) => {
    const user = parseUser(await transaction.get(getUserReference(userId)));
    transaction.set(deletionJobs.doc(userId), { createdAt: now });
    if (!user) return;

    transaction.update(getUserReference(userId), { status: "deleted" });
    if (email && isSuspended(user, now)) {
      transaction.set(getSuspendedAddressReference(email), { expiresAt: user.suspendedUntil });
    }
  });
  await deleteAuthUser(userId);
}
