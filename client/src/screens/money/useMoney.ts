import { getDeviceCurrency } from "@quadmate/common/money/currencies";
import { formatAmount } from "@quadmate/common/money/formatAmount";
import { resolveAmountLocale } from "@quadmate/common/money/resolveAmountLocale";
import { useLocale } from "../../providers/LocaleProvider";

export function useDeviceCurrency(): string {
  const { currencyCode, regionCode } = useLocale();
  return getDeviceCurrency(currencyCode, regionCode);
}

export function useAmountLocale(): string {
  const { languageTag, decimalSeparator } = useLocale();
  return resolveAmountLocale(languageTag, decimalSeparator);
}

/** Returns a function that formats minor units of `currency` in the phone's locale. */
export function useAmountFormatter(currency: string): (amount: number) => string {
  const locale = useAmountLocale();
  return (amount) => formatAmount(amount, currency, locale);
}
