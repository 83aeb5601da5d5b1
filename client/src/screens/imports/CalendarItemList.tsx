import type { SubjectDraft } from "@quadmate/common/calendar/createSubjectDrafts";
import type { CalendarEntry } from "@quadmate/common/calendar/groupOccurrences";
import { foldText } from "@quadmate/common/text/foldText";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SearchInput } from "../../components/inputs/SearchInput";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList } from "../../components/lists/VirtualList";
import { EntryRow } from "./EntryRow";
import { SubjectDraftCard } from "./SubjectDraftCard";
import type { CalendarImport } from "./useCalendarImport";

type PreviewItem = SubjectDraft | CalendarEntry;

const PANES = ["subjects", "entries"] as const;
const MIN_SEARCHABLE_ITEM_COUNT = 12;

function listItemIds(item: PreviewItem): string[] {
  if ("kind" in item) return [item.id];
  return item.groups.flatMap(({ series }) => series.map(({ id }) => id));
}

function filterItems(items: readonly PreviewItem[], query: string): readonly PreviewItem[] {
  if (query === "") return items;
  const words = foldText(query).split(/\s+/);
  return items.filter((item) => {
    const text = foldText("kind" in item ? `${item.title} ${item.category ?? ""}` : item.name);
    return words.every((word) => text.includes(word));
  });
}

interface CalendarItemListProps {
  calendarImport: CalendarImport;
  header: ReactNode;
  onEditDraft: (draft: SubjectDraft) => void;
}

/** The subjects of a calendar in one pane, and its tasks and days off in another. */
export function CalendarItemList({ calendarImport, header, onEditDraft }: CalendarItemListProps) {
  const { t } = useTranslation("imports");
  const { drafts, entries, classDates, selectedIds, selectIds, setEntryKind } = calendarImport;
  const [pane, setPane] = useState<(typeof PANES)[number]>(
    drafts.length > 0 ? "subjects" : "entries",
  );
  const [query, setQuery] = useState("");

  const items = filterItems(pane === "subjects" ? drafts : entries, query);
  const itemIds = items.flatMap(listItemIds);
  const areAllSelected = itemIds.every((id) => selectedIds.has(id));
  const isSearchable = Math.max(drafts.length, entries.length) >= MIN_SEARCHABLE_ITEM_COUNT;

  function renderItem({ item, index }: { item: PreviewItem; index: number }) {
    return "kind" in item ? (
      <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
        <EntryRow
          entry={item}
          match={calendarImport.matchEntry(item)}
          classDates={classDates}
          isSelected={selectedIds.has(item.id)}
          onChange={(isSelected) => selectIds([item.id], isSelected)}
          onChangeKind={(kind) => setEntryKind(item.id, kind)}
        />
      </ListCell>
    ) : (
      <SubjectDraftCard
        draft={item}
        selectedIds={selectedIds}
        onSelect={selectIds}
        onEdit={() => onEditDraft(item)}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ("kind" in item ? item.id : item.name)}
      getItemType={() => pane}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 4 }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {query === "" && header}
          {drafts.length > 0 && entries.length > 0 && (
            <SegmentedControl
              options={PANES.map((value) => ({ value, label: t(`calendar.panes.${value}`) }))}
              value={pane}
              onChange={setPane}
            />
          )}
          {(isSearchable || query !== "") && (
            <SearchInput label={t("calendar.search")} value={query} onChangeText={setQuery} />
          )}
          {items.length > 0 && (
            <SectionHeader
              title={t("calendar.foundCount", { count: items.length })}
              action={{
                label: t(areAllSelected ? "calendar.selectNone" : "calendar.selectAll"),
                onPress: () => selectIds(itemIds, !areAllSelected),
              }}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t("calendar.noMatchTitle")}
          message={t("calendar.noMatchMessage")}
        />
      }
    />
  );
}
