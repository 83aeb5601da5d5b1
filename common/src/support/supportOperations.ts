import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";
import { bugReportRequestSchema } from "./bugReport";

export const supportOperations = {
  submitBugReport: { request: bugReportRequestSchema, response: z.void() },
  deleteBugReport: { request: z.object({ bugReportId: idSchema }), response: z.void() },
} satisfies OperationTable;
