import { ApiError } from "../api/ApiError";
import { MAX_AMOUNT } from "../money/amount";
import { listBalanceChanges, updateBalances } from "./calculateBalances";
import type { SplitEntry } from "./splitEntry";
import {
  findSuggestion,
  getBalance,
  isDeletedAccount,
  type Balances,
  type Payment,
  type SplitGroup,
} from "./splitGroup";
import { suggestSettlements } from "./suggestSettlements";

/** Keeps every sum of a group's balances within the safe integer range. */
const MAX_BALANCE = 10 * MAX_AMOUNT;

function assertKnownParticipants(group: SplitGroup, entry: SplitEntry): void {
  for (const { participantId } of listBalanceChanges(entry)) {
    if (!group.participants.some(({ id }) => id === participantId)) {
      throw new ApiError("invalidRequest", `participantId ${participantId} is not in the group`);
    }
  }
}

function assertValidBalances(group: SplitGroup, balances: Balances): void {
  for (const participant of group.participants) {
    const { id, hasLeft } = participant;
    const balance = balances[id] ?? 0;
    // A deleted account cannot be added back. It is listed again for as long as it has a balance.
    if (hasLeft && balance !== 0 && !isDeletedAccount(participant)) {
      throw new ApiError("participantLeft", `participant ${id} has left, expected balance 0`);
    }
    if (Math.abs(balance) > MAX_BALANCE) {
      throw new ApiError("balanceTooLarge", `balance ${balance} exceeds ${MAX_BALANCE}`);
    }
  }
}

/** Returns null unless `payment` is all or part of one of the group's suggestions. */
function deductPayment(group: SplitGroup, payment: Payment): Payment[] | null {
  const match = findSuggestion(group, payment);
  if (!match || payment.amount > match.amount) return null;
  return group.suggestions
    .map((suggestion) =>
      suggestion === match ? { ...match, amount: match.amount - payment.amount } : suggestion,
    )
    .filter((suggestion) => suggestion.amount > 0);
}

/**
 * Returns `group` after `previousEntry` is replaced by `nextEntry`; null stands for a creation or
 * a deletion. Paying a suggestion leaves the other suggestions unchanged.
 */
export function applyEntryChange(
  group: SplitGroup,
  previousEntry: SplitEntry | null,
  nextEntry: SplitEntry | null,
): SplitGroup {
  if (nextEntry) assertKnownParticipants(group, nextEntry);
  const balances = updateBalances(
    group.balances,
    previousEntry ? [previousEntry] : [],
    nextEntry ? [nextEntry] : [],
  );
  assertValidBalances(group, balances);
  if (group.participants.every(({ id }) => getBalance(group, id) === (balances[id] ?? 0))) {
    return group;
  }

  const remainingSuggestions =
    nextEntry?.kind === "settlement" ? deductPayment(group, nextEntry) : null;
  return { ...group, balances, suggestions: remainingSuggestions ?? suggestSettlements(balances) };
}
