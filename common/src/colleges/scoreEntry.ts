import { getDomainLabel, listNames, type IndexEntry } from "./collegeIndex";
import type { QueryTerm } from "./queryTerms";
import { STOP_WORDS } from "./searchWords";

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
  /** The directory has no popularity, but better-known colleges have more aliases. */
  alias: 0.002,
};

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

/** Scores how closely `terms` spell one of the entry's names, from 0 to about 1. */
export function scoreEntry(entry: IndexEntry, terms: QueryTerm[]): number {
  const names = listNames(entry);
  const nameScores = names.map(
    (words, nameIndex) => scoreName(words, terms) + (nameIndex === 0 ? POINTS.primaryName : 0),
  );
  const isDomainMatch = terms.length === 1 && terms[0]?.text === getDomainLabel(entry.college);
  return (
    Math.max(...nameScores) + (isDomainMatch ? POINTS.domain : 0) + names.length * POINTS.alias
  );
}
