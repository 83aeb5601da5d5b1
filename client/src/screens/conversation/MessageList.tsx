import type { Conversation } from "@quadmate/common/chats/conversation";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { showErrorToast } from "../../components/feedback/showToast";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { FLOATING_SHADOW } from "../../theme/theme";
import { ConversationIntro } from "../chats/ConversationIntro";
import { MessageDetailsSheet } from "./MessageDetailsSheet";
import { MessageMenuSheet } from "./MessageMenuSheet";
import { MessageRow } from "./MessageRow";
import { useMessageScrolling, type PagedRows } from "./useMessageScrolling";

/** Starts at the newest message, follows new ones near the end, and holds still when paging back. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps extends PagedRows {
  conversation: Conversation;
  isLoadingOlder: boolean;
}

export function MessageList({ conversation, isLoadingOlder, ...pagedRows }: MessageListProps) {
  const { rows, hasOlder } = pagedRows;
  const { t } = useTranslation("chats");
  const canReachServer = useCanReachServer();
  const scrolling = useMessageScrolling(pagedRows);
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const [detailsMessageId, setDetailsMessageId] = useState<string | null>(null);
  const menuRow = rows.find(({ message }) => message.id === menuMessageId);
  const detailsRow = rows.find(({ message }) => message.id === detailsMessageId);
  const loadOlderPage = () => pagedRows.loadOlderPage().catch(showErrorToast);

  return (
    <>
      <FlashList
        ref={scrolling.listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            conversationId={conversation.id}
            isDirectChat={conversation.type === "dm"}
            isHighlighted={item.message.id === scrolling.highlightedId}
            onShowMenu={setMenuMessageId}
            onShowDetails={setDetailsMessageId}
            onShowOriginal={scrolling.scrollToMessage}
          />
        )}
        ListHeaderComponent={
          <View className="px-4">
            {hasOlder ? (
              <Button
                variant="link"
                label={t("conversation.loadOlder")}
                isLoading={isLoadingOlder}
                onPress={loadOlderPage}
              />
            ) : (
              <ConversationIntro conversation={conversation} />
            )}
          </View>
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={canReachServer ? loadOlderPage : undefined}
        onStartReachedThreshold={0.5}
        onScroll={scrolling.handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {scrolling.isFarFromEnd && (
        <View
          className="absolute bottom-3 right-4 rounded-full bg-surface-raised"
          style={FLOATING_SHADOW}
        >
          <IconButton
            icon="chevron-double-down"
            label={t("conversation.scrollToLatest")}
            onPress={scrolling.scrollToEnd}
          />
        </View>
      )}
      {menuRow && (
        <MessageMenuSheet
          conversation={conversation}
          row={menuRow}
          onShowDetails={() => setDetailsMessageId(menuMessageId)}
          onClose={() => setMenuMessageId(null)}
        />
      )}
      {detailsRow && (
        <MessageDetailsSheet
          conversationId={conversation.id}
          message={detailsRow.message}
          onClose={() => setDetailsMessageId(null)}
        />
      )}
    </>
  );
}
