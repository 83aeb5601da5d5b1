import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { idSchema } from "../validation/fieldSchemas";
import { regionalSettingsSchema } from "./regionalSettings";

const deviceRequestSchema = z.object({ deviceId: idSchema });

export const pairingOperations = {
  createPairingCode: {
    request: regionalSettingsSchema,
    // `deviceId` is the id that the computer gets by entering `code`.
    response: z.object({ code: z.string(), deviceId: idSchema }),
  },
  approvePairing: { request: deviceRequestSchema, response: z.void() },
  revokePairing: { request: deviceRequestSchema, response: z.void() },
} satisfies OperationTable;
