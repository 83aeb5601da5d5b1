import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { useIsConnected } from "../../hooks/useIsConnected";
import type { ConsoleListState } from "./useConsoleList";

interface ConsoleListProps<Row> extends Pick<
  FlashListProps<Row>,
  "data" | "renderItem" | "keyExtractor" | "ListHeaderComponent"
> {
  list: ConsoleListState<unknown>;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A list of the console with its loading, offline, error and empty states. */
export function ConsoleList<Row>({ list, skeleton, emptyState, ...props }: ConsoleListProps<Row>) {
  const { t } = useTranslation("moderation");
  const isConnected = useIsConnected();

  function renderPlaceholder() {
    if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
    if (list.items) return emptyState;
    if (isConnected) return skeleton;
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }

  return (
    <FlashList
      {...props}
      data={list.error ? [] : props.data}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        list.hasMore ? (
          <Button variant="link" label={t("loadMore")} onPress={list.loadMore} />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
