import { useContext, useState, type ReactNode, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { useServices } from "../../providers/ServicesProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { FONT_FAMILIES } from "../../theme/theme";
import { IsInSheetContext } from "../sheets/Sheet";
import { MAX_FONT_SCALE } from "../text/Text";

export interface TextInputProps extends Omit<NativeTextInputProps, "className"> {
  /** Read by screen readers. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 12,
  paddingVertical: 12,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 16,
  outlineStyle: "solid",
  outlineWidth: 0,
} as const;

/** The bordered input box. Forms use `TextField`, which adds the label and the error. */
export function TextInput({ label, hasError, leading, trailing, style, ...props }: TextInputProps) {
  const { SheetTextInput } = useServices();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  const validBorderClassName = isFocused ? "border-accent" : "border-surface";

  return (
    <View
      className={`flex-row items-center rounded-control border-2 bg-surface ${hasError ? "border-danger" : validBorderClassName}`}
    >
      {leading ? <View className="pl-3">{leading}</View> : null}
      <Input
        aria-label={label}
        placeholderTextColor={colors["text-muted"]}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? "top" : "center"}
        {...props}
        style={[INPUT_STYLE, { color: colors.text }, props.multiline && { minHeight: 112 }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
