import { getDecimalCount } from "../money/currencies";

const WARNING_PCT = 80;
/** From this many major units on, a daily allowance is given in whole units. */
const MIN_WHOLE_ALLOWANCE = 100;

export type BudgetLevel = "normal" | "warning" | "over";

export interface BudgetStatus {
  level: BudgetLevel;
  limit: number;
  /** Negative when the limit is exceeded. */
  remainingAmount: number;
  /** Whole, rounded down. */
  spentPct: number;
}

function getBudgetLevel(limit: number, spentAmount: number): BudgetLevel {
  if (spentAmount > limit) return "over";
  return spentAmount * 100 >= limit * WARNING_PCT ? "warning" : "normal";
}

export function calculateBudgetStatus(limit: number, spentAmount: number): BudgetStatus {
  return {
    level: getBudgetLevel(limit, spentAmount),
    limit,
    remainingAmount: limit - spentAmount,
    spentPct: Math.floor((spentAmount * 100) / limit),
  };
}

/** Rounded down, so that spending it every day never exceeds the limit. */
export function calculateDailyAllowance(
  remainingAmount: number,
  dayCount: number,
  currency: string,
): number {
  const allowance = Math.max(0, Math.floor(remainingAmount / dayCount));
  const majorUnit = 10 ** getDecimalCount(currency);
  const isWhole = allowance >= MIN_WHOLE_ALLOWANCE * majorUnit;
  return isWhole ? allowance - (allowance % majorUnit) : allowance;
}
