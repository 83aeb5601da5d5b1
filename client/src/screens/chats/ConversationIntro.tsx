import type { Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { Text } from "../../components/text/Text";
import { ConversationAvatar } from "./ConversationAvatar";
import { useConversationAppearance } from "./useConversationAppearances";

/** Says who the conversation is with, and who can read a group or lecture. */
export function ConversationIntro({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const appearance = useConversationAppearance(conversation);

  return (
    <View className="items-center gap-3 pt-2">
      <ConversationAvatar appearance={appearance} size={72} />
      <View className="gap-0.5 px-4">
        <Text variant="heading" className="text-center">
          {appearance.title}
        </Text>
        <Text variant="small" color="text-muted" className="text-center">
          {appearance.subtitle}
        </Text>
      </View>
      {conversation.type !== "dm" && (
        <Banner
          tone="neutral"
          icon="eye-outline"
          message={t(`conversation.audience.${conversation.type}`)}
          className="self-stretch"
        />
      )}
    </View>
  );
}
