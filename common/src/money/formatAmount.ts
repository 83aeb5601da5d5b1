import { normalizeNumerals } from "../text/normalizeNumerals";
import { getDecimalCount } from "./currencies";
import { getLocaleSeparators } from "./getLocaleSeparators";

// Constructing a NumberFormat is slow on Hermes, so each is created once.
const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string, locale: string, decimalCount: number) {
  const key = `${currency}/${locale}/${decimalCount}`;
  const format =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  currencyFormats.set(key, format);
  return format;
}

/** A whole amount is shown without decimals, any other with all of its currency's decimals. */
function toMajorUnits(amount: number, currency: string) {
  const decimalCount = getDecimalCount(currency);
  const value = amount / 10 ** decimalCount;
  return { value, decimalCount: Number.isInteger(value) ? 0 : decimalCount };
}

/** Formats `amount` (minor units) for display: "₹840", "33,30 €". */
export function formatAmount(amount: number, currency: string, locale: string): string {
  const { value, decimalCount } = toMajorUnits(amount, currency);
  return getCurrencyFormat(currency, locale, decimalCount).format(value);
}

/** Formats `amount` (minor units) as the text of an input: no symbol and no grouping. */
export function formatEditableAmount(amount: number, currency: string, locale: string): string {
  const { value, decimalCount } = toMajorUnits(amount, currency);
  return value.toFixed(decimalCount).replace(".", getLocaleSeparators(locale).decimal);
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return normalizeNumerals(formatAmount(0, currency, locale))
    .replace("0", "")
    .trim();
}
