import { getLocaleSeparators } from "./getLocaleSeparators";

/**
 * Returns the locale in which amounts are read and shown. On iOS the keypad's `decimalSeparator`
 * follows the region, so it can be the group separator of `languageTag`.
 */
export function resolveAmountLocale(languageTag: string, decimalSeparator: string | null): string {
  if (decimalSeparator === getLocaleSeparators(languageTag).decimal) return languageTag;
  if (decimalSeparator === ".") return "en-US";
  if (decimalSeparator === ",") return "de-DE";
  return languageTag;
}
