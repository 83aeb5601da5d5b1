import type { TextInputProps } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";

/** The keypad and colours that every amount input shares. */
export function useAmountInputProps(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    inputMode: "decimal",
    returnKeyType: "done",
    maxLength: 32,
    placeholder: "0",
    placeholderTextColor: colors["text-muted"],
    cursorColor: colors.accent,
    keyboardAppearance: scheme,
    style: { color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
  };
}
