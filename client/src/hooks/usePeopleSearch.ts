import type { ApiError } from "@quadmate/common/api/ApiError";
import { matchesName } from "@quadmate/common/people/nameSearch";
import type { Profile } from "@quadmate/common/people/profile";
import { useMemo, useState } from "react";
import { useSession } from "../providers/SessionProvider";
import { getProfileCache } from "../services/people/ProfileCache";
import { useHiddenUserIds } from "./useHiddenUsers";
import { useRequest } from "./useRequest";

const DEBOUNCE_DELAY_MS = 300;

interface PeopleSearch {
  /** Undefined while there is nothing to show yet. */
  profiles: Profile[] | undefined;
  error: ApiError | null;
  retry: () => void;
}

/**
 * Finds people at the user's college and among those the user chats with; an empty `query` gives
 * suggestions. Until the server answers, the previous results are narrowed on the device.
 */
export function usePeopleSearch(query: string, isEnabled = true): PeopleSearch {
  const session = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const [previousResults, setPreviousResults] = useState<Profile[]>([]);
  const trimmedQuery = query.trim();

  async function searchPeople(): Promise<Profile[]> {
    const results = await session.backend.callApi("searchPeople", { query: trimmedQuery });
    getProfileCache(session).addProfiles(results);
    setPreviousResults(results);
    return results;
  }

  const { data, error, retry } = useRequest(
    isEnabled ? trimmedQuery : null,
    searchPeople,
    trimmedQuery === "" ? 0 : DEBOUNCE_DELAY_MS,
  );

  const profiles = useMemo(() => {
    if (!isEnabled) return undefined;
    const matches = (data ?? previousResults).filter(
      ({ id, displayName }) => !hiddenUserIds.has(id) && matchesName(displayName, trimmedQuery),
    );
    return data || matches.length > 0 ? matches : undefined;
  }, [data, hiddenUserIds, isEnabled, previousResults, trimmedQuery]);

  return { profiles, error, retry };
}
