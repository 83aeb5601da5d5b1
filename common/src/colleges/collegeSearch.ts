import type { College } from "./college";
import type { CollegeIndex, IndexEntry } from "./collegeIndex";
import { parseQuery, type QueryTerm } from "./queryTerms";
import { repairSpacing } from "./repairSpacing";
import { scoreEntry } from "./scoreEntry";

export { createCollegeIndex, type CollegeIndex } from "./collegeIndex";

export const COLLEGE_PAGE_SIZE = 30;

/** A match has at least this relevance, and at least this share of the best match's. */
const MIN_RELEVANCE = 0.5;
const MIN_RELATIVE_RELEVANCE = 0.75;
/** Bounds the work for a query such as "univ". Later matches follow in order of relevance. */
const MAX_SCORED_COUNT = 300;
const RELEVANCE_POINTS = 2;
const PREFERRED_COUNTRY_POINTS = 0.2;
const PREFERRED_COLLEGE_POINTS = 0.6;

export interface SearchOptions {
  /** Excludes every other country. */
  country?: string;
  preferredCountry?: string;
  /** The college of the student's e-mail domain. */
  preferredCollegeId?: string;
  pageIndex?: number;
}

interface Match {
  entry: IndexEntry;
  score: number;
}

function scorePreference(college: College, options: SearchOptions): number {
  if (college.id === options.preferredCollegeId) return PREFERRED_COLLEGE_POINTS;
  return college.country === options.preferredCountry ? PREFERRED_COUNTRY_POINTS : 0;
}

/** For each entry, the weighted share of the query that it contains anywhere, from 0 to 1. */
function calculateRelevances(index: CollegeIndex, terms: QueryTerm[]): number[] {
  const relevances = new Array<number>(index.entries.length).fill(terms.length === 0 ? 1 : 0);
  for (const { qualityByEntryIndex, weight } of terms) {
    qualityByEntryIndex.forEach((quality, entryIndex) => {
      relevances[entryIndex] = (relevances[entryIndex] ?? 0) + weight * quality;
    });
  }
  return relevances;
}

function findMatches(index: CollegeIndex, terms: QueryTerm[], options: SearchOptions): Match[] {
  const matches: (Match & { relevance: number })[] = [];
  let bestRelevance = 0;
  calculateRelevances(index, terms).forEach((relevance, entryIndex) => {
    if (relevance < MIN_RELEVANCE) return;
    const entry = index.entries[entryIndex];
    if (!entry || (options.country && entry.college.country !== options.country)) return;
    const score = RELEVANCE_POINTS * relevance + scorePreference(entry.college, options);
    matches.push({ entry, relevance, score });
    if (relevance > bestRelevance) bestRelevance = relevance;
  });
  return matches.filter(({ relevance }) => relevance >= bestRelevance * MIN_RELATIVE_RELEVANCE);
}

function compareMatches(left: Match, right: Match): number {
  return right.score - left.score;
}

function rankMatches(index: CollegeIndex, query: string, options: SearchOptions): College[] {
  const terms = parseQuery(index, query);
  const matches = findMatches(index, terms, options).sort(compareMatches);
  const scoredMatches = matches
    .splice(0, terms.length === 0 ? 0 : MAX_SCORED_COUNT)
    .map(({ entry, score }) => ({ entry, score: score + scoreEntry(entry, terms) }))
    .sort(compareMatches);
  return scoredMatches.concat(matches).map(({ entry }) => entry.college);
}

/** Returns every match, best first. A blank query matches every college. */
export function rankColleges(
  index: CollegeIndex,
  query: string,
  options: SearchOptions = {},
): College[] {
  const colleges = rankMatches(index, query, options);
  const repairedQuery = colleges.length === 0 ? repairSpacing(index, query) : null;
  return repairedQuery === null ? colleges : rankMatches(index, repairedQuery, options);
}

/** Returns one page of the matches, best first. */
export function searchColleges(
  index: CollegeIndex,
  query: string,
  options: SearchOptions = {},
): College[] {
  const startIndex = (options.pageIndex ?? 0) * COLLEGE_PAGE_SIZE;
  return rankColleges(index, query, options).slice(startIndex, startIndex + COLLEGE_PAGE_SIZE);
}
