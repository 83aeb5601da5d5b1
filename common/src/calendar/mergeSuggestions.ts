const SEPARATOR_PATTERN = /[\s,:;/()[\]–-]+/;
const OUTER_SEPARATORS_PATTERN = /^[\s,:;/–-]+|[\s,:;/([–-]+$/g;

function listWords(name: string): string[] {
  return name.toLowerCase().split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Puts the items that share the most text with `name` first. */
export function sortBySimilarity<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item[] {
  const words = new Set(listWords(name));
  return items
    .map((item) => ({
      item,
      sharedText: listWords(item.name)
        .filter((word) => words.has(word))
        .join(""),
    }))
    .sort((left, right) => right.sharedText.length - left.sharedText.length)
    .map(({ item }) => item);
}

/** Returns the words that all names share: "GEO210 LEC" and "GEO210 PRA" give "GEO210". */
export function suggestMergedName(name: string, otherNames: readonly string[]): string {
  if (otherNames.length === 0) return name;
  const otherWordLists = otherNames.map(listWords);
  const isShared = (word: string) => otherWordLists.every((words) => words.includes(word));
  const sharedParts = name.split(" ").filter((part) => listWords(part).every(isShared));
  return sharedParts.join(" ").replace(OUTER_SEPARATORS_PATTERN, "") || name;
}
