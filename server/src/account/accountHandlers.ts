import type { accountOperations } from "@quadmate/common/account/accountOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const accountHandlers: HandlerTable<typeof accountOperations> = {};
