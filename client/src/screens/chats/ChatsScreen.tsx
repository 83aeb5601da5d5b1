import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { IconButton } from "../../components/buttons/IconButton";
import { SearchInput } from "../../components/inputs/SearchInput";
import { TabScreen } from "../../components/layout/TabScreen";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList } from "../../components/lists/VirtualList";
import { useSession } from "../../providers/SessionProvider";
import type { TabScreenProps } from "../../routes/routeParams";
import { getChatStore, loadMoreConversations } from "../../services/chats/chatStore";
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
  const hasNoChats = useStore(getChatStore(session), (state) => state.conversations?.length === 0);
  const showsFilters = !isSearching && !hasNoChats;
  const activeFilter = showsFilters ? filter : "all";
  const rows = useConversationRows(activeFilter, query);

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
      <View className={`gap-2 px-4 ${showsFilters ? "pb-2" : "pb-3"}`}>
        <SearchInput label={t("list.search")} value={query} onChangeText={setQuery} />
        {showsFilters && (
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
      <VirtualList
        data={rows}
        keyExtractor={({ summary }) => summary.conversation.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ConversationRow {...item} />
          </ListCell>
        )}
        ListEmptyComponent={isSearching ? null : <ChatsEmptyState filter={activeFilter} />}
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
