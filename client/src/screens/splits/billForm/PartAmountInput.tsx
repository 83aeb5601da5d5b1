import { getCurrencySymbol } from "@quadmate/common/money/formatAmount";
import { useState } from "react";
import { TextInput, View, type TextStyle } from "react-native";
import { MAX_FONT_SCALE, Text } from "../../../components/text/Text";
import { useLocale } from "../../../providers/LocaleProvider";
import { FONT_FAMILIES } from "../../../theme/theme";
import { useAmountInputProps } from "../../money/useAmountInputProps";
import { useGroup } from "../GroupProvider";

const INPUT_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: 16,
  textAlign: "right",
};

interface PartAmountInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One person's amount in a split by amounts. */
export function PartAmountInput({ label, value, hasError, onChangeText }: PartAmountInputProps) {
  const { languageTag } = useLocale();
  const { group } = useGroup();
  const inputProps = useAmountInputProps();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? "border-accent" : "border-background";

  return (
    <View
      className={`my-2 w-36 flex-row items-center rounded-xl border-2 bg-background pl-2.5 ${hasError ? "border-danger" : validBorderClassName}`}
    >
      <Text aria-hidden bold color="text-muted">
        {getCurrencySymbol(group.currency, languageTag)}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-0"
        style={[inputProps.style, INPUT_STYLE]}
      />
    </View>
  );
}
