import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { getErrorMessage } from "../../translations/getErrorMessage";

/** Shows a failure of `action` as the form's root error, which stays until the next attempt. */
export function useFormAction<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  action: () => Promise<unknown>,
) {
  return useAsyncAction(async () => {
    form.clearErrors();
    try {
      await action();
    } catch (error) {
      form.setError("root", { message: getErrorMessage(error) });
    }
  });
}

/** A form action that runs only with valid values. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
) {
  return useFormAction(form, form.handleSubmit(submitValues));
}
