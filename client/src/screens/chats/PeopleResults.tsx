import { getPeerId, type Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { ListCard } from "../../components/lists/ListCard";
import { PersonRow } from "../../components/people/PersonRow";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { usePeopleSearch } from "../../hooks/usePeopleSearch";
import { useSession } from "../../providers/SessionProvider";

/** The people who match `query`, except those whose DM is among `matchedConversations`. */
export function PeopleResults({
  query,
  matchedConversations,
}: {
  query: string;
  matchedConversations: Conversation[];
}) {
  const { t } = useTranslation("chats");
  const { userId } = useSession();
  const openDirectChat = useOpenDirectChat();
  const { profiles, error, retry } = usePeopleSearch(query);
  const listedPeerIds = matchedConversations.map((chat) => getPeerId(chat, userId));
  const people = profiles?.filter(({ id }) => !listedPeerIds.includes(id)) ?? [];
  const followsConversations = matchedConversations.length > 0;

  if (people.length > 0) {
    return (
      <View className={followsConversations ? "pt-4" : "pt-0"}>
        <ListCard title={t("list.people")}>
          {people.map((person) => (
            <PersonRow key={person.id} person={person} onPress={() => openDirectChat(person.id)} />
          ))}
        </ListCard>
      </View>
    );
  }
  if (followsConversations) return null;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!profiles) return <ListSkeleton rowCount={2} />;
  return (
    <EmptyState
      icon="magnify"
      title={t("list.empty.search.title")}
      message={t("list.empty.search.message")}
    />
  );
}
