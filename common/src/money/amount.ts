import { z } from "zod";

/** In minor units. It keeps sums and weighted shares within the safe integer range. */
export const MAX_AMOUNT = 999_999_999_999;

/** A positive number of minor units. */
export const amountSchema = z.int().min(1).max(MAX_AMOUNT);

export interface Money {
  amount: number;
  currency: string;
}

/** The caller ensures that `items` share one currency. */
export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((total, item) => total + item.amount, 0);
}
