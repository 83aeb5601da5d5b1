import type { TextInputProps } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";

/** The keypad and colours that every amount input shares. `onNext` focuses the next field. */
export function useAmountInputProps(onNext?: () => void): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    inputMode: "decimal",
    // The iOS keypad has no return key. Setting one adds a toolbar, which covers more of the form.
    returnKeyType: onNext ? "next" : undefined,
    submitBehavior: onNext ? "submit" : "blurAndSubmit",
    onSubmitEditing: onNext,
    maxLength: 32,
    placeholder: "0",
    placeholderTextColor: colors["text-muted"],
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    style: { color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
  };
}
