import { useController, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { Field } from "./Field";
import type { ControlledFieldProps } from "./controlledField";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps &
  ControlledFieldProps<Values, Output> & { name: FieldPathByValue<Values, string> };

/** A labelled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field
      label={inputProps.label}
      hint={hint}
      error={fieldState.error?.message}
      className={className}
    >
      <TextInput
        ref={field.ref}
        value={field.value}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...inputProps}
        onChangeText={(text) => {
          field.onChange(text);
          inputProps.onChangeText?.(text);
        }}
      />
    </Field>
  );
}
