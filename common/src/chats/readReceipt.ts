import { z } from "zod";
import { idSchema, instantSchema } from "../validation/fieldSchemas";

/** `conversations/{id}/readReceipts/{uid}` */
export const readReceiptSchema = z.object({
  userId: idSchema,
  /** The `createdAt` of the newest message that the user has seen. */
  lastReadAt: instantSchema,
});
