import { sumAmounts } from "../money/amount";
import { partitionZeroSum } from "./partitionZeroSum";
import type { Balances, Payment } from "./splitGroup";

const MAX_EXACT_ACCOUNT_COUNT = 12;

interface Account {
  id: string;
  amount: number;
}

/** Largest first. The id breaks ties, so that the order of the keys has no effect. */
function listOpenAccounts(balances: Balances): Account[] {
  return Object.entries(balances)
    .map(([id, amount]) => ({ id, amount }))
    .filter((account) => account.amount !== 0)
    .sort(
      (left, right) =>
        Math.abs(right.amount) - Math.abs(left.amount) || (left.id < right.id ? -1 : 1),
    );
}

function assertBalanced(accounts: Account[]): void {
  const invalidAccount = accounts.find((account) => !Number.isSafeInteger(account.amount));
  if (invalidAccount) {
    const { id, amount } = invalidAccount;
    throw new RangeError(`balance of ${id} is ${amount}, expected an integer`);
  }
  const total = sumAmounts(accounts);
  if (total !== 0) throw new RangeError(`balances sum to ${total}, expected 0`);
}

/** Two opposite balances settle with each other in at least one minimal solution. */
function pairOppositeAccounts(accounts: Account[]) {
  const pairs: Account[][] = [];
  const unpairedAccounts: Account[] = [];
  for (const account of accounts) {
    // `accounts` is ordered by magnitude, so an unpaired opposite can only be the last one.
    const previous = unpairedAccounts.at(-1);
    if (previous?.amount === -account.amount) {
      unpairedAccounts.pop();
      pairs.push([previous, account]);
    } else {
      unpairedAccounts.push(account);
    }
  }
  return { pairs, unpairedAccounts };
}

/** Each payment clears an account and the last clears two, so n accounts take at most n − 1. */
function settleAccounts(accounts: Account[]): Payment[] {
  const payments: Payment[] = [];
  const debtors = accounts.filter((account) => account.amount < 0).reverse();
  for (const creditor of accounts) {
    let credit = creditor.amount;
    while (credit > 0) {
      const debtor = debtors.pop();
      if (!debtor) throw new RangeError(`credit ${credit} of ${creditor.id} has no debtor`);
      const amount = Math.min(credit, -debtor.amount);
      payments.push({ fromId: debtor.id, toId: creditor.id, amount });
      credit -= amount;
      if (amount < -debtor.amount) debtors.push({ id: debtor.id, amount: debtor.amount + amount });
    }
  }
  return payments;
}

/**
 * Returns payments that clear `balances`, in which a positive balance is owed money. Their number
 * is the minimum for up to 12 non-zero balances, and at most n − 1 for more.
 *
 * People who can settle among themselves save one payment, so the minimum follows from the largest
 * number of such parts.
 */
export function suggestSettlements(balances: Balances): Payment[] {
  const accounts = listOpenAccounts(balances);
  assertBalanced(accounts);

  const { pairs, unpairedAccounts } = pairOppositeAccounts(accounts);
  const parts =
    unpairedAccounts.length <= MAX_EXACT_ACCOUNT_COUNT
      ? partitionZeroSum(unpairedAccounts)
      : [unpairedAccounts];
  return [...parts, ...pairs].flatMap(settleAccounts);
}
