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

/** Returns the codes of the countries in which every word of `query` starts a word. */
export function searchCountries(query: string): string[] {
  const queryWords = toSearchWords(query);
  return COUNTRY_CODES.filter((countryCode) => {
    const words = toSearchWords(getCountrySearchText(countryCode));
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}
