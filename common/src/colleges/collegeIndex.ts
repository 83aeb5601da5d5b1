import type { College } from "./college";
import { getCountrySearchText } from "./countries";
import { getInitials, normalizeText, splitWords } from "./searchWords";

/** Survives normalization, and is a word of its own when a line is split on spaces. */
const FIELD_SEPARATOR = " \t ";

export interface IndexEntry {
  college: College;
  /** Normalized fields: the name, each alias, then the city, country and domain label. */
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
  const { name, aliases, city = "", country } = college;
  const context = `${city} ${getCountrySearchText(country)} ${getDomainLabel(college)}`;
  return [name].concat(aliases, context).join(FIELD_SEPARATOR);
}

function appendValue<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function createCollegeIndex(colleges: College[]): CollegeIndex {
  // Without a JIT, normalizing one long string is much faster than normalizing each name.
  const lines = normalizeText(colleges.map(formatLine).join("\n")).split("\n");
  const entries = colleges.map((college, index) => ({ college, line: lines[index] ?? "" }));

  const entryIndexesByWord = new Map<string, number[]>();
  entries.forEach(({ line }, entryIndex) => {
    const words = line.split(" ");
    words.push(getInitials(words.slice(0, words.indexOf("\t"))));
    // An indexed loop is markedly faster than an iterator or a callback without a JIT.
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex];
      if (word && word !== "\t") appendValue(entryIndexesByWord, word, entryIndex);
    }
  });

  const wordsByFirstLetter = new Map<string, string[]>();
  const wordsByLastLetter = new Map<string, string[]>();
  for (const word of entryIndexesByWord.keys()) {
    appendValue(wordsByFirstLetter, word.slice(0, 1), word);
    appendValue(wordsByLastLetter, word.slice(-1), word);
  }
  return { entries, entryIndexesByWord, wordsByFirstLetter, wordsByLastLetter };
}
