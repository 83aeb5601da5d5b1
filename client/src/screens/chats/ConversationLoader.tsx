import type { Conversation } from "@quadmate/common/chats/conversation";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useConversation } from "./useConversation";
import { useLectureSubjects } from "./useLectureSubjects";

interface ConversationLoaderProps {
  conversationId: string;
  skeleton?: ReactNode;
  children: (conversation: Conversation) => ReactNode;
}

/** Renders `children` with the conversation, or a screen that says why it is not there. */
export function ConversationLoader({
  conversationId,
  skeleton = <ListSkeleton />,
  children,
}: ConversationLoaderProps) {
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const subject = useLectureSubjects().get(conversationId);
  const { conversation, error, retry } = useConversation(conversationId);
  if (conversation) return children(conversation);

  function renderState() {
    if (error || conversation === undefined) {
      return <LoadingFallback query={{ error, retry }}>{skeleton}</LoadingFallback>;
    }
    if (subject) {
      return (
        <EmptyState
          icon="school-outline"
          title={t("conversation.joining.title")}
          message={t("conversation.joining.message")}
        >
          <Button variant="secondary" label={t("common:actions.retry")} onPress={retry} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="chat-remove-outline"
        tone="neutral"
        title={t("conversation.unavailable.title")}
        message={t("conversation.unavailable.message")}
      >
        <Button
          variant="secondary"
          label={t("conversation.backToChats")}
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Chats" }))}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={subject?.name}>
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
