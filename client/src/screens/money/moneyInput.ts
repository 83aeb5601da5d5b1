import type { Money } from "@quadmate/common/money/amount";
import { getDecimalCount } from "@quadmate/common/money/currencies";
import { formatEditableAmount } from "@quadmate/common/money/formatAmount";
import { parseAmount, type AmountErrorCode } from "@quadmate/common/money/parseAmount";
import { z } from "zod";
import { i18n } from "../../translations/i18n";

const EXAMPLE_AMOUNT = 125_050;

/** The form value of an `AmountField`. */
export interface MoneyInput {
  text: string;
  currency: string;
}

export function createMoneyInput(
  amount: number | undefined,
  currency: string,
  locale: string,
): MoneyInput {
  return { text: amount ? formatEditableAmount(amount, currency, locale) : "", currency };
}

export function getAmountErrorMessage(
  errorCode: AmountErrorCode,
  currency: string,
  locale: string,
): string {
  return i18n.t(`budget:amount.errors.${errorCode}`, {
    currency,
    count: getDecimalCount(currency),
    example: formatEditableAmount(EXAMPLE_AMOUNT, currency, locale),
  });
}

export function createMoneyInputSchema(locale: string): z.ZodType<Money, MoneyInput> {
  return z
    .object({ text: z.string(), currency: z.string() })
    .transform(({ text, currency }, context) => {
      const result = parseAmount(text, currency, locale);
      if (result.ok) return { amount: result.amount, currency };
      context.addIssue(getAmountErrorMessage(result.errorCode, currency, locale));
      return z.NEVER;
    });
}
