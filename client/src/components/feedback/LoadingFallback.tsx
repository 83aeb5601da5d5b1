import type { ApiError } from "@quadmate/common/api/ApiError";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useIsConnected } from "../../hooks/useIsConnected";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";

interface LoadingFallbackProps {
  query: { error: ApiError | null; retry: () => void };
  offlineMessage?: string;
}

/** For a query without data: the lack of a connection, its error, or the skeleton in `children`. */
export function LoadingFallback({
  query,
  offlineMessage,
  children,
}: PropsWithChildren<LoadingFallbackProps>) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  if (!isConnected) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("states.offlineTitle")}
        message={offlineMessage ?? t("states.offlineMessage")}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.retry} /> : children;
}
