import { CODE_LENGTH } from "@quadmate/common/account/credentials";
import { applyCodeEdit } from "@quadmate/common/account/applyCodeEdit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";

/** iOS sends no touches to a view below an opacity of 0.01, which would disable its paste menu. */
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: "transparent", fontSize: 16, outlineWidth: 0 };

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One real input lies over the boxes, so that paste, autofill and backspace work natively. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation("account");
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code.charAt(index)}
            hasCursor={isFocused && index === code.length}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        aria-label={t("code.label", { count: CODE_LENGTH })}
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        autoComplete="one-time-code"
        className="absolute inset-0"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}

function DigitBox(props: { digit: string; hasCursor: boolean; hasError: boolean }) {
  const validBorderClassName = props.hasCursor ? "border-accent" : "border-surface";
  return (
    <View
      className={`h-16 flex-1 items-center justify-center rounded-control border-2 bg-surface ${props.hasError ? "border-danger" : validBorderClassName}`}
    >
      {props.hasCursor ? (
        <View className="h-7 w-0.5 rounded-full bg-accent" />
      ) : (
        <Text variant="title">{props.digit}</Text>
      )}
    </View>
  );
}
