import { calculateShares } from "./calculateShares";
import type { Bill, BillInput, Settlement, SettlementInput } from "./splitEntry";

export function createBill(input: BillInput, creatorId: string, createdAt: number): Bill {
  const shares = calculateShares(input.amount, input.split, input.payerId);
  return { ...input, kind: "bill", shares, creatorId, createdAt };
}

export function createSettlement(
  input: SettlementInput,
  creatorId: string,
  createdAt: number,
): Settlement {
  return { ...input, kind: "settlement", creatorId, createdAt };
}
