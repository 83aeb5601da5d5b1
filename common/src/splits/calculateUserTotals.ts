import { getUserBalance, type SplitGroup } from "./splitGroup";

export interface CurrencyTotal {
  currency: string;
  /** What the user is owed, in minor units. */
  credit: number;
  /** What the user owes, in minor units. */
  debt: number;
}

/** Returns one total for each currency in which `userId` has a balance. */
export function calculateUserTotals(
  groups: readonly SplitGroup[],
  userId: string,
): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const group of groups) {
    const balance = getUserBalance(group, userId);
    if (balance === 0) continue;

    const total = totals.get(group.currency) ?? { currency: group.currency, credit: 0, debt: 0 };
    if (balance > 0) total.credit += balance;
    else total.debt -= balance;
    totals.set(group.currency, total);
  }
  return [...totals.values()];
}
