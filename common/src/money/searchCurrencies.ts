import { matchesName } from "../people/nameSearch";
import { CURRENCIES, getCurrencyName } from "./currencies";

const COMMON_CURRENCIES = ["USD", "EUR", "GBP", "INR", "CNY", "JPY"];

/** Returns matching codes, `preferredCurrencies` first. A blank `query` gives a short list. */
export function searchCurrencies(query: string, preferredCurrencies: string[]): string[] {
  const suggestedCodes = new Set([...preferredCurrencies, ...COMMON_CURRENCIES]);
  if (query.trim() === "") return [...suggestedCodes];
  return [...new Set([...suggestedCodes, ...Object.keys(CURRENCIES)])].filter((code) =>
    matchesName(`${code} ${getCurrencyName(code)}`, query),
  );
}
