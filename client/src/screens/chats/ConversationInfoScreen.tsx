import type { Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/feedback/Banner";
import { Screen } from "../../components/layout/Screen";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList } from "../../components/lists/VirtualList";
import { Text } from "../../components/text/Text";
import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { ConversationIntro } from "./ConversationIntro";
import { ConversationLoader } from "./ConversationLoader";
import { ConversationSettings } from "./ConversationSettings";
import { MemberRow } from "./MemberRow";

export function ConversationInfoScreen({ route }: ScreenProps<"ConversationInfo">) {
  return (
    <ConversationLoader conversationId={route.params.conversationId}>
      {(conversation) => <ConversationInfo conversation={conversation} />}
    </ConversationLoader>
  );
}

function ConversationInfo({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const { userId } = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const otherIds = conversation.memberIds.filter((id) => id !== userId && !hiddenUserIds.has(id));

  return (
    <Screen title={t(`conversation.info.${conversation.type}`)}>
      <VirtualList
        data={[userId, ...otherIds]}
        keyExtractor={(memberId) => memberId}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === otherIds.length}>
            <MemberRow conversation={conversation} memberId={item} />
          </ListCell>
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-1.5">
            <ConversationIntro conversation={conversation} />
            {conversation.type !== "dm" && (
              <Banner
                tone="neutral"
                icon="eye-outline"
                message={t(`conversation.audience.${conversation.type}`)}
              />
            )}
            <ConversationSettings conversation={conversation} />
            <Text role="heading" variant="small" bold color="text-muted" className="px-1.5">
              {t("members")}
            </Text>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}
