import { Keyboard, Pressable } from "react-native";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";
import { Field, type FieldProps } from "./Field";

interface SelectFieldProps extends FieldProps {
  valueLabel: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a picker, menu or sheet that `onPress` opens. */
export function SelectField({ valueLabel, placeholder = "", ...props }: SelectFieldProps) {
  return (
    <Field label={props.label} hint={props.hint} error={props.error} className={props.className}>
      <Pressable
        role="button"
        aria-label={`${props.label}, ${valueLabel ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          props.onPress();
        }}
        className={`min-h-[52px] flex-row items-center gap-1 rounded-control border-2 bg-surface px-3 py-2 active:opacity-70 ${props.error ? "border-danger" : "border-surface"}`}
      >
        <Text color={valueLabel ? "text" : "text-muted"} numberOfLines={2} className="flex-1">
          {valueLabel ?? placeholder}
        </Text>
        <Icon name={props.icon ?? "chevron-down"} size={20} color="text-muted" />
      </Pressable>
    </Field>
  );
}
