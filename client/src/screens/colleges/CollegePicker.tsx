import type { CollegeChoice, NewCollege } from "@quadmate/common/colleges/addedCollege";
import type { College } from "@quadmate/common/colleges/college";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "../../components/buttons/Button";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { SearchInput } from "../../components/inputs/SearchInput";
import { playSelectionHaptic } from "../../platform/haptics";
import { AddCollegeSheet } from "./AddCollegeSheet";
import { CollegeResults } from "./CollegeResults";
import { CountryFilter } from "./CountryFilter";
import { useCollegeDirectory } from "./useCollegeDirectory";

interface CollegePickerProps {
  /** Hidden while the keyboard is open, to leave room for results. */
  heading: ReactNode;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (college: CollegeChoice, collegeName: string) => void;
}

interface Filter {
  query: string;
  country?: string;
}

/** The body of a `Screen` in which a college is searched for, or added. */
export function CollegePicker({
  heading,
  submitLabel,
  isSubmitting,
  onSubmit,
}: CollegePickerProps) {
  const { t } = useTranslation("account");
  const directory = useCollegeDirectory();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [{ query, country }, setFilter] = useState<Filter>({ query: "" });
  const [selection, setSelection] = useState<College | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  function changeFilter(filter: Filter) {
    setFilter(filter);
    setSelection(null);
  }

  function selectCollege(college: College) {
    playSelectionHaptic();
    Keyboard.dismiss();
    setSelection(college);
  }

  function submitCollege(college: College | NewCollege) {
    setIsAdding(false);
    onSubmit("id" in college ? { id: college.id } : college, college.name);
  }

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        {!isKeyboardVisible && heading}
        <SearchInput
          label={t("college.search")}
          value={query}
          onChangeText={(text) => changeFilter({ query: text, country })}
        />
        <CountryFilter
          country={country}
          onChange={(countryCode) => changeFilter({ query, country: countryCode })}
        />
      </View>
      {directory ? (
        <>
          <CollegeResults
            directory={directory}
            query={query}
            country={country}
            selectedId={selection?.id}
            onSelect={selectCollege}
          />
          <AddCollegeSheet
            directory={directory}
            isOpen={isAdding}
            query={query}
            onConfirm={submitCollege}
            onClose={() => setIsAdding(false)}
          />
        </>
      ) : (
        <View className="flex-1 overflow-hidden px-4">
          <ListSkeleton rowCount={5} />
        </View>
      )}
      <View className="gap-1 px-4 pb-3 pt-1">
        <Button
          variant="link"
          label={t("college.notListed")}
          isLoading={isSubmitting && !selection}
          onPress={() => setIsAdding(true)}
        />
        {selection && (
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={() => submitCollege(selection)}
          />
        )}
      </View>
    </>
  );
}
