import type { moderationOperations } from "@quadmate/common/moderation/moderationOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { listModeratedAccounts } from "./listModeratedAccounts";
import { reinstateUser } from "./reinstateUser";
import { resolveReport } from "./resolveReport";
import { submitReport } from "./submitReport";

export const moderationHandlers: HandlerTable<typeof moderationOperations> = {
  submitReport: requireUser("member", submitReport),
  listModeratedAccounts: requireUser("moderator", listModeratedAccounts),
  resolveReport: requireUser("moderator", resolveReport),
  reinstateUser: requireUser("moderator", reinstateUser),
};
