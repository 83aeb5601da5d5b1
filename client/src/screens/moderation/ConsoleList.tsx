import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { VirtualList } from "../../components/lists/VirtualList";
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

  function renderPlaceholder() {
    if (list.items && !list.error) return emptyState;
    return (
      <LoadingFallback query={list} offlineMessage={t("offline.message")}>
        {skeleton}
      </LoadingFallback>
    );
  }

  return (
    <VirtualList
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
