import { foldText } from "../text/foldText";

const MAX_KEY_LENGTH = 12;

/** Chinese, Japanese and Korean names have no spaces, so each syllable counts as a word. */
const SYLLABLE_STARTS = /[\u1100-\u115f\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]/g;
const WORDS = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function splitWords(text: string): string[] {
  return foldText(text).replace(SYLLABLE_STARTS, " $&").match(WORDS) ?? [];
}

/** The name from each word on: "Mary O’Brien" gives "maryobrien", "obrien" and "brien". */
function listSuffixes(name: string): string[] {
  return splitWords(name).map((_, index, words) => words.slice(index).join(""));
}

function truncateKey(text: string, length = MAX_KEY_LENGTH): string {
  return [...text].slice(0, length).join("");
}

/** Whether every word of `query` starts a word of `name`, ignoring accents and case. */
export function matchesName(name: string, query: string): boolean {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return name.includes(query.trim());
  const suffixes = listSuffixes(name);
  return queryWords.every((word) => suffixes.some((suffix) => suffix.startsWith(word)));
}

/** The prefixes under which `name` is indexed. The empty key serves the empty query. */
export function listIndexKeys(name: string): string[] {
  const prefixes = listSuffixes(name).flatMap((suffix) =>
    Array.from({ length: MAX_KEY_LENGTH }, (_, index) => truncateKey(suffix, index + 1)),
  );
  return [...new Set(["", ...prefixes])];
}

/**
 * The keys to look up for `query`: its words joined, which is the most selective, and its longest
 * word, which also finds a name typed in another order.
 */
export function listLookupKeys(query: string): string[] {
  const words = splitWords(query);
  const [longestWord = ""] = [...words].sort((left, right) => right.length - left.length);
  return [...new Set([truncateKey(words.join("")), truncateKey(longestWord)])];
}
