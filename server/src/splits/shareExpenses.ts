import type { ParsedRequests } from "@quadmate/common/api/operations";
import { updateParticipant } from "@quadmate/common/splits/editParticipants";
import { createShareExpense, getShareExpenseId } from "@quadmate/common/splits/shareExpense";
import { splitEntrySchema, type SplitEntry } from "@quadmate/common/splits/splitEntry";
import type { Participant, SplitGroup } from "@quadmate/common/splits/splitGroup";
import type { Query, QuerySnapshot } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { stageSyncedWrites, type SyncedWrite } from "../records/stageSyncedWrites";
import { enforceRateLimit } from "../security/rateLimits";
import {
  getEntriesCollection,
  requireMembership,
  splitGroups,
  updateGroup,
} from "./splitDocuments";
import { GROUP_CHANGE_LIMIT } from "./splitLimits";

const PAGE_SIZE = 400;

/** Lists the writes that make the budgets of `participants` agree with an entry; null is deleted. */
export function listShareExpenseWrites(
  group: SplitGroup,
  participants: Participant[],
  entryId: string,
  entry: SplitEntry | null,
): SyncedWrite<"expenses">[] {
  const id = getShareExpenseId(group.id, entryId);
  return participants.flatMap((participant) => {
    if (participant.userId === null) return [];
    const record = entry?.kind === "bill" ? createShareExpense(group, entry, participant) : null;
    return [{ userId: participant.userId, id, record }];
  });
}

/** Reads the switch with the bills, so that a concurrent edit of either is never overwritten. */
function updateShareExpenses(
  groupId: string,
  billsQuery: Query,
  { user, now }: UserContext,
): Promise<QuerySnapshot> {
  return firestore.runTransaction(async (transaction) => {
    const groupSnapshot = await transaction.get(splitGroups.doc(groupId));
    const { group, caller } = requireMembership(groupSnapshot, user.id);
    const page = await transaction.get(billsQuery);
    const writes = page.docs.flatMap((snapshot) =>
      listShareExpenseWrites(group, [caller], snapshot.id, splitEntrySchema.parse(snapshot.data())),
    );
    await stageSyncedWrites(transaction, "expenses", writes, now);
    return page;
  });
}

/** Adds the caller's share of every bill to their expenses, or removes it. Safe to repeat. */
export async function setCountsInBudget(
  { groupId, countsInBudget }: ParsedRequests["setCountsInBudget"],
  context: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_CHANGE_LIMIT, context.user.id, context.now);
  await updateGroup(groupId, context, ({ group, caller }) =>
    updateParticipant(group, caller.id, { countsInBudget }),
  );

  const billsQuery = getEntriesCollection(groupId).where("kind", "==", "bill").limit(PAGE_SIZE);
  let page = await updateShareExpenses(groupId, billsQuery, context);
  while (page.size === PAGE_SIZE) {
    page = await updateShareExpenses(groupId, billsQuery.startAfter(page.docs.at(-1)), context);
  }
}
