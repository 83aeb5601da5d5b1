import type { sharingOperations } from "@quadmate/common/sharing/sharingOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const sharingHandlers: HandlerTable<typeof sharingOperations> = {};
