import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { IconButton } from "../../components/buttons/IconButton";
import { SearchInput } from "../../components/inputs/SearchInput";
import { TabScreen } from "../../components/layout/TabScreen";
import { ListCell } from "../../components/lists/ListCard";
import { useSession } from "../../providers/SessionProvider";
import type { TabScreenProps } from "../../routes/routeParams";
import { loadMoreConversations } from "../../services/chats/chatStore";
import { ChatsEmptyState } from "./ChatsEmptyState";
import { CONVERSATION_FILTERS, type ConversationFilter } from "./conversationFilters";
import { ConversationRow } from "./ConversationRow";
import { PeopleResults } from "./PeopleResults";
import { useConversationRows } from "./useConversationRows";

export function ChatsScreen({ navigation }: TabScreenProps<"Chats">) {
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const [filter, setFilter] = useState<ConversationFilter>("all");
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const rows = useConversationRows(isSearching ? "all" : filter, query);

  return (
    <TabScreen
      title={t("common:tabs.Chats")}
      offlineMessage={t("offlineMessage")}
      actions={
        <IconButton
          icon="square-edit-outline"
          label={t("newChat.title")}
          onPress={() => navigation.navigate("NewChat")}
        />
      }
    >
      <View className={`gap-2 px-4 ${isSearching ? "pb-3" : "pb-2"}`}>
        <SearchInput label={t("list.search")} value={query} onChangeText={setQuery} />
        {!isSearching && (
          <ChipRow>
            {CONVERSATION_FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`list.filters.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <FlashList
        data={rows}
        keyExtractor={({ summary }) => summary.conversation.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ConversationRow {...item} />
          </ListCell>
        )}
        ListEmptyComponent={isSearching ? null : <ChatsEmptyState filter={filter} />}
        ListFooterComponent={
          isSearching ? (
            <PeopleResults
              query={query}
              matchedConversations={rows.map(({ summary }) => summary.conversation)}
            />
          ) : null
        }
        onEndReached={() => loadMoreConversations(session)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </TabScreen>
  );
}
