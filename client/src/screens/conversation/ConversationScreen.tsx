import type { Conversation } from "@quadmate/common/chats/conversation";
import type { Message } from "@quadmate/common/chats/message";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { getChatStore } from "../../services/chats/chatStore";
import { ConversationIntro } from "../chats/ConversationIntro";
import { ConversationLoader } from "../chats/ConversationLoader";
import { ConversationFooter } from "./ConversationFooter";
import { ConversationHeader } from "./ConversationHeader";
import { MessageList } from "./MessageList";
import { MessageSkeleton } from "./MessageSkeleton";
import { useMessageFeed } from "./useMessageFeed";
import { useMessageRows } from "./useMessageRows";
import { useReadTracking } from "./useReadTracking";

const NO_MESSAGES: readonly Message[] = [];

export function ConversationScreen({ route }: ScreenProps<"Conversation">) {
  return (
    <ConversationLoader conversationId={route.params.conversationId} skeleton={<MessageSkeleton />}>
      {(conversation) => <LoadedConversation key={conversation.id} conversation={conversation} />}
    </ConversationLoader>
  );
}

function LoadedConversation({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const chatStore = getChatStore(useSession());

  useFocusEffect(
    useCallback(() => {
      chatStore.setState({ openConversationId: conversation.id });
      return () => chatStore.setState({ openConversationId: null });
    }, [chatStore, conversation.id]),
  );

  return (
    <Screen title={<ConversationHeader conversation={conversation} />}>
      {conversation.type === "lecture" && (
        <Text variant="caption" color="text-muted" className="px-3 pb-2 text-center">
          {t("conversation.audience.lecture")}
        </Text>
      )}
      <StatusBanner offlineMessage={t("offlineMessage")} />
      <View className="flex-1">
        <ConversationMessages conversation={conversation} />
      </View>
      <ConversationFooter conversation={conversation} />
    </Screen>
  );
}

function ConversationMessages({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const { messageWindow, error, retry, isLoadingOlder, loadOlderPage } = useMessageFeed(
    conversation.id,
  );
  const messages = messageWindow?.messages ?? NO_MESSAGES;
  const hasOlder = messageWindow?.hasOlder ?? false;
  const rows = useMessageRows(conversation, messages, hasOlder);
  useReadTracking(conversation.id, messages);

  function renderEmptyState() {
    if (messageWindow || !conversation.lastMessage) {
      return (
        <>
          <ConversationIntro conversation={conversation} />
          <Text color="text-muted" className="text-center">
            {t("conversation.noMessages")}
          </Text>
        </>
      );
    }
    return (
      <LoadingFallback query={{ error, retry }}>
        <MessageSkeleton />
      </LoadingFallback>
    );
  }

  if (rows.length === 0 && !hasOlder) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-6 p-4"
      >
        {renderEmptyState()}
      </ScrollView>
    );
  }
  return (
    <MessageList
      conversation={conversation}
      rows={rows}
      hasOlder={hasOlder}
      isLoadingOlder={isLoadingOlder}
      loadOlderPage={loadOlderPage}
    />
  );
}
