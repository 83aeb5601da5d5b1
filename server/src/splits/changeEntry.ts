import { ApiError } from "@quadmate/common/api/ApiError";
import { applyEntryChange } from "@quadmate/common/splits/applyEntryChange";
import { splitEntrySchema, type SplitEntry } from "@quadmate/common/splits/splitEntry";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { runSerially } from "../database/runSerially";
import { stageSyncedWrites } from "../records/stageSyncedWrites";
import { enforceRateLimit } from "../security/rateLimits";
import { listShareExpenseWrites } from "./shareExpenses";
import {
  getEntriesCollection,
  requireMembership,
  splitGroups,
  type Membership,
} from "./splitDocuments";
import { ENTRY_CHANGE_LIMIT } from "./splitLimits";

/** Replaces a deleted entry, so that a late resend cannot restore it. Queries by date skip it. */
const TOMBSTONE = { deleted: true };

/** Returns the entry to store, null to delete it, or `storedEntry` itself to change nothing. */
type EntryUpdate = (storedEntry: SplitEntry | null, membership: Membership) => SplitEntry | null;

interface EntryPath {
  groupId: string;
  entryId: string;
}

async function commitEntryChange(
  { groupId, entryId }: EntryPath,
  { user, now }: UserContext,
  getNextEntry: EntryUpdate,
): Promise<void> {
  await enforceRateLimit(ENTRY_CHANGE_LIMIT, user.id, now);
  const groupReference = splitGroups.doc(groupId);
  const entryReference = getEntriesCollection(groupId).doc(entryId);

  await firestore.runTransaction(async (transaction) => {
    const membership = requireMembership(await transaction.get(groupReference), user.id);
    const entrySnapshot = await transaction.get(entryReference);
    if (entrySnapshot.get("deleted") === true) return;

    const storedEntry = entrySnapshot.exists ? splitEntrySchema.parse(entrySnapshot.data()) : null;
    if (storedEntry && storedEntry.creatorId !== membership.caller.id) {
      throw new ApiError("notEntryCreator", `the caller did not create entry ${entryId}`);
    }
    const nextEntry = getNextEntry(storedEntry, membership);
    if (nextEntry === storedEntry) return;

    const group = applyEntryChange(membership.group, storedEntry, nextEntry);
    const budgetParticipants = group.participants.filter(
      ({ countsInBudget, hasLeft }) => countsInBudget && !hasLeft,
    );
    const expenseWrites = listShareExpenseWrites(group, budgetParticipants, entryId, nextEntry);
    await stageSyncedWrites(transaction, "expenses", expenseWrites, now);
    transaction.set(entryReference, nextEntry ?? TOMBSTONE);
    transaction.set(groupReference, { ...group, updatedAt: now });
  });
}

/** Writes an entry, the group's balances and the members' budget shares in one transaction. */
export function changeEntry(
  path: EntryPath,
  context: UserContext,
  getNextEntry: EntryUpdate,
): Promise<void> {
  return runSerially(splitGroups.doc(path.groupId).path, () =>
    commitEntryChange(path, context, getNextEntry),
  );
}
