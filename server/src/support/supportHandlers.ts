import type { supportOperations } from "@quadmate/common/support/supportOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const supportHandlers: HandlerTable<typeof supportOperations> = {};
