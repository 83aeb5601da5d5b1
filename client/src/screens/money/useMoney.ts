import { getDeviceCurrency } from "@quadmate/common/money/currencies";
import { formatAmount } from "@quadmate/common/money/formatAmount";
import { useLocale } from "../../providers/LocaleProvider";

export function useDeviceCurrency(): string {
  const { currencyCode, regionCode } = useLocale();
  return getDeviceCurrency(currencyCode, regionCode);
}

/** Returns a function that formats minor units of `currency` in the phone's locale. */
export function useAmountFormatter(currency: string): (amount: number) => string {
  const { languageTag } = useLocale();
  return (amount) => formatAmount(amount, currency, languageTag);
}
