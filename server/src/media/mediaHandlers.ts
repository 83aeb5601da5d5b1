import type { mediaOperations } from "@quadmate/common/media/mediaOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const mediaHandlers: HandlerTable<typeof mediaOperations> = {};
