import { z } from "zod";
import { idSchema, instantSchema } from "../validation/fieldSchemas";
import { reportActionSchema, reportReasonSchema, reportSchema } from "./report";

/** The actions that count against an account. */
export const PENALTY_ACTIONS = ["remove", "suspend", "ban"];

/** `auditLog/{id}`. Names are as they were at the time, and null once the account is deleted. */
export const auditEntrySchema = reportSchema
  .pick({ id: true, targetType: true, targetId: true, conversationId: true, targetUserId: true })
  .extend({
    action: z.enum([...reportActionSchema.options, "reinstate", "grantRole", "revokeRole"]),
    /** Null for the operator script. */
    moderatorId: idSchema.nullable(),
    moderatorName: z.string().nullable(),
    targetName: z.string().nullable(),
    reason: reportReasonSchema.nullable(),
    suspendedUntil: instantSchema.nullable(),
    createdAt: instantSchema,
  });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditAction = AuditEntry["action"];
