import { deleteQueryResults } from "../database/deleteQueryResults";
import { getEntriesCollection, splitGroups, splitInvites } from "./splitDocuments";

export function deleteGroupInvites(groupId: string): Promise<void> {
  return deleteQueryResults(splitInvites.where("groupId", "==", groupId));
}

/** Deletes the groups with no account left. A group goes last, so an interrupted run can resume. */
export async function purgeEmptyGroups(): Promise<void> {
  const { docs } = await splitGroups.where("memberIds", "==", []).select().get();
  for (const snapshot of docs) {
    await deleteGroupInvites(snapshot.id);
    await deleteQueryResults(getEntriesCollection(snapshot.id));
    await snapshot.ref.delete();
  }
}
