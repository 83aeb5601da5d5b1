import type { peopleOperations } from "@quadmate/common/people/peopleOperations";
import { requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { setBlock } from "./blocks";
import { searchPeople } from "./searchPeople";

export const peopleHandlers: HandlerTable<typeof peopleOperations> = {
  searchPeople: requireUser("member", searchPeople),
  setBlock: requireUser("member", setBlock),
};
