import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { shortCodeSchema } from "../codes/shortCode";
import { instantSchema } from "../validation/fieldSchemas";
import { sharedTimetableSchema } from "./sharedTimetable";

export const sharingOperations = {
  shareTimetable: {
    request: sharedTimetableSchema,
    response: z.object({ code: z.string(), expiresAt: instantSchema }),
  },
  getSharedTimetable: {
    request: z.object({ code: shortCodeSchema }),
    // A newer release may have stored a version that the caller cannot read.
    response: z.looseObject({ version: z.int() }),
  },
} satisfies OperationTable;
