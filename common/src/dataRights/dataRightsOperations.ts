import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";

export const DELETION_CONFIRMATION = "DELETE";

export const dataRightsOperations = {
  requestExport: {
    /** A function does not know its public URL. This one appears only in the caller's archive. */
    request: z.object({ functionsUrl: z.url({ protocol: /^https?$/ }).max(300) }),
    response: z.void(),
  },
  deleteAccount: {
    request: z.object({ confirmation: z.literal(DELETION_CONFIRMATION) }),
    response: z.void(),
  },
} satisfies OperationTable;
