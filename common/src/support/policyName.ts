import { z } from "zod";

export const policyNameSchema = z.enum(["privacy", "terms", "community"]);
export type PolicyName = z.infer<typeof policyNameSchema>;
