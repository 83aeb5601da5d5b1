import { ApiError } from "../api/ApiError";
import { sumAmounts } from "../money/amount";
import type { Share, Split } from "./splitEntry";

function calculateWeightedShares(
  amount: number,
  parts: readonly { participantId: string; weight: number }[],
  payerId: string,
): Share[] {
  const totalWeight = parts.reduce((total, part) => total + part.weight, 0);
  const shares = parts.map(({ participantId, weight }) => ({
    participantId,
    amount: Math.floor((amount * weight) / totalWeight),
  }));
  const remainderShare = shares.find((share) => share.participantId === payerId) ?? shares[0];
  if (remainderShare) remainderShare.amount += amount - sumAmounts(shares);
  return shares;
}

/**
 * Divides `amount` (minor units). The remainder goes to `payerId`, or to the first participant if
 * the payer has no share. Throws if exact amounts do not sum to `amount`.
 */
export function calculateShares(amount: number, split: Split, payerId: string): Share[] {
  if (split.method === "weighted") return calculateWeightedShares(amount, split.parts, payerId);
  if (split.method === "equal") {
    const parts = split.parts.map(({ participantId }) => ({ participantId, weight: 1 }));
    return calculateWeightedShares(amount, parts, payerId);
  }

  const shareTotal = sumAmounts(split.parts);
  if (shareTotal !== amount) {
    throw new ApiError("sharesMismatch", `shares sum to ${shareTotal}, expected amount ${amount}`);
  }
  return split.parts;
}
