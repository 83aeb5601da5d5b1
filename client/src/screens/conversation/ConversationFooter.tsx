import { isPeerDeleted, type Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../../components/feedback/Banner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { BottomBar } from "../../components/layout/BottomBar";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { Composer } from "./Composer";

/** The composer, or the reason why the user cannot write here. */
export function ConversationFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const { bottom } = useSafeAreaInsets();
  const isSuspended = useIsSuspended();

  if (isSuspended || isPeerDeleted(conversation)) {
    return (
      <BottomBar className="px-4 pb-3 pt-1">
        {isSuspended ? (
          <SuspendedBanner />
        ) : (
          <Banner
            tone="neutral"
            icon="account-off-outline"
            message={t("conversation.peerDeleted")}
          />
        )}
      </BottomBar>
    );
  }
  // The negative margin extends the background over the screen's bottom inset.
  return (
    <View className="bg-surface" style={{ marginBottom: -bottom, paddingBottom: bottom }}>
      <BottomBar>
        <Composer conversationId={conversation.id} />
      </BottomBar>
    </View>
  );
}
