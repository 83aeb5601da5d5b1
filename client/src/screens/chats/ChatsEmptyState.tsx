import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import type { IconName } from "../../components/icons/Icon";
import { useSession } from "../../providers/SessionProvider";
import { getChatStore } from "../../services/chats/chatStore";
import type { ConversationFilter } from "./conversationFilters";

const FILTER_ICONS: Record<ConversationFilter, IconName> = {
  all: "forum-outline",
  lecture: "school-outline",
  group: "account-group-outline",
  unread: "check-all",
};

/** Why the list has no rows: it failed, is loading, or has nothing under `filter`. */
export function ChatsEmptyState({ filter }: { filter: ConversationFilter }) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const { conversations, error, retry } = useStore(getChatStore(useSession()));

  if (error || !conversations) {
    return (
      <LoadingFallback query={{ error, retry }}>
        <ListSkeleton rowCount={6} />
      </LoadingFallback>
    );
  }

  const content = {
    icon: FILTER_ICONS[filter],
    title: t(`list.empty.${filter}.title`),
    message: t(`list.empty.${filter}.message`),
  };
  if (filter === "unread") return <EmptyState {...content} tone="success" />;
  return (
    <EmptyState {...content}>
      {filter === "all" && (
        <Button label={t("list.startChat")} onPress={() => navigation.navigate("NewChat")} />
      )}
      {filter === "group" && (
        <Button label={t("group.new")} onPress={() => navigation.navigate("NewGroupChat")} />
      )}
      {(filter === "all" || filter === "lecture") && (
        <Button
          variant="secondary"
          label={t("list.openTimetable")}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Academics", params: { pane: "timetable" } })
          }
        />
      )}
    </EmptyState>
  );
}
