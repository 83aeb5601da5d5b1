import { sumAmounts } from "../money/amount";
import type { SplitEntry } from "./splitEntry";
import type { Balances } from "./splitGroup";

interface BalanceChange {
  participantId: string;
  amount: number;
}

/** The changes sum to zero. */
export function listBalanceChanges(entry: SplitEntry): BalanceChange[] {
  if (entry.kind === "settlement") {
    return [
      { participantId: entry.fromId, amount: entry.amount },
      { participantId: entry.toId, amount: -entry.amount },
    ];
  }
  return [
    { participantId: entry.payerId, amount: entry.amount },
    ...entry.shares.map(({ participantId, amount }) => ({ participantId, amount: -amount })),
  ];
}

export function getBalanceChange(entry: SplitEntry, participantId: string): number {
  return sumAmounts(
    listBalanceChanges(entry).filter((change) => change.participantId === participantId),
  );
}

/** Takes time linear in the given entries, whatever the group's history. Omits zero balances. */
export function updateBalances(
  balances: Balances,
  removedEntries: readonly SplitEntry[],
  addedEntries: readonly SplitEntry[],
): Balances {
  const totals = new Map(Object.entries(balances));

  function applyEntry(entry: SplitEntry, sign: 1 | -1): void {
    for (const { participantId, amount } of listBalanceChanges(entry)) {
      totals.set(participantId, (totals.get(participantId) ?? 0) + sign * amount);
    }
  }

  for (const entry of removedEntries) applyEntry(entry, -1);
  for (const entry of addedEntries) applyEntry(entry, 1);
  return Object.fromEntries([...totals].filter(([, balance]) => balance !== 0));
}

export function calculateBalances(entries: readonly SplitEntry[]): Balances {
  return updateBalances({}, [], entries);
}
