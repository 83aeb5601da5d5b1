import type { campusOperations } from "@quadmate/common/campus/campusOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const campusHandlers: HandlerTable<typeof campusOperations> = {};
