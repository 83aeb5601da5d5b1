import type { dataRightsOperations } from "@quadmate/common/dataRights/dataRightsOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { requestExport } from "./requestExport";
import { startDeletion } from "./startDeletion";

export const dataRightsHandlers: HandlerTable<typeof dataRightsOperations> = {
  requestExport: requireUser("member", requestExport),
  deleteAccount: requireUser("member", (_request, { user, now }) => startDeletion(user.id, now)),
};
