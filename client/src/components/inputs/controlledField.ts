import type { Control, FieldValues } from "react-hook-form";
import type { FieldProps } from "./Field";

export interface ControlledFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  "error"
> {
  control: Control<Values, unknown, Output>;
}
