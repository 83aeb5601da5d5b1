import { getPeerId, type Conversation } from "@quadmate/common/chats/conversation";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Text } from "../../components/text/Text";
import { useProfileRefresh } from "../../hooks/useProfileRefresh";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { ConversationAvatar } from "../chats/ConversationAvatar";
import { createMuteMenuItem } from "../chats/createMuteMenuItem";
import { useConversationAppearance } from "../chats/useConversationAppearances";

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { userId, records } = useSession();
  const { showMenu } = useDialogs();
  const { createSafetyMenuItems } = useSafetyActions();
  const appearance = useConversationAppearance(conversation);
  const { title, subtitle } = appearance;
  const peerId = getPeerId(conversation, userId);
  const hasInfo = conversation.type !== "dm" || peerId !== null;
  useProfileRefresh(peerId);

  function openInfo() {
    if (peerId) navigation.navigate("Profile", { userId: peerId });
    else navigation.navigate("ConversationInfo", { conversationId: conversation.id });
  }

  function showOptions() {
    const safetyItems = peerId
      ? createSafetyMenuItems({ type: "user", userId: peerId }, { id: peerId, displayName: title })
      : [];
    showMenu({
      title,
      items: [
        {
          label: t(`conversation.info.${conversation.type}`),
          icon: peerId ? "account-outline" : "information-outline",
          onPress: openInfo,
        },
        createMuteMenuItem(records, conversation.id),
        ...safetyItems,
      ],
    });
  }

  return (
    <View className="flex-row items-center py-1.5">
      <Pressable
        role="button"
        disabled={!hasInfo}
        onPress={openInfo}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <ConversationAvatar appearance={appearance} size={40} />
        <View className="flex-1">
          <Text bold numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== "" && (
            <Text variant="small" color="text-muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
      {hasInfo && (
        <IconButton icon="dots-vertical" label={t("conversation.options")} onPress={showOptions} />
      )}
    </View>
  );
}
