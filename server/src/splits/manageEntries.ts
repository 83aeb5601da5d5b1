import { ApiError } from "@quadmate/common/api/ApiError";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import { canRecordPayment } from "@quadmate/common/splits/canRecordPayment";
import { createBill, createSettlement } from "@quadmate/common/splits/createEntries";
import type { UserContext } from "../api/handlerTypes";
import { changeEntry } from "./changeEntry";

/** Creates or edits a bill. A version that is not newer than the stored one is ignored. */
export function saveBill(
  { groupId, bill }: ParsedRequests["saveBill"],
  context: UserContext,
): Promise<void> {
  return changeEntry({ groupId, entryId: bill.id }, context, (storedEntry, { caller }) => {
    if (storedEntry?.kind === "settlement") {
      throw new ApiError("invalidRequest", `entry ${bill.id} is a settlement, expected a bill`);
    }
    if (storedEntry && storedEntry.updatedAt >= bill.updatedAt) return storedEntry;
    return createBill(bill, caller.id, storedEntry?.createdAt ?? context.now);
  });
}

/** Idempotent by `settlement.id`. */
export function recordSettlement(
  { groupId, settlement }: ParsedRequests["recordSettlement"],
  context: UserContext,
): Promise<void> {
  const entryId = settlement.id;
  return changeEntry({ groupId, entryId }, context, (storedEntry, { group, caller }) => {
    if (storedEntry) return storedEntry;
    if (!canRecordPayment(group, settlement, caller.id)) {
      throw new ApiError("notPaymentParty", "the caller is neither fromId nor toId");
    }
    return createSettlement(settlement, caller.id, context.now);
  });
}

export function deleteSplitEntry(
  request: ParsedRequests["deleteSplitEntry"],
  context: UserContext,
): Promise<void> {
  return changeEntry(request, context, () => null);
}
