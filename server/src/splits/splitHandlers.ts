import type { splitOperations } from "@quadmate/common/splits/splitOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const splitHandlers: HandlerTable<typeof splitOperations> = {};
