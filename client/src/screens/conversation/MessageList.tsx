import { isPeerDeleted, type Conversation } from "@quadmate/common/chats/conversation";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { showErrorToast } from "../../components/feedback/showToast";
import { VirtualList, type VirtualListRef } from "../../components/lists/VirtualList";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { isDelivered, type MessageRowData } from "../../services/chats/buildMessageRows";
import { FLOATING_SHADOW } from "../../theme/theme";
import { ConversationIntro } from "../chats/ConversationIntro";
import { MessageDetailsSheet } from "./MessageDetailsSheet";
import { MessageMenuSheet } from "./MessageMenuSheet";
import { MessageRow } from "./MessageRow";
import { useEndAnchor } from "./useEndAnchor";
import { useMessageHighlight, type PagedRows } from "./useMessageHighlight";

interface MessageListProps extends PagedRows {
  conversation: Conversation;
  isLoadingOlder: boolean;
}

export function MessageList({ conversation, isLoadingOlder, ...pagedRows }: MessageListProps) {
  const { rows, hasOlder } = pagedRows;
  const { t } = useTranslation("chats");
  const canReachServer = useCanReachServer();
  const canWrite = !useIsSuspended() && !isPeerDeleted(conversation);
  const listRef = useRef<VirtualListRef<MessageRowData>>(null);
  const endAnchor = useEndAnchor(listRef, rows.at(-1));
  const { highlightedId, highlightMessage } = useMessageHighlight(
    listRef,
    pagedRows,
    endAnchor.releaseAnchor,
  );
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const [detailsMessageId, setDetailsMessageId] = useState<string | null>(null);
  const menuRow = rows.find(({ message }) => message.id === menuMessageId && !message.removed);
  const detailsRow = rows.find(({ message }) => message.id === detailsMessageId);
  const loadOlderPage = () => pagedRows.loadOlderPage().catch(showErrorToast);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && !hasOlder && <ConversationIntro conversation={conversation} />}
            <MessageRow
              {...item}
              conversationId={conversation.id}
              isDirectChat={conversation.type === "dm"}
              canRespond={canWrite && isDelivered(item) && !item.message.removed}
              isHighlighted={item.message.id === highlightedId}
              onShowMenu={setMenuMessageId}
              onShowDetails={setDetailsMessageId}
              onShowOriginal={highlightMessage}
            />
          </>
        )}
        // The list does not compensate for a header that changes height, so it is fixed.
        ListHeaderComponent={
          <View className="h-14 justify-center">
            {hasOlder && (
              <Button
                variant="link"
                label={t("conversation.loadOlder")}
                isLoading={isLoadingOlder}
                onPress={loadOlderPage}
              />
            )}
          </View>
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={canReachServer ? loadOlderPage : undefined}
        onStartReachedThreshold={0.5}
        {...endAnchor.listProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {endAnchor.isFarFromEnd && (
        <View
          className="absolute bottom-3 right-4 rounded-full bg-surface-raised"
          style={FLOATING_SHADOW}
        >
          <IconButton
            icon="chevron-double-down"
            label={t("conversation.scrollToLatest")}
            onPress={endAnchor.scrollToEnd}
          />
        </View>
      )}
      {menuRow && (
        <MessageMenuSheet
          conversationId={conversation.id}
          row={menuRow}
          canRespond={canWrite && isDelivered(menuRow)}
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
