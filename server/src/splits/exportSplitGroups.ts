import { splitEntrySchema, type Bill, type Settlement } from "@quadmate/common/splits/splitEntry";
import { findUserParticipant, getBalance } from "@quadmate/common/splits/splitGroup";
import { getEntriesCollection, listUserGroups } from "./splitDocuments";

interface ExportedSplitGroup {
  id: string;
  name: string;
  currency: string;
  /** The user's id within the group. Other people appear only by such ids. */
  participantId: string;
  hasLeft: boolean;
  balance: number;
  bills: Bill[];
  settlements: Settlement[];
}

/** Lists the groups that `userId` is in or has left, with the bills and settlements they wrote. */
export async function exportSplitGroups(userId: string): Promise<ExportedSplitGroup[]> {
  const exportedGroups: ExportedSplitGroup[] = [];
  for (const group of await listUserGroups(userId)) {
    const participant = findUserParticipant(group, userId);
    if (!participant) continue;

    const query = getEntriesCollection(group.id).where("creatorId", "==", participant.id);
    const entries = (await query.get()).docs
      .map((snapshot) => splitEntrySchema.parse(snapshot.data()))
      .sort((left, right) => left.createdAt - right.createdAt);
    exportedGroups.push({
      id: group.id,
      name: group.name,
      currency: group.currency,
      participantId: participant.id,
      hasLeft: participant.hasLeft,
      balance: getBalance(group, participant.id),
      bills: entries.filter((entry) => entry.kind === "bill"),
      settlements: entries.filter((entry) => entry.kind === "settlement"),
    });
  }
  return exportedGroups;
}
