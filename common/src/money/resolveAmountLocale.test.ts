import { parseAmount } from "./parseAmount";
import { resolveAmountLocale } from "./resolveAmountLocale";

it.each([
  ["en-IN", "."],
  ["fr-FR", ","],
  ["ar-JO", "٫"],
  ["fr-FR", null],
])("keeps languageTag %s with decimalSeparator %j", (languageTag, decimalSeparator) => {
  expect(resolveAmountLocale(languageTag, decimalSeparator)).toBe(languageTag);
});

it.each([
  ["en-GB", ","],
  ["de-DE", "."],
  ["fr-FR", "."],
])("overrides languageTag %s to read %j as the decimal separator", (languageTag, separator) => {
  const locale = resolveAmountLocale(languageTag, separator);

  expect(parseAmount(`1${separator}255`, "TND", locale)).toEqual({ ok: true, amount: 1255 });
});
