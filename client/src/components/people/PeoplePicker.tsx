import type { Profile } from "@quadmate/common/people/profile";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePeopleSearch } from "../../hooks/usePeopleSearch";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { ListSkeleton } from "../feedback/Skeleton";
import { SearchInput } from "../inputs/SearchInput";
import { ListCell } from "../lists/ListCard";
import { CheckMark } from "../lists/SelectionRows";
import { VirtualList } from "../lists/VirtualList";
import { PersonRow } from "./PersonRow";

export interface PeoplePickerProps {
  onSelect: (profile: Profile) => void;
  /** Turns the rows into checkboxes. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Scrolls with the results, above them. */
  header?: ReactNode;
}

/** A search field above the people it finds. It fills the body of a screen. */
export function PeoplePicker({ onSelect, selectedIds, excludedIds, header }: PeoplePickerProps) {
  const { t } = useTranslation("people");
  const [query, setQuery] = useState("");
  const { profiles, error, retry } = usePeopleSearch(query);
  const people = profiles?.filter(({ id }) => !excludedIds?.includes(id)) ?? [];

  function selectPerson(person: Profile) {
    onSelect(person);
    // When picking several people, the field is cleared for the next name.
    if (selectedIds) setQuery("");
  }

  function renderPerson({ item: person, index }: { item: Profile; index: number }) {
    const isChecked = selectedIds?.includes(person.id);
    return (
      <ListCell isFirst={index === 0} isLast={index === people.length - 1}>
        <PersonRow
          person={person}
          role={isChecked === undefined ? "button" : "checkbox"}
          aria-checked={isChecked}
          trailing={isChecked === undefined ? undefined : <CheckMark isChecked={isChecked} />}
          onPress={() => selectPerson(person)}
        />
      </ListCell>
    );
  }

  function renderEmptyState() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!profiles) return <ListSkeleton />;
    const stateName = query.trim() === "" ? "noPeople" : "noMatch";
    return (
      <EmptyState
        icon="account-search-outline"
        title={t(`picker.${stateName}.title`)}
        message={t(`picker.${stateName}.message`)}
      />
    );
  }

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SearchInput label={t("picker.search")} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        data={error ? [] : people}
        keyExtractor={(person) => person.id}
        renderItem={renderPerson}
        ListHeaderComponent={header ? <View className="gap-2 pb-3">{header}</View> : null}
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </View>
  );
}
