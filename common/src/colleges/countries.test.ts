import colleges from "../../data/colleges.json";
import { COUNTRY_CODES, searchCountries } from "./countries";

it("names every country of the directory", () => {
  expect(colleges.filter(({ country }) => !COUNTRY_CODES.includes(country))).toEqual([]);
});

it.each([
  ["new z", "NZ"],
  ["turkiye", "TR"],
  ["USA", "US"],
])("finds %s", (query, countryCode) => {
  expect(searchCountries(query)).toEqual([countryCode]);
});
