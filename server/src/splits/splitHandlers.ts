import type { splitOperations } from "@quadmate/common/splits/splitOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { deleteSplitEntry, recordSettlement, saveBill } from "./manageEntries";
import {
  addSplitParticipants,
  createSplitGroup,
  removeSplitParticipant,
  renameSplitGroup,
} from "./manageGroups";
import { createSplitInvite, joinSplitGroup, previewSplitInvite } from "./manageInvites";
import { setCountsInBudget } from "./shareExpenses";

/** A suspended user can still settle up and leave, but can publish no text. */
export const splitHandlers: HandlerTable<typeof splitOperations> = {
  createSplitGroup: requireUser("active", createSplitGroup),
  renameSplitGroup: requireUser("active", renameSplitGroup),
  addSplitParticipants: requireUser("active", addSplitParticipants),
  removeSplitParticipant: requireUser("member", removeSplitParticipant),
  setCountsInBudget: requireUser("member", setCountsInBudget),
  createSplitInvite: requireUser("active", createSplitInvite),
  previewSplitInvite: requireUser("active", previewSplitInvite),
  joinSplitGroup: requireUser("active", joinSplitGroup),
  saveBill: requireUser("active", saveBill),
  recordSettlement: requireUser("member", recordSettlement),
  deleteSplitEntry: requireUser("member", deleteSplitEntry),
};
