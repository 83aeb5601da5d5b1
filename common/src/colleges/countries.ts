import { z } from "zod";
import countryNames from "../../data/countries.json";
import { toSearchWords } from "./searchWords";

const COUNTRY_NAMES = new Map(Object.entries(countryNames));

const OTHER_NAMES: Record<string, string> = {
  AE: "UAE",
  CI: "Ivory Coast",
  CZ: "Czech Republic",
  GB: "UK Britain",
  NL: "Holland",
  TR: "Turkey",
  US: "USA",
};

/** Sorted by English name. */
export const COUNTRY_CODES = [...COUNTRY_NAMES.keys()];

export const countryCodeSchema = z.enum(COUNTRY_CODES);

export function getCountryName(countryCode: string): string {
  return COUNTRY_NAMES.get(countryCode) ?? countryCode;
}

export function getCountrySearchText(countryCode: string): string {
  const name = getCountryName(countryCode);
  return countryCode in OTHER_NAMES ? `${name} ${OTHER_NAMES[countryCode]}` : name;
}

/** Whether every word of `query` starts a word of `name`. */
export function matchesAreaName(name: string, query: string): boolean {
  const words = toSearchWords(name);
  return toSearchWords(query).every((queryWord) =>
    words.some((word) => word.startsWith(queryWord)),
  );
}

/** Returns the codes of the countries that have a name that matches `query`. */
export function searchCountries(query: string): string[] {
  return COUNTRY_CODES.filter((countryCode) =>
    matchesAreaName(getCountrySearchText(countryCode), query),
  );
}
