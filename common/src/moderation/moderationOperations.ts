import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";
import { decisionSchema } from "./decision";
import { moderatedAccountSchema } from "./moderatedAccount";
import { reportDraftSchema } from "./report";

/** The most entries that one list of the console loads. */
export const MAX_CONSOLE_ITEM_COUNT = 500;

export const moderationOperations = {
  submitReport: {
    request: reportDraftSchema.extend({ id: z.uuid() }),
    response: z.void(),
  },
  listModeratedAccounts: {
    request: z.object({ userIds: z.array(idSchema).max(MAX_CONSOLE_ITEM_COUNT) }),
    response: z.array(moderatedAccountSchema),
  },
  resolveReport: {
    request: z.object({ reportId: idSchema, decision: decisionSchema }),
    response: z.void(),
  },
  reinstateUser: {
    request: z.object({ userId: idSchema }),
    response: z.void(),
  },
} satisfies OperationTable;
