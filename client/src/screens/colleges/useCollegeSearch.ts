import { rankColleges } from "@quadmate/common/colleges/collegeSearch";
import { mergeAddedColleges } from "@quadmate/common/colleges/mergeAddedColleges";
import { useDeferredValue, useMemo } from "react";
import { useAddedColleges } from "./useAddedColleges";
import type { CollegeDirectory } from "./useCollegeDirectory";
import { usePhoneCountry } from "./usePhoneCountry";

/** Searches the directory on the device, and the colleges that students added on the server. */
export function useCollegeSearch(
  directory: CollegeDirectory,
  typedQuery: string,
  country: string | undefined,
) {
  const query = useDeferredValue(typedQuery);
  const preferredCountry = usePhoneCountry();
  const addedSearch = useAddedColleges(query, country);

  const colleges = useMemo(() => {
    const options = { country, preferredCountry, preferredCollegeId: directory.emailCollegeId };
    const matches = rankColleges(directory.index, query, options);
    return mergeAddedColleges(matches, addedSearch.colleges, query, options);
  }, [addedSearch.colleges, country, directory, preferredCountry, query]);

  return { colleges, addedSearch };
}
