import type { PaymentParties, SplitGroup } from "./splitGroup";

/** Either party records a payment. When neither has an account, any member does. */
export function canRecordPayment(
  group: SplitGroup,
  { fromId, toId }: PaymentParties,
  recorderId: string,
): boolean {
  const partiesWithAccount = group.participants.filter(
    ({ id, userId }) => userId !== null && (id === fromId || id === toId),
  );
  return partiesWithAccount.length === 0 || partiesWithAccount.some(({ id }) => id === recorderId);
}
