import type { moderationOperations } from "@quadmate/common/moderation/moderationOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const moderationHandlers: HandlerTable<typeof moderationOperations> = {};
