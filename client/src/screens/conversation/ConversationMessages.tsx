import type { Conversation } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import { getMessageFeed } from "../../services/chats/getMessageFeed";
import { ConversationIntro } from "../chats/ConversationIntro";
import { useMessageFeed } from "../chats/useMessageFeed";
import { MessageList } from "./MessageList";
import { MessageSkeleton } from "./MessageSkeleton";
import { useMessageRows } from "./useMessageRows";
import { useReadTracking } from "./useReadTracking";

const NO_MESSAGES: readonly Message[] = [];

export function ConversationMessages({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const feed = getMessageFeed(useSession(), conversation.id);
  const { messageWindow, error, retry, isLoadingOlder } = useMessageFeed(feed);
  const messages = messageWindow?.messages ?? NO_MESSAGES;
  const hasOlder = messageWindow?.hasOlder ?? false;
  const rows = useMessageRows(conversation, messages, hasOlder);
  useReadTracking(conversation.id, messages);
  useEffect(() => () => feed.releaseOlderPages(), [feed]);

  if (rows.length > 0 || hasOlder) {
    return (
      <MessageList
        conversation={conversation}
        rows={rows}
        hasOlder={hasOlder}
        isLoadingOlder={isLoadingOlder}
        loadOlderPage={() => feed.loadOlderPage()}
      />
    );
  }

  const isLoading = !messageWindow && conversation.lastMessage !== null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 p-4"
    >
      {isLoading ? (
        <LoadingFallback query={{ error, retry }}>
          <View className="grow justify-end">
            <MessageSkeleton />
          </View>
        </LoadingFallback>
      ) : (
        <>
          <ConversationIntro conversation={conversation} />
          <Text color="text-muted" className="text-center">
            {t("conversation.noMessages")}
          </Text>
        </>
      )}
    </ScrollView>
  );
}
