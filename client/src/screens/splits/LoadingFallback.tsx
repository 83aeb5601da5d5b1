import { ApiError } from "@quadmate/common/api/ApiError";
import type { PropsWithChildren } from "react";
import { ErrorState } from "../../components/feedback/ErrorState";
import { useIsConnected } from "../../hooks/useIsConnected";

const OFFLINE_ERROR = new ApiError("unreachable", "the device is offline and nothing is cached");

export interface QueryStatus {
  error: ApiError | null;
  retry: () => void;
}

/** For a query without data: its error, the lack of a connection, or the skeleton in `children`. */
export function LoadingFallback({ query, children }: PropsWithChildren<{ query: QueryStatus }>) {
  const isConnected = useIsConnected();
  if (!query.error && isConnected) return children;
  return <ErrorState error={query.error ?? OFFLINE_ERROR} onRetry={query.retry} />;
}
