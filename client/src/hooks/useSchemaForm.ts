import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { getValidationMessage } from "../translations/getValidationMessage";

/** A react-hook-form form validated by `schema`. A check without its own message gets a default. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getValidationMessage }),
    defaultValues,
  });
}
