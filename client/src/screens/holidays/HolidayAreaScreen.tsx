import { matchesAreaName, searchCountries } from "@quadmate/common/colleges/countries";
import { HOLIDAY_AREA_SETTING } from "@quadmate/common/holidays/holidayAreaSetting";
import type { HolidayArea } from "@quadmate/common/holidays/publicHolidays";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SearchInput } from "../../components/inputs/SearchInput";
import { Screen } from "../../components/layout/Screen";
import { ListCell } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { VirtualList } from "../../components/lists/VirtualList";
import { useSetting } from "../../hooks/useSetting";
import type { ScreenProps } from "../../routes/routeParams";
import { HolidayLibraryGate } from "./HolidayLibraryGate";

export function HolidayAreaScreen({ route, navigation }: ScreenProps<"HolidayArea">) {
  const { t } = useTranslation("holidays");
  const [, saveAreaCode] = useSetting(HOLIDAY_AREA_SETTING);
  const { level, parentCode } = route.params;
  const title = t(`import.${level}`);
  const parentOptions = parentCode ? [{ code: parentCode, name: t("import.noSubdivision") }] : [];

  function selectArea({ code }: HolidayArea) {
    saveAreaCode(code);
    navigation.goBack();
  }

  return (
    <HolidayLibraryGate title={title}>
      {({ listAreas }) => (
        <Screen title={title}>
          <AreaList areas={[...parentOptions, ...listAreas(parentCode)]} onSelect={selectArea} />
        </Screen>
      )}
    </HolidayLibraryGate>
  );
}

function AreaList({
  areas,
  onSelect,
}: {
  areas: HolidayArea[];
  onSelect: (area: HolidayArea) => void;
}) {
  const { t } = useTranslation("holidays");
  const [query, setQuery] = useState("");
  // Also finds a country by another name, such as "UK".
  const countryCodes = searchCountries(query);
  const matches = areas.filter(
    ({ code, name }) => countryCodes.includes(code) || matchesAreaName(name, query),
  );

  return (
    <>
      <View className="px-4 pb-3">
        <SearchInput label={t("import.search")} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        data={matches}
        keyExtractor={(area) => area.code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t("import.noMatchTitle")}
            message={t("import.noMatchMessage")}
          />
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow title={item.name} trailing={null} onPress={() => onSelect(item)} />
          </ListCell>
        )}
      />
    </>
  );
}
