import type { z } from "zod";

export interface OperationSchemas {
  request: z.ZodType;
  response: z.ZodType;
}

export type OperationTable = Record<string, OperationSchemas>;
