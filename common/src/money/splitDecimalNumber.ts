import { getLocaleSeparators } from "./getLocaleSeparators";

// "٫" is the Arabic decimal separator and "٬" the Arabic group separator.

/** Captures what precedes the last possible decimal separator, the separator, and the rest. */
const LAST_SEPARATOR_PATTERN = /^(.*)([.,٫])(\d*)$/;
/** "1,234" is a grouped integer in some locales and a decimal number in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER_PATTERNS = [
  /^\d*$/,
  // 1,234,567
  /^[1-9]\d{0,2}([., '٬])\d{3}(\1\d{3})*$/,
  // 12,34,567
  /^[1-9]\d?([., '٬])(\d{2}\1)+\d{3}$/,
];

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

function removeGrouping(integerText: string, fractionDigits: string): DecimalDigits | null {
  if (!INTEGER_PATTERNS.some((pattern) => pattern.test(integerText))) return null;
  return { integerDigits: integerText.replace(/\D/g, ""), fractionDigits };
}

/**
 * Splits `text` (ASCII digits and separators) at its decimal separator. Returns null if the
 * grouping is malformed, or if both readings fit `decimalCount` and `locale` prefers neither.
 */
export function splitDecimalNumber(
  text: string,
  decimalCount: number,
  locale: string,
): DecimalDigits | null {
  const [, integerText = "", separator, fractionDigits = ""] =
    LAST_SEPARATOR_PATTERN.exec(text) ?? [];
  if (!separator || integerText.includes(separator)) return removeGrouping(text, "");
  if (!AMBIGUOUS_PATTERN.test(text)) return removeGrouping(integerText, fractionDigits);

  const { decimal, group } = getLocaleSeparators(locale);
  if (separator === decimal) return removeGrouping(integerText, fractionDigits);
  const isGroupSeparator = separator === group || fractionDigits.length > decimalCount;
  return isGroupSeparator ? removeGrouping(text, "") : null;
}
