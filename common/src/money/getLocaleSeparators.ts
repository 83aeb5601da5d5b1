import { normalizeNumerals } from "../text/normalizeNumerals";

const ARABIC_DECIMAL_SEPARATOR = "٫";
const ARABIC_GROUP_SEPARATOR = "٬";

interface Separators {
  decimal: string;
  group: string;
}

const separatorsByLocale = new Map<string, Separators>();

/** Reads them from a formatted number, because Hermes has no `formatToParts` on iOS. */
function readLocaleSeparators(locale: string): Separators {
  const sample = normalizeNumerals(new Intl.NumberFormat(locale).format(123_456.7));
  const separators = sample
    .replace(ARABIC_GROUP_SEPARATOR, ",")
    .replace(ARABIC_DECIMAL_SEPARATOR, ".")
    .replace(/\d/g, "");
  return { group: separators.slice(-2, -1), decimal: separators.slice(-1) };
}

/** Returns the separators of `locale` as ASCII characters. */
export function getLocaleSeparators(locale: string): Separators {
  const separators = separatorsByLocale.get(locale) ?? readLocaleSeparators(locale);
  separatorsByLocale.set(locale, separators);
  return separators;
}
