import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { getValidationMessage } from "../translations/getValidationMessage";

/** A react-hook-form form validated by `schema`. A check without its own message gets a default. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getValidationMessage }),
    defaultValues,
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // react-hook-form revalidates only the edited field, but an edit can resolve another's error.
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === "change") void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
