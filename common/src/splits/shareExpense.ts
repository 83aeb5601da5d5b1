import type { Expense } from "../budget/budgetRecords";
import { toMonth } from "../budget/months";
import { deriveId } from "../records/deriveId";
import { getShareAmount, type Bill } from "./splitEntry";
import type { Participant, SplitGroup } from "./splitGroup";

export function getShareExpenseId(groupId: string, billId: string): string {
  return deriveId("billShare", groupId, billId);
}

/** Returns the expense that `bill` adds to the participant's budget, or null if it adds none. */
export function createShareExpense(
  group: SplitGroup,
  bill: Bill,
  participant: Participant,
): Expense | null {
  const amount = getShareAmount(bill.shares, participant.id);
  if (!participant.countsInBudget || amount === 0) return null;
  return {
    id: getShareExpenseId(group.id, bill.id),
    month: toMonth(bill.date),
    date: bill.date,
    amount,
    currency: group.currency,
    category: bill.category,
    note: bill.title,
    source: { groupId: group.id, groupName: group.name, billId: bill.id },
  };
}
