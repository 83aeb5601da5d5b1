import { foldText } from "../text/foldText";

const APOSTROPHES = /['`‘’ʻʼ]/g;
const PUNCTUATION = /[!-/:-@[-_{-~\u00a1-\u00bf\u2010-\u2027\u3001-\u3003\u30fb]/g;
const SPACES_BETWEEN_INITIALS = / (?<=\b[a-z] ) *(?=[a-z]\b)/g;

/** Words that people add, omit or translate freely. */
export const STOP_WORDS = new Set(
  "of the and at in for de del des di do da du der la le fur und et".split(" "),
);

/** Turns "B.M.S. Collège" into "bms  college". Tabs, newlines and repeated spaces remain. */
export function normalizeText(text: string): string {
  return foldText(text)
    .replace(APOSTROPHES, "")
    .replace(PUNCTUATION, " ")
    .replaceAll(" and ", " ")
    .replace(SPACES_BETWEEN_INITIALS, "");
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(" ").filter(Boolean);
}

/** Splits typed text. Emoji are dropped, so that no word prefix ends inside a surrogate pair. */
export function toSearchWords(text: string): string[] {
  return splitWords(normalizeText(text).replace(/[\s\ud800-\udfff]/g, " "));
}

export function getInitials(words: string[]): string {
  return words.reduce(
    (initials, word) => initials + (STOP_WORDS.has(word) ? "" : word.charAt(0)),
    "",
  );
}

/** Equal for spellings that differ only in case, accents, spacing or punctuation. */
export function toComparisonKey(text: string): string {
  return toSearchWords(text).join("");
}
