import type { dataRightsOperations } from "@quadmate/common/dataRights/dataRightsOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const dataRightsHandlers: HandlerTable<typeof dataRightsOperations> = {};
