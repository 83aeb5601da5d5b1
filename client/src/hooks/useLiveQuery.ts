import type { ApiError } from "@quadmate/common/api/ApiError";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useIsForeground } from "../providers/ServicesProvider";
import { useSession } from "../providers/SessionProvider";
import type { LiveQuery } from "../services/queries/liveQuery";
import { watchCachedQuery } from "../services/queries/watchCachedQuery";

interface QueryState<Data> {
  /** Undefined until the cache or the server has answered. */
  data: Data | undefined;
  isFromCache: boolean;
  error: ApiError | null;
}

export interface LiveQueryResult<Data> extends QueryState<Data> {
  retry: () => void;
}

const INITIAL_STATE = { data: undefined, isFromCache: false, error: null };

/**
 * Follows `query`, which may be a new object on every render: only its `key` is compared.
 * In the background, and while `isEnabled` is false, the listener stops and the data stays.
 */
export function useLiveQuery<Data>(
  query: LiveQuery<Data> | null,
  isEnabled = true,
): LiveQueryResult<Data> {
  const session = useSession();
  const isAuthenticated = useStore(session.state, (state) => state.authStatus === "valid");
  const isListening = useIsForeground() && isEnabled;
  const [state, setState] = useState<QueryState<Data> & { resultKey?: string }>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  const resultKey = query?.cacheKey ?? query?.key;

  const startWatching = useEffectEvent(() => {
    if (!query) return;
    // Without a token the rules would deny the query, so only its cache is read.
    const source = isAuthenticated ? query : { ...query, subscribe: () => () => undefined };
    return watchCachedQuery(
      session.storage,
      source,
      (data, isFromCache) => setState({ resultKey, data, isFromCache, error: null }),
      (error) =>
        setState((previous) => {
          const keepsData = previous.resultKey === resultKey && error.reason !== "forbidden";
          return { ...(keepsData ? previous : INITIAL_STATE), resultKey, error };
        }),
    );
  });

  useEffect(() => {
    if (isListening) return startWatching();
  }, [query?.key, isListening, isAuthenticated, attemptCount]);

  function retry() {
    setState((previous) => ({ ...previous, error: null }));
    setAttemptCount(attemptCount + 1);
  }

  const { data, isFromCache, error } = state.resultKey === resultKey ? state : INITIAL_STATE;
  return { data, isFromCache, error, retry };
}
