import type { College } from "./college";
import { createCollegeIndex, rankColleges, type SearchOptions } from "./collegeSearch";

/** Ranks the `addedColleges` that match `query` against the best of the directory's `matches`. */
export function mergeAddedColleges(
  matches: College[],
  addedColleges: College[],
  query: string,
  options: SearchOptions,
): College[] {
  if (addedColleges.length === 0) return matches;
  const index = createCollegeIndex([...matches.slice(0, 1), ...addedColleges]);
  return [...new Set([...rankColleges(index, query, options), ...matches])];
}
