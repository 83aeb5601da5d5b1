import { VIEW_ONCE_LIFETIME_MS } from "@quadmate/common/media/mediaLimits";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { showToast } from "../../components/feedback/showToast";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../providers/SessionProvider";
import { KIND_ICONS } from "../chats/messageIcons";
import type { BubbleContentProps } from "./bubbleContent";
import { MessageTime } from "./MessageTime";

export function ViewOnceContent({
  conversationId,
  message,
  status,
  isDirectChat,
  onLongPress,
}: BubbleContentProps) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id: messageId, senderId, mediaUrl, openedBy } = message;
  const isOwn = status !== null;
  const isOpened = isOwn ? openedBy.length > 0 : openedBy.includes(userId);
  const isExpired = useNow() >= message.createdAt + VIEW_ONCE_LIFETIME_MS;
  const isAvailable = !isOpened && !isExpired;
  const usedIcon = isOpened ? "eye-check-outline" : "timer-off-outline";
  const receivedTextColor = isAvailable ? "text" : "text-muted";
  const receivedIconColor = isAvailable ? "accent" : "text-muted";

  function getLabel(): string {
    if (isOpened && isOwn && !isDirectChat)
      return t("viewOnce.openedBy", { count: openedBy.length });
    if (isOpened) return t("viewOnce.opened");
    return t(isExpired ? "viewOnce.expired" : "kinds.viewonce");
  }

  function handlePress() {
    if (isOwn) showToast({ message: t("viewOnce.ownHint") });
    else if (!isAvailable || mediaUrl === null)
      showToast({ message: t("viewOnce.unavailableHint") });
    else navigation.navigate("ViewOncePhoto", { conversationId, messageId, senderId, mediaUrl });
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onLongPress={onLongPress}
      className="min-h-11 flex-row items-center gap-2 px-3 py-2 active:opacity-70"
    >
      <Icon
        name={isAvailable ? KIND_ICONS.viewonce : usedIcon}
        color={isOwn ? "on-accent" : receivedIconColor}
      />
      <Text bold={isAvailable} color={isOwn ? "on-accent" : receivedTextColor} className="shrink">
        {getLabel()}
      </Text>
      <MessageTime message={message} status={status} className="ml-auto pl-1 pt-0.5" />
    </Pressable>
  );
}
