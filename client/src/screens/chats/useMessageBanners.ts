import type { Conversation } from "@quadmate/common/chats/conversation";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/feedback/showToast";
import type { PushMessage } from "../../interfaces/PushService";
import { useSession } from "../../providers/SessionProvider";
import { allowsBanner, watchIncomingMessages } from "../../services/chats/messageNotifications";
import { getProfileCache } from "../../services/people/ProfileCache";
import { describeMessage } from "./describeMessage";
import { useConversationAppearances } from "./useConversationAppearances";

/** Shows a banner for each message that arrives through the conversation list or as a push. */
export function useMessageBanners(): void {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const session = useSession();
  const getAppearance = useConversationAppearances([]);

  function showBanner(conversationId: string, title: string, message: string) {
    if (!allowsBanner(session, conversationId)) return;
    const onPress = () => navigation.navigate("Conversation", { conversationId }, { pop: true });
    showToast({ title, message, icon: "chat-outline", onPress }, "top");
  }

  const handleIncomingMessage = useEffectEvent(async (conversation: Conversation) => {
    const { id, type, lastMessage } = conversation;
    // Saves a profile read. `showBanner` checks again, because the result can change meanwhile.
    if (!lastMessage?.senderId || !allowsBanner(session, id)) return;
    const sender = await getProfileCache(session).loadProfile(lastMessage.senderId);
    if (!sender) return;

    const text = describeMessage(lastMessage);
    if (type === "dm") return showBanner(id, sender.displayName, text);
    const senderLabel = t("list.sender", { name: sender.displayName });
    showBanner(id, getAppearance(conversation).title, `${senderLabel} ${text}`);
  });

  const handlePushMessage = useEffectEvent(({ title, body, target }: PushMessage) => {
    if (target.type === "conversation") showBanner(target.conversationId, title, body);
  });

  useEffect(
    () =>
      watchIncomingMessages(session, (conversation) => void handleIncomingMessage(conversation)),
    [session],
  );
  useEffect(
    () => session.services.pushService.onMessage((message) => handlePushMessage(message)),
    [session],
  );
}
