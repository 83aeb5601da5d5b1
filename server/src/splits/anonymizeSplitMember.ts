import { anonymizeParticipant } from "@quadmate/common/splits/editParticipants";
import { firestore } from "../database/firebaseAdmin";
import { purgeEmptyGroups } from "./purgeEmptyGroups";
import { listUserGroups, parseGroup, splitGroups } from "./splitDocuments";

/**
 * Removes `userId` from every group without changing a balance. Safe to repeat. It must run before
 * the user's expenses are deleted, because bills write to them until then.
 */
export async function anonymizeSplitMember(userId: string): Promise<void> {
  for (const { id } of await listUserGroups(userId)) {
    await firestore.runTransaction(async (transaction) => {
      const group = parseGroup(await transaction.get(splitGroups.doc(id)));
      if (group) transaction.set(splitGroups.doc(id), anonymizeParticipant(group, userId));
    });
  }
  await purgeEmptyGroups();
}
