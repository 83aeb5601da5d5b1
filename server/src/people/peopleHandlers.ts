import type { peopleOperations } from "@quadmate/common/people/peopleOperations";
import type { HandlerTable } from "../api/handlerTypes";

export const peopleHandlers: HandlerTable<typeof peopleOperations> = {};
