/** The zero of each script. Its digits 1 to 9 are the code points that follow. */
const ZERO_DIGITS = "٠۰߀०০੦૦୦௦౦೦൦๐໐༠၀០᠐᱐꯰０";

const REPLACEMENTS = new Map<string, string>([
  ...[...ZERO_DIGITS].flatMap((zero) =>
    Array.from({ length: 10 }, (_, value): [string, string] => [
      String.fromCharCode(zero.charCodeAt(0) + value),
      String(value),
    ]),
  ),
  ["．", "."],
  ["。", "."],
  ["，", ","],
  ["،", ","],
  ["’", "'"],
  ["‘", "'"],
  ["−", "-"],
  ["–", "-"],
  ["—", "-"],
  ["－", "-"],
  ["＄", "$"],
  ["￥", "¥"],
  ["￦", "₩"],
  ["₨", "Rs"],
]);

/** Zero-width and text direction marks, which come along with pasted amounts. */
const INVISIBLE_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const NON_ASCII_PATTERN = /[^ -~]/g;

/**
 * Converts digits, spaces and punctuation to ASCII. Unicode normalisation is not used, because it
 * would turn "12²" into "122".
 */
export function normalizeNumerals(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, "")
    .replace(NON_ASCII_PATTERN, (character) =>
      character.trim() === "" ? " " : (REPLACEMENTS.get(character) ?? character),
    );
}
