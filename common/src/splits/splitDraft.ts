import { sumAmounts } from "../money/amount";
import { formatEditableAmount } from "../money/formatAmount";
import { parseAmount, type AmountErrorCode } from "../money/parseAmount";
import type { Share, Split, SplitMethod } from "./splitEntry";

/** Holds a value for each method, so that switching between methods loses nothing. */
export interface PartDraft {
  participantId: string;
  isIncluded: boolean;
  amountText: string;
  weight: number;
}

/** A split while it is being edited. */
export interface SplitDraft {
  method: SplitMethod;
  parts: PartDraft[];
}

export type SplitProblem =
  | { code: "noParticipants" }
  | { code: "invalidAmount"; participantId: string; errorCode: AmountErrorCode }
  /** `amount` is negative when the parts exceed the bill. */
  | { code: "unassigned"; amount: number };

type SplitResult = { ok: true; split: Split } | { ok: false; problem: SplitProblem };

interface AmountFormat {
  currency: string;
  locale: string;
}

/** Lists each of `participantIds`, whether or not `split` gives them a share. */
export function createSplitDraft(
  split: Split,
  participantIds: string[],
  { currency, locale }: AmountFormat,
): SplitDraft {
  const storedParts: { participantId: string; amount?: number; weight?: number }[] = split.parts;
  const parts = participantIds.map((participantId) => {
    const part = storedParts.find((candidate) => candidate.participantId === participantId);
    return {
      participantId,
      isIncluded: part !== undefined,
      amountText: part?.amount ? formatEditableAmount(part.amount, currency, locale) : "",
      weight: part ? (part.weight ?? 1) : 0,
    };
  });
  return { method: split.method, parts };
}

function resolveExactSplit(
  drafts: PartDraft[],
  billAmount: number,
  { currency, locale }: AmountFormat,
): SplitResult {
  const parts: Share[] = [];
  for (const { participantId, amountText } of drafts) {
    const result = parseAmount(amountText, currency, locale);
    if (result.ok) {
      parts.push({ participantId, amount: result.amount });
    } else if (result.errorCode !== "empty" && result.errorCode !== "zero") {
      const { errorCode } = result;
      return { ok: false, problem: { code: "invalidAmount", participantId, errorCode } };
    }
  }

  const amount = billAmount - sumAmounts(parts);
  if (amount !== 0) return { ok: false, problem: { code: "unassigned", amount } };
  return requireParts({ method: "exact", parts });
}

function requireParts(split: Split): SplitResult {
  if (split.parts.length === 0) return { ok: false, problem: { code: "noParticipants" } };
  return { ok: true, split };
}

/** A blank or zero amount, and a weight of zero, leave a participant out. */
export function resolveSplitDraft(
  draft: SplitDraft,
  billAmount: number,
  format: AmountFormat,
): SplitResult {
  if (draft.method === "exact") return resolveExactSplit(draft.parts, billAmount, format);
  if (draft.method === "equal") {
    const parts = draft.parts
      .filter((part) => part.isIncluded)
      .map(({ participantId }) => ({ participantId }));
    return requireParts({ method: "equal", parts });
  }
  const parts = draft.parts
    .filter((part) => part.weight > 0)
    .map(({ participantId, weight }) => ({ participantId, weight }));
  return requireParts({ method: "weighted", parts });
}
