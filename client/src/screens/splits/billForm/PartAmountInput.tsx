import { getCurrencySymbol } from "@quadmate/common/money/formatAmount";
import { useState, type Ref } from "react";
import { TextInput, View, type TextStyle } from "react-native";
import { MAX_FONT_SCALE, Text } from "../../../components/text/Text";
import { FONT_FAMILIES } from "../../../theme/theme";
import { useAmountInputProps } from "../../money/useAmountInputProps";
import { useAmountLocale } from "../../money/useMoney";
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
  /** Focuses the next person's amount. */
  onNext?: () => void;
  ref: Ref<TextInput>;
}

/** One person's amount in a split by amounts. */
export function PartAmountInput({
  label,
  value,
  hasError,
  onChangeText,
  onNext,
  ref,
}: PartAmountInputProps) {
  const locale = useAmountLocale();
  const { group } = useGroup();
  const inputProps = useAmountInputProps(onNext);
  const [isFocused, setIsFocused] = useState(false);
  const symbol = getCurrencySymbol(group.currency, locale);
  const validBorderClassName = isFocused ? "border-accent" : "border-background";

  return (
    <View
      className={`my-2 w-36 flex-row items-center rounded-xl border-2 bg-background ${hasError ? "border-danger" : validBorderClassName}`}
    >
      {/* A longer symbol would leave no room for the digits. */}
      {symbol.length === 1 && (
        <Text aria-hidden bold color="text-muted" className="pl-2.5">
          {symbol}
        </Text>
      )}
      <TextInput
        {...inputProps}
        ref={ref}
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
