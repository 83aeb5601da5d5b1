import type { Conversation } from "@quadmate/common/chats/conversation";
import { View } from "react-native";
import { Text } from "../../components/text/Text";
import { ConversationAvatar } from "./ConversationAvatar";
import { useConversationAppearance } from "./useConversationAppearances";

export function ConversationIntro({ conversation }: { conversation: Conversation }) {
  const appearance = useConversationAppearance(conversation);

  return (
    <View className="items-center gap-3 pt-2">
      <ConversationAvatar appearance={appearance} size={72} />
      <View className="gap-0.5 px-4">
        <Text variant="heading" className="text-center">
          {appearance.title}
        </Text>
        {appearance.subtitle !== "" && (
          <Text variant="small" color="text-muted" className="text-center">
            {appearance.subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
