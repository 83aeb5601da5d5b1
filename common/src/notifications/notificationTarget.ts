import { z } from "zod";
import { idSchema, localDateSchema } from "../validation/fieldSchemas";

/** What a notification refers to. It travels as the notification's `data`. */
export const notificationTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("task"), taskId: idSchema }),
  z.object({ type: z.literal("class"), seriesId: idSchema, date: localDateSchema }),
  z.object({ type: z.literal("conversation"), conversationId: idSchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
