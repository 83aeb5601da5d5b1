import type { College } from "./college";
import { getDomainLabel, listNames, type IndexEntry } from "./collegeIndex";
import type { QueryTerm } from "./queryTerms";
import { STOP_WORDS, toSearchWords } from "./searchWords";

const POINTS = {
  /** Scaled by the share of the query that is found in one name. */
  queryCoverage: 0.3,
  /** Scaled by the share of that name that the query covers. */
  nameCoverage: 0.4,
  /** Scaled by the share of the query with which that name starts. */
  wordOrder: 0.2,
  /** The name is the college's own, not an alias. */
  primaryName: 0.08,
  /** Decides between colleges that share an acronym. */
  domain: 0.05,
  /** A label under `.edu` is unique worldwide; `ucsd.edu.do` only shares it. */
  eduDomain: 0.005,
  /** Deducted from a short name, so that a name as written ranks first. */
  shortName: 0.03,
  /** The directory has no popularity, but better-known colleges have more aliases. */
  alias: 0.002,
};

const OMITTED_WORD_PATTERN = /^(universi|deemed$)/;

function getQueryCoverage(words: string[], terms: QueryTerm[]): number {
  return terms.reduce((sum, { qualityByWord, weight }) => {
    const quality = words.reduce((best, word) => Math.max(best, qualityByWord.get(word) ?? 0), 0);
    return sum + weight * quality;
  }, 0);
}

function getNameCoverage(words: string[], terms: QueryTerm[]): number {
  const unmatchedWords = words.filter((word) => !STOP_WORDS.has(word));
  const wordCount = unmatchedWords.length;
  for (const { qualityByWord } of terms) {
    const wordIndex = unmatchedWords.findIndex((word) => qualityByWord.has(word));
    if (wordIndex >= 0) unmatchedWords.splice(wordIndex, 1);
  }
  return wordCount === 0 ? 0 : 1 - unmatchedWords.length / wordCount;
}

function getLeadingShare(words: string[], terms: QueryTerm[]): number {
  const mismatchIndex = terms.findIndex(
    ({ qualityByWord }, index) => !qualityByWord.has(words[index] ?? ""),
  );
  return mismatchIndex < 0 ? 1 : mismatchIndex / terms.length;
}

function scoreName(words: string[], terms: QueryTerm[]): number {
  const queryCoverage = getQueryCoverage(words, terms);
  if (queryCoverage === 0) return 0;
  return (
    POINTS.queryCoverage * queryCoverage +
    POINTS.nameCoverage * getNameCoverage(words, terms) * Math.sqrt(queryCoverage) +
    POINTS.wordOrder * getLeadingShare(words, terms)
  );
}

/** Students say "Toronto" for the University of Toronto, and add the city to tell campuses apart. */
function createShortName(words: string[], typedCityWords: string[]): string[] {
  const keptWords = words.filter(
    (word) => !STOP_WORDS.has(word) && !OMITTED_WORD_PATTERN.test(word),
  );
  return keptWords.concat(typedCityWords.filter((word) => !keptWords.includes(word)));
}

function scoreDomain(college: College, terms: QueryTerm[]): number {
  const label = getDomainLabel(college);
  if (terms.length !== 1 || terms[0]?.text !== label) return 0;
  return POINTS.domain + (college.domains?.[0] === `${label}.edu` ? POINTS.eduDomain : 0);
}

/** Scores how closely `terms` spell one of the entry's names, from 0 to about 1. */
export function scoreEntry(entry: IndexEntry, terms: QueryTerm[]): number {
  const names = listNames(entry);
  const typedCityWords = toSearchWords(entry.college.city ?? "").filter((word) =>
    terms.some(({ text }) => text === word),
  );
  const nameScores = names.map((words, nameIndex) => {
    const shortNameScore =
      scoreName(createShortName(words, typedCityWords), terms) - POINTS.shortName;
    return (
      Math.max(scoreName(words, terms), shortNameScore) + (nameIndex === 0 ? POINTS.primaryName : 0)
    );
  });
  return Math.max(...nameScores) + scoreDomain(entry.college, terms) + names.length * POINTS.alias;
}
