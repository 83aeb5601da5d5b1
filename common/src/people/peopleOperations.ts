import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";
import { profileSchema } from "./profile";

export const peopleOperations = {
  searchPeople: {
    request: z.object({ query: z.string().max(120) }),
    response: z.array(profileSchema),
  },
  setBlock: {
    request: z.object({ userId: idSchema, isBlocked: z.boolean() }),
    response: z.void(),
  },
} satisfies OperationTable;
