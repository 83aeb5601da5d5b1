import { getDeviceCurrency } from "./currencies";
import { searchCurrencies } from "./searchCurrencies";

it.each([
  ["EUR", "DE", "EUR"],
  [null, "IN", "INR"],
  ["BGN", "BG", "EUR"],
  ["SLL", "SL", "SLE"],
  ["XXX", null, "USD"],
])("resolves currencyCode %j and regionCode %j to %s", (currencyCode, regionCode, expected) => {
  expect(getDeviceCurrency(currencyCode, regionCode)).toBe(expected);
});

it.each(["jod", "Jordan", "dinar jord"])("finds JOD by %j", (query) => {
  expect(searchCurrencies(query, [])).toEqual(["JOD"]);
});

it("lists preferred currencies first", () => {
  expect(searchCurrencies("peso", ["MXN"])[0]).toBe("MXN");
});
