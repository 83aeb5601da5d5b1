import { z } from "zod";
import { reportReasonSchema } from "./report";

export const MAX_SUSPENSION_DAYS = 90;

/** A moderator's answer to a report. A suspended user is shown `reason`. */
export const decisionSchema = z.discriminatedUnion("action", [
  z.object({ action: z.enum(["dismiss", "remove", "ban"]), reason: reportReasonSchema }),
  z.object({
    action: z.literal("suspend"),
    reason: reportReasonSchema,
    dayCount: z.int().min(1).max(MAX_SUSPENSION_DAYS),
  }),
]);
export type Decision = z.infer<typeof decisionSchema>;
