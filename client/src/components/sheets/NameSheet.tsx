import { z } from "zod";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { getErrorMessage } from "../../translations/getErrorMessage";
import { Button } from "../buttons/Button";
import { TextField } from "../inputs/TextField";
import { FormSheet } from "./FormSheet";

interface NameSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  initialName?: string;
  nameSchema: z.ZodType<string, string>;
  /** A rejection is shown under the field. */
  onSubmit: (name: string) => Promise<void> | void;
  onClose: () => void;
}

/** Asks for one name, such as that of a group or a term. */
export function NameSheet({ initialName = "", ...props }: NameSheetProps) {
  const form = useSchemaForm(z.object({ name: props.nameSchema }), { name: initialName });

  const submitName = form.handleSubmit(async ({ name }) => {
    try {
      await props.onSubmit(name);
      props.onClose();
    } catch (error) {
      form.setError("name", { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      isDirty={form.formState.isDirty}
      title={props.title}
      message={props.message}
      onClose={props.onClose}
      footer={
        <Button
          label={props.submitLabel}
          isLoading={form.formState.isSubmitting}
          onPress={submitName}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={props.label}
        placeholder={props.placeholder}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </FormSheet>
  );
}
