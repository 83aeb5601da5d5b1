import type { ApiError } from "@quadmate/common/api/ApiError";
import { useEffect, useEffectEvent, useState } from "react";
import { toApiError } from "../services/backend/apiErrors";
import { useCanReachServer } from "./useCanReachServer";

interface RequestState<Data> {
  /** Undefined until the request for the current key has succeeded. */
  data: Data | undefined;
  error: ApiError | null;
}

const INITIAL_STATE = { data: undefined, error: null };

/**
 * Runs a read-only request `delayMs` after `key` changes, and again when the connection changes.
 * A null `key` runs nothing. `retry` repeats the request and keeps its data meanwhile.
 */
export function useRequest<Data>(
  key: string | null,
  sendRequest: () => Promise<Data>,
  delayMs = 0,
): RequestState<Data> & { retry: () => void } {
  const canReachServer = useCanReachServer();
  const [state, setState] = useState<RequestState<Data> & { key?: string }>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  const sendLatestRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      sendLatestRequest().then(
        (data) => {
          if (isCurrent) setState({ key, data, error: null });
        },
        (error: unknown) => {
          if (isCurrent) setState({ key, data: undefined, error: toApiError(error) });
        },
      );
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attemptCount, canReachServer, delayMs, key]);

  function retry() {
    setState((previous) => ({ ...previous, error: null }));
    setAttemptCount((count) => count + 1);
  }

  const { data, error } = state.key === key ? state : INITIAL_STATE;
  return { data, error, retry };
}
