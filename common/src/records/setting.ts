import { z } from "zod";
import { createLengthCheck, idSchema } from "../validation/fieldSchemas";

/** Each setting is its own record, so that edits to different settings never conflict. */
export const settingSchema = z.object({
  id: idSchema,
  value: z.union([z.string().check(createLengthCheck(200)), z.number(), z.boolean(), z.null()]),
});
export type SettingValue = z.infer<typeof settingSchema>["value"];

export interface SettingDefinition<Value extends SettingValue> {
  id: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function resolveSetting<Value extends SettingValue>(
  definition: SettingDefinition<Value>,
  storedValue: SettingValue | undefined,
): Value {
  const result = definition.schema.safeParse(storedValue);
  return result.success ? result.data : definition.defaultValue;
}
