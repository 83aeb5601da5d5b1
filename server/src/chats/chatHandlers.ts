import type { chatOperations } from "@quadmate/common/chats/chatOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const chatHandlers: HandlerTable<typeof chatOperations> = {};
