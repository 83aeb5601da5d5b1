import { getCurrencySymbol } from "@quadmate/common/money/formatAmount";
import { useImperativeHandle, useRef, useState } from "react";
import { useController, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, TextInput, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import type { ControlledFieldProps } from "../../components/inputs/controlledField";
import { FieldError } from "../../components/inputs/Field";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import { FONT_FAMILIES } from "../../theme/theme";
import { CurrencySheet } from "./CurrencySheet";
import type { MoneyInput } from "./moneyInput";
import { useAmountInputProps } from "./useAmountInputProps";
import { useAmountLocale } from "./useMoney";

const MAX_FONT_SIZE = 52;
const LINE_HEIGHT = 64;
/** The width of a wide digit, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.66;
const HORIZONTAL_MARGIN = 32;

interface AmountFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<
  Values,
  Output
> {
  name: FieldPathByValue<Values, MoneyInput>;
  autoFocus?: boolean;
  canChangeCurrency?: boolean;
  /** Focuses the next field. */
  onNext?: () => void;
}

/** The large amount at the top of a money form. */
export function AmountField<Values extends FieldValues, Output>(
  props: AmountFieldProps<Values, Output>,
) {
  const { colors } = useTheme();
  const inputProps = useAmountInputProps(props.onNext);
  const locale = useAmountLocale();
  const { width } = useWindowDimensions();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => ({ focus: () => inputRef.current?.focus() }));

  const { text, currency }: MoneyInput = field.value;
  // A symbol that ends in a letter, such as "JOD", is set apart from the digits.
  const symbol = getCurrencySymbol(currency, locale).replace(/[a-z]$/i, "$&\u00a0");
  // One spare character on each side: the input needs room for a digit before it is measured again.
  const characterCount = symbol.length + text.length + 2;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (width - HORIZONTAL_MARGIN) / (characterCount * DIGIT_WIDTH_RATIO),
  );
  const spareWidth = fontSize * DIGIT_WIDTH_RATIO;
  const font = { fontFamily: FONT_FAMILIES.display, fontSize };
  const textStyle = { ...font, lineHeight: LINE_HEIGHT };

  return (
    <View className="items-center">
      <View className="min-h-8 flex-row items-center gap-2">
        <Text variant="small" color="text-muted">
          {props.label}
        </Text>
        {props.canChangeCurrency && (
          <CurrencyButton
            currency={currency}
            onChange={(nextCurrency) => field.onChange({ text, currency: nextCurrency })}
          />
        )}
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className="flex-row items-center justify-center self-stretch"
        style={{ paddingLeft: spareWidth }}
      >
        <Text aria-hidden color="text-muted" allowFontScaling={false} style={textStyle}>
          {symbol}
        </Text>
        <View>
          {/* Invisible: it gives the input the width of its text. */}
          <Text
            aria-hidden
            numberOfLines={1}
            allowFontScaling={false}
            className="opacity-0"
            style={[textStyle, { marginRight: spareWidth }]}
          >
            {text || "0"}
          </Text>
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label={props.label}
            value={text}
            autoFocus={props.autoFocus}
            allowFontScaling={false}
            onChangeText={(nextText) => field.onChange({ text: nextText, currency })}
            onBlur={field.onBlur}
            className="absolute size-full p-0"
            style={[inputProps.style, font, fieldState.invalid && { color: colors.danger }]}
          />
        </View>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
      {props.hint !== undefined && !fieldState.invalid && (
        <Text variant="small" color="text-muted" className="text-center">
          {props.hint}
        </Text>
      )}
    </View>
  );
}

function CurrencyButton(props: { currency: string; onChange: (currency: string) => void }) {
  const { t } = useTranslation("budget");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t("currency.change", { currency: props.currency })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-0.5 rounded-full bg-surface py-1.5 pl-3.5 pr-2">
          <Text variant="small" bold>
            {props.currency}
          </Text>
          <Icon name="chevron-down" size={18} color="text-muted" />
        </View>
      </Pressable>
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
