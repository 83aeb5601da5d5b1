import { isPeerDeleted, type Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "../../components/feedback/Banner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { Composer } from "./Composer";

/** The composer, or the reason why the user cannot write here. */
export function ConversationFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("chats");
  const { bottom } = useSafeAreaInsets();
  const isSuspended = useIsSuspended();

  if (isSuspended) return <SuspendedBanner className="mx-4 mb-3 mt-1" />;
  if (isPeerDeleted(conversation)) {
    return (
      <Banner
        tone="neutral"
        icon="account-off-outline"
        message={t("conversation.peerDeleted")}
        className="mx-4 mb-3 mt-1"
      />
    );
  }
  // The negative margin extends the background over the screen's bottom inset.
  return (
    <View className="bg-surface" style={{ marginBottom: -bottom, paddingBottom: bottom }}>
      <Composer conversationId={conversation.id} />
    </View>
  );
}
