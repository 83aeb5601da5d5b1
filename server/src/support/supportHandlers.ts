import type { supportOperations } from "@quadmate/common/support/supportOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { deleteBugReport, submitBugReport } from "./bugReports";

export const supportHandlers: HandlerTable<typeof supportOperations> = {
  submitBugReport: requireUser("member", submitBugReport),
  deleteBugReport: requireUser("moderator", deleteBugReport),
};
