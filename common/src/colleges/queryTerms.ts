import type { CollegeIndex } from "./collegeIndex";
import { isWithinOneTypo } from "./isWithinOneTypo";
import { STOP_WORDS, toSearchWords } from "./searchWords";

/** One word of a query, and what it matches. A quality is from 0 (no match) to 1 (exact). */
export interface QueryTerm {
  text: string;
  qualityByWord: Map<string, number>;
  qualityByEntryIndex: Map<number, number>;
  /** The term's share of the query, larger for a rarer term. The shares sum to 1. */
  weight: number;
}

const QUALITY = {
  exact: 1,
  synonym: 0.95,
  prefix: 0.85,
  typo: 0.65,
  prefixWithTypo: 0.6,
  /** The typed word is itself in the directory, as "kiit" is beside "iit". */
  unlikelyTypo: 0.45,
};
const MIN_TYPO_LENGTH = 4;
const MAX_TERM_COUNT = 16;
const STOP_WORD_RARITY = 0.1;

/** Chinese, Japanese, Korean and Thai names have no spaces, so a term can start anywhere in one. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/;

/** Abbreviations that are not a prefix of their word, and cities with two names in use. */
const SYNONYMS = [
  ["engg", "engineering"],
  ["govt", "government"],
  ["mgmt", "management"],
  ["intl", "international"],
  ["natl", "national"],
  ["clg", "college"],
  ["st", "saint"],
  ["mt", "mount"],
  ["ft", "fort"],
  ["bangalore", "bengaluru"],
  ["bombay", "mumbai"],
  ["calcutta", "kolkata"],
  ["gurgaon", "gurugram"],
  ["madras", "chennai"],
  ["mysore", "mysuru"],
  ["trichy", "tiruchirappalli"],
  ["trivandrum", "thiruvananthapuram"],
  ["vizag", "visakhapatnam"],
];

function matchWords(index: CollegeIndex, text: string): Map<string, number> {
  const qualityByWord = new Map<string, number>();
  const similarWords = index.wordsByFirstLetter.get(text.slice(0, 1)) ?? [];

  // Matches are added in ascending quality, so each word keeps its best.
  function addMatches(words: string[], quality: number, isMatch: (word: string) => boolean) {
    for (const word of words.filter(isMatch)) qualityByWord.set(word, quality);
  }

  if (UNSPACED_SCRIPT.test(text)) {
    addMatches([...index.entryIndexesByWord.keys()], QUALITY.prefix, (word) => word.includes(text));
  } else if (text.length >= MIN_TYPO_LENGTH) {
    // One typo leaves the first or the last letter intact.
    const words = similarWords.concat(index.wordsByLastLetter.get(text.slice(-1)) ?? []);
    const quality = index.entryIndexesByWord.has(text) ? QUALITY.unlikelyTypo : QUALITY.typo;
    addMatches(words, quality, (word) => isWithinOneTypo(text, word));
  }
  addMatches(similarWords, QUALITY.prefix, (word) => word.startsWith(text));
  for (const word of SYNONYMS.find((forms) => forms.includes(text)) ?? []) {
    qualityByWord.set(word, QUALITY.synonym);
  }
  if (qualityByWord.size === 0 && text.length > MIN_TYPO_LENGTH) {
    addMatches(similarWords, QUALITY.prefixWithTypo, (word) =>
      [-1, 0, 1].some((offset) => isWithinOneTypo(text, word.slice(0, text.length + offset))),
    );
  }
  return qualityByWord.set(text, QUALITY.exact);
}

function matchTerm(index: CollegeIndex, text: string) {
  const qualityByWord = matchWords(index, text);
  const qualityByEntryIndex = new Map<number, number>();
  qualityByWord.forEach((quality, word) => {
    index.entryIndexesByWord.get(word)?.forEach((entryIndex) => {
      const previousQuality = qualityByEntryIndex.get(entryIndex) ?? 0;
      if (quality > previousQuality) qualityByEntryIndex.set(entryIndex, quality);
    });
  });

  const rarity = STOP_WORDS.has(text)
    ? STOP_WORD_RARITY
    : Math.log(1 + index.entries.length / (1 + qualityByEntryIndex.size));
  return { text, qualityByWord, qualityByEntryIndex, rarity };
}

export function parseQuery(index: CollegeIndex, query: string): QueryTerm[] {
  const words = toSearchWords(query).slice(0, MAX_TERM_COUNT);
  const terms = words.map((text) => matchTerm(index, text));
  const totalRarity = terms.reduce((sum, { rarity }) => sum + rarity, 0);
  return terms.map(({ rarity, ...term }) => ({ ...term, weight: rarity / totalRarity }));
}
