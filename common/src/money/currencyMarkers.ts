import { CURRENCIES } from "./currencies";
import { getCurrencySymbol } from "./formatAmount";

function normalizeMarker(marker: string): string {
  return marker.replace(/[. ]/g, "").toUpperCase();
}

/** A symbol may be qualified by its country or its currency's code: "US$", "$ US", "USD $". */
function isListedMarker(marker: string, currency: string): boolean {
  const normalizedMarker = normalizeMarker(marker);
  if (normalizedMarker === currency) return true;

  const qualifiers = ["", currency.slice(0, 2), currency];
  return (CURRENCIES[currency]?.symbols ?? []).some((symbol) => {
    const qualifier = normalizedMarker.replace(symbol.toUpperCase(), "");
    return qualifier !== normalizedMarker && qualifiers.includes(qualifier);
  });
}

/** Whether `marker`, the text before or after a number, names `currency`. */
export function isCurrencyMarker(marker: string, currency: string, locale: string): boolean {
  return isListedMarker(marker, currency) || marker.trim() === getCurrencySymbol(currency, locale);
}

/** Whether `marker` is the code or a symbol of any currency. */
export function isAnyCurrencyMarker(marker: string): boolean {
  return normalizeMarker(marker) in CURRENCIES || /^[A-Z ]{0,3}\p{Sc}[A-Z ]{0,3}$/u.test(marker);
}
