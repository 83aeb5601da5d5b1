import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";

export const campusOperations = {
  deletePost: { request: z.object({ postId: idSchema }), response: z.void() },
} satisfies OperationTable;
