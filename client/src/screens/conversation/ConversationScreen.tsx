import type { Conversation } from "@quadmate/common/chats/conversation";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { getChatStore } from "../../services/chats/chatStore";
import { ConversationLoader } from "../chats/ConversationLoader";
import { ConversationFooter } from "./ConversationFooter";
import { ConversationHeader } from "./ConversationHeader";
import { ConversationMessages } from "./ConversationMessages";
import { MessageSkeleton } from "./MessageSkeleton";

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
      return () => {
        // A conversation that is pushed over this one sets its id before this cleanup runs.
        if (chatStore.getState().openConversationId !== conversation.id) return;
        chatStore.setState({ openConversationId: null });
      };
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
      <View className="flex-1 border-t border-border">
        <ConversationMessages conversation={conversation} />
      </View>
      <ConversationFooter conversation={conversation} />
    </Screen>
  );
}
