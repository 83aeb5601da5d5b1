import { normalizeNumerals } from "../text/normalizeNumerals";
import { MAX_AMOUNT } from "./amount";
import { getDecimalCount } from "./currencies";
import { isAnyCurrencyMarker, isCurrencyMarker } from "./currencyMarkers";
import { splitDecimalNumber } from "./splitDecimalNumber";

export type AmountErrorCode =
  | "empty"
  | "notANumber"
  | "invalidSeparators"
  | "otherCurrency"
  | "negative"
  | "zero"
  | "tooManyDecimals"
  | "tooLarge";

type AmountResult = { ok: true; amount: number } | { ok: false; errorCode: AmountErrorCode };

/** Captures the text before the first digit, the number, and the text after it. */
const PARTS_PATTERN = /^(\D*)(\d(?:[\d., '٫٬]*\d)?[.,٫]?)(\D*)$/;
/** A decimal separator starts ".5" and "$.50", whereas the full stop in "Rs.50" ends a symbol. */
const OMITTED_ZERO_PATTERN = /^(?:\D*[ (\p{Sc}-])?(?=[.,٫]\d)/u;
/** "12,-", "12.–", "100:-" and "500/-" state that an amount is whole. */
const WHOLE_AMOUNT_MARK_PATTERN = /(\d[.,])--?(?=\D*$)|[/:][-=]\s*$/;
/** "5k" and "50¢" are not in major units, although both suffixes are also currency symbols. */
const SCALE_SUFFIX_PATTERN = /\d(K| ?[k¢])$/;
const NEGATIVE_PATTERN = /-|^\(.*\)$/;

function refuseAmount(errorCode: AmountErrorCode): AmountResult {
  return { ok: false, errorCode };
}

function parseNumber(text: string, currency: string, locale: string): AmountResult {
  const decimalCount = getDecimalCount(currency);
  const digits = splitDecimalNumber(text, decimalCount, locale);
  if (!digits) return refuseAmount("invalidSeparators");
  if (digits.fractionDigits.length > decimalCount) return refuseAmount("tooManyDecimals");

  const amount = Number(digits.integerDigits + digits.fractionDigits.padEnd(decimalCount, "0"));
  if (amount === 0) return refuseAmount("zero");
  if (amount > MAX_AMOUNT) return refuseAmount("tooLarge");
  return { ok: true, amount };
}

/**
 * Reads typed or pasted `text` as minor units of `currency`, without rounding. `locale` decides
 * only what the text leaves open, as in "1,234".
 */
export function parseAmount(text: string, currency: string, locale: string): AmountResult {
  const normalizedText = normalizeNumerals(text)
    .replace(OMITTED_ZERO_PATTERN, (prefix) => `${prefix}0`)
    .replace(WHOLE_AMOUNT_MARK_PATTERN, "$1")
    .trim();
  if (normalizedText === "") return refuseAmount("empty");

  const [, prefix = "", numberText, suffix = ""] = PARTS_PATTERN.exec(normalizedText) ?? [];
  if (!numberText || SCALE_SUFFIX_PATTERN.test(normalizedText)) return refuseAmount("notANumber");
  if (NEGATIVE_PATTERN.test(prefix + suffix)) return refuseAmount("negative");

  const unexpectedMarker = [prefix, suffix].find(
    (marker) => marker !== "" && !isCurrencyMarker(marker, currency, locale),
  );
  if (unexpectedMarker) {
    return refuseAmount(isAnyCurrencyMarker(unexpectedMarker) ? "otherCurrency" : "notANumber");
  }
  return parseNumber(numberText, currency, locale);
}
