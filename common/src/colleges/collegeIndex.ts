import { groupBy } from "../collections/groupBy";
import type { College } from "./college";
import { getCountrySearchText } from "./countries";
import { getInitials, normalizeText, splitWords, toSearchWords } from "./searchWords";

/** Survives normalization, and is a word of its own when a line is split on spaces. */
const FIELD_SEPARATOR = " \t ";

export interface IndexEntry {
  college: College;
  /** Normalized fields: the name, each alias, then the city and domain label. */
  line: string;
}

export interface CollegeIndex {
  entries: IndexEntry[];
  entryIndexesByWord: Map<string, number[]>;
  wordsByFirstLetter: Map<string, string[]>;
  wordsByLastLetter: Map<string, string[]>;
}

/** Returns "mit" for mit.edu. */
export function getDomainLabel({ domains }: College): string {
  const domain = domains?.[0] ?? "";
  return domain.slice(0, domain.indexOf("."));
}

/** Returns the words of the name, then of each alias. */
export function listNames({ line }: IndexEntry): string[][] {
  return line.split(FIELD_SEPARATOR).slice(0, -1).map(splitWords);
}

function formatLine(college: College): string {
  const { name, aliases, city = "" } = college;
  return [name].concat(aliases, `${city} ${getDomainLabel(college)}`).join(FIELD_SEPARATOR);
}

function indexLineWords(lines: string[]): Map<string, number[]> {
  const entryIndexesByWord = new Map<string, number[]>();
  lines.forEach((line, entryIndex) => {
    const words = line.split(" ");
    words.push(getInitials(words.slice(0, words.indexOf("\t"))));
    // An indexed loop is markedly faster than an iterator or a callback without a JIT.
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex];
      if (!word || word === "\t") continue;
      const entryIndexes = entryIndexesByWord.get(word);
      if (entryIndexes) entryIndexes.push(entryIndex);
      else entryIndexesByWord.set(word, [entryIndex]);
    }
  });
  return entryIndexesByWord;
}

/** Normalizes and indexes each country's name once, not once for each of its colleges. */
function addCountryWords(entryIndexesByWord: Map<string, number[]>, colleges: College[]): void {
  const entryIndexesByCountry = groupBy(
    [...colleges.keys()],
    (index) => colleges[index]?.country ?? "",
  );
  for (const [country, entryIndexes] of entryIndexesByCountry) {
    for (const word of toSearchWords(getCountrySearchText(country))) {
      entryIndexesByWord.set(word, entryIndexes.concat(entryIndexesByWord.get(word) ?? []));
    }
  }
}

export function createCollegeIndex(colleges: College[]): CollegeIndex {
  // Without a JIT, normalizing one long string is much faster than normalizing each name.
  const lines = normalizeText(colleges.map(formatLine).join("\n")).split("\n");
  const entryIndexesByWord = indexLineWords(lines);
  addCountryWords(entryIndexesByWord, colleges);

  const words = [...entryIndexesByWord.keys()];
  return {
    entries: colleges.map((college, index) => ({ college, line: lines[index] ?? "" })),
    entryIndexesByWord,
    wordsByFirstLetter: groupBy(words, (word) => word.charAt(0)),
    wordsByLastLetter: groupBy(words, (word) => word.slice(-1)),
  };
}
