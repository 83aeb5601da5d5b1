import { formatAmount, formatEditableAmount, getCurrencySymbol } from "./formatAmount";

it.each([
  [84_000, "INR", "en-IN", "₹840"],
  [10_000_050, "INR", "en-IN", "₹1,00,000.50"],
  [123_456, "EUR", "de-DE", "1.234,56\u00a0€"],
  [103, "JPY", "en-US", "¥103"],
  [1250, "JOD", "en-US", "JOD\u00a01.250"],
])("formats %d %s in %s as %j", (amount, currency, locale, expected) => {
  expect(formatAmount(amount, currency, locale)).toBe(expected);
});

it("uses the ISO 4217 minor unit where Intl has another", () => {
  expect(formatAmount(1500, "IQD", "en-US")).toBe("IQD\u00a01.500");
});

it("formats an editable amount with the locale's decimal separator and no grouping", () => {
  expect(formatEditableAmount(123_450, "EUR", "de-DE")).toBe("1234,50");
});

it("finds a symbol that follows non-Latin digits", () => {
  expect(getCurrencySymbol("BDT", "bn-BD")).toBe("৳");
});
