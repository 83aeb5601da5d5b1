import fc from "fast-check";
import { MAX_AMOUNT } from "./amount";
import { CURRENCIES } from "./currencies";
import { formatAmount, formatEditableAmount } from "./formatAmount";
import { parseAmount } from "./parseAmount";

const LOCALES = [
  ...["en-US", "en-IN", "en-ZA", "de-DE", "de-AT", "de-CH", "fr-FR", "fr-CA", "es-ES", "pt-BR"],
  ...["sv-SE", "da-DK", "ru-RU", "tr-TR", "id-ID", "ja-JP", "ko-KR", "zh-CN", "he-IL"],
  ...["ar-EG", "ar-MA", "fa-IR", "bn-BD", "mr-IN", "ne-NP", "my-MM"],
];

describe("text that means the same in every locale", () => {
  it.each([
    ["86,40", "EUR", 8640],
    ["86.40", "EUR", 8640],
    ["86.4", "EUR", 8640],
    ["1.234,56", "EUR", 123_456],
    ["1,234.56", "EUR", 123_456],
    ["1.234.567", "EUR", 123_456_700],
    ["1 234,56 €", "EUR", 123_456],
    ["1\u202f234\u00a0EUR", "EUR", 123_400],
    ["12,-", "EUR", 1200],
    ["100:-", "SEK", 10_000],
    ["CHF 1’234.–", "CHF", 123_400],
    ["₹1,00,000", "INR", 10_000_000],
    ["Rs.500/-", "INR", 50_000],
    ["rs 50", "INR", 5000],
    ["१२३.५०", "INR", 12_350],
    ["١٬٢٣٤٫٥٦٧", "JOD", 1_234_567],
    ["١٫٢٣٤", "JOD", 1234],
    ["0,500", "JOD", 500],
    ["１２００円", "JPY", 1200],
    ["$.50", "USD", 50],
    [",5", "USD", 50],
    ["12.", "USD", 1200],
    ["007", "USD", 700],
    ["US$ 5", "USD", 500],
    ["\u200f 19.99\n", "USD", 1999],
    ["9999999999.99", "USD", MAX_AMOUNT],
  ])("reads %j in %s as %d", (text, currency, amount) => {
    for (const locale of LOCALES) {
      expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amount });
    }
  });
});

describe("one separator before three digits", () => {
  it.each([
    ["1,234", "USD", "en-US", 123_400],
    ["1,234", "INR", "en-IN", 123_400],
    ["1.234", "EUR", "de-DE", 123_400],
    ["1.234", "EUR", "fr-FR", 123_400],
    ["1,234", "JOD", "en-US", 1_234_000],
    ["1,234", "JOD", "de-DE", 1234],
    ["1.234", "JOD", "ar-JO", 1234],
  ])("reads %j in %s and %s as %d", (text, currency, locale, amount) => {
    expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amount });
  });

  it("refuses the locale's decimal reading when the currency has fewer decimals", () => {
    expect(parseAmount("1,234", "EUR", "de-DE")).toEqual({
      ok: false,
      errorCode: "tooManyDecimals",
    });
  });

  it("refuses a separator that the locale does not use when both readings fit", () => {
    expect(parseAmount("1.500", "TND", "fr-TN")).toEqual({
      ok: false,
      errorCode: "invalidSeparators",
    });
  });
});

describe("refusals", () => {
  it.each([
    ["  ", "USD", "empty"],
    ["0", "USD", "zero"],
    ["0,00", "USD", "zero"],
    ["-5", "USD", "negative"],
    ["−$5", "USD", "negative"],
    ["-.5", "USD", "negative"],
    ["5-", "USD", "negative"],
    ["(5.00)", "USD", "negative"],
    ["12.345", "USD", "tooManyDecimals"],
    ["100.5", "JPY", "tooManyDecimals"],
    ["1.2345", "JOD", "tooManyDecimals"],
    ["lunch", "USD", "notANumber"],
    [".", "USD", "notANumber"],
    ["12 apples", "USD", "notANumber"],
    ["5k", "ZMW", "notANumber"],
    ["5K", "ZMW", "notANumber"],
    ["50¢", "USD", "notANumber"],
    ["50p", "GBP", "notANumber"],
    ["1e3", "USD", "notANumber"],
    ["12²", "USD", "notANumber"],
    ["1½", "USD", "notANumber"],
    ["10-20", "USD", "notANumber"],
    ["10+20", "USD", "notANumber"],
    ["12 50", "USD", "invalidSeparators"],
    ["1.2.3", "USD", "invalidSeparators"],
    ["1,23.45", "USD", "invalidSeparators"],
    ["1,,5", "USD", "invalidSeparators"],
    ["€5", "USD", "otherCurrency"],
    ["CA$5", "USD", "otherCurrency"],
    ["5 eur", "USD", "otherCurrency"],
    ["10000000000", "USD", "tooLarge"],
    ["9".repeat(400), "USD", "tooLarge"],
  ])("refuses %j in %s as %s", (text, currency, errorCode) => {
    expect(parseAmount(text, currency, "en-US")).toEqual({ ok: false, errorCode });
  });
});

describe("properties", () => {
  const currencies = fc.constantFrom(...Object.keys(CURRENCIES));
  const locales = fc.constantFrom(...LOCALES);
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: MAX_AMOUNT }),
    fc.integer({ min: 1, max: 999_999 }),
    fc.integer({ min: 1, max: 9999 }).map((value) => value * 100),
  );

  it.each([formatAmount, formatEditableAmount])("inverts %p", (format) => {
    const property = fc.property(amounts, currencies, locales, (amount, currency, locale) => {
      const text = format(amount, currency, locale);

      expect(parseAmount(text, currency, locale)).toEqual({ ok: true, amount });
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it("returns a positive integer or an error code for any text", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0019.,  '-$€k٫٥/()") });
    const property = fc.property(texts, currencies, locales, (text, currency, locale) => {
      const result = parseAmount(text, currency, locale);

      return result.ok
        ? Number.isSafeInteger(result.amount) && result.amount > 0
        : "errorCode" in result;
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
