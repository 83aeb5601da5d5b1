import { selectSearchKey } from "@quadmate/common/colleges/addedCollege";
import type { College } from "@quadmate/common/colleges/college";
import { useEffect, useState } from "react";
import { useIsOnline, useServices } from "../../providers/ServicesProvider";
import { fetchAddedColleges } from "../../services/colleges/fetchAddedColleges";

const DEBOUNCE_DELAY_MS = 250;

interface AddedColleges {
  colleges: College[];
  hasFailed: boolean;
  searchKey: string | null;
}

const EMPTY_RESULT: AddedColleges = { colleges: [], hasFailed: false, searchKey: null };

/** Fetches the colleges that students added and that may match `query`. */
export function useAddedColleges(query: string, country: string | undefined) {
  const { firestore } = useServices().backend;
  const isOnline = useIsOnline();
  const searchKey = isOnline ? selectSearchKey(query) : null;
  const [latestResult, setLatestResult] = useState(EMPTY_RESULT);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (searchKey === null) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      fetchAddedColleges(firestore, searchKey, country).then(
        (colleges) => isCurrent && setLatestResult({ searchKey, colleges, hasFailed: false }),
        () => isCurrent && setLatestResult({ searchKey, colleges: [], hasFailed: true }),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attemptCount, country, firestore, searchKey]);

  const result = searchKey === null ? EMPTY_RESULT : latestResult;
  return {
    colleges: result.colleges,
    isLoading: result.searchKey !== searchKey,
    hasFailed: result.hasFailed,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
