import type { CollegeIndex } from "./collegeIndex";
import { toSearchWords } from "./searchWords";

const MIN_PART_LENGTH = 2;

/** Returns `query` with one space removed ("mc gill") or added ("iitbombay") to form known words. */
export function repairSpacing({ entryIndexesByWord }: CollegeIndex, query: string): string | null {
  const words = toSearchWords(query);
  const isKnown = (word: string) => entryIndexesByWord.has(word);
  const replaceWords = (index: number, count: number, replacement: string) =>
    [...words.slice(0, index), replacement, ...words.slice(index + count)].join(" ");

  for (const [index, word] of words.entries()) {
    const nextWord = words[index + 1];
    if (nextWord && isKnown(word + nextWord)) return replaceWords(index, 2, word + nextWord);
    if (isKnown(word)) continue;

    for (let length = MIN_PART_LENGTH; length <= word.length - MIN_PART_LENGTH; length++) {
      const parts = [word.slice(0, length), word.slice(length)];
      if (parts.every(isKnown)) return replaceWords(index, 1, parts.join(" "));
    }
  }
  return null;
}
