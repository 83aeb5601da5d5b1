import type { Profile } from "@quadmate/common/people/profile";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { playSelectionHaptic } from "../../platform/haptics";
import { Avatar } from "../avatars/Avatar";
import { ChipRow } from "../buttons/Chip";
import { showToast } from "../feedback/showToast";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";
import { PeoplePicker, type PeoplePickerProps } from "./PeoplePicker";

interface MultiPeoplePickerProps extends Pick<PeoplePickerProps, "excludedIds" | "header"> {
  selection: readonly Profile[];
  onChange: (selection: Profile[]) => void;
  maxCount?: number;
}

export function MultiPeoplePicker(props: MultiPeoplePickerProps) {
  const { selection, onChange, maxCount = Infinity } = props;
  const { t } = useTranslation("people");
  const selectedIds = selection.map(({ id }) => id);

  function togglePerson(person: Profile) {
    playSelectionHaptic();
    if (selectedIds.includes(person.id)) onChange(selection.filter(({ id }) => id !== person.id));
    else if (selection.length < maxCount) onChange([...selection, person]);
    else showToast({ message: t("picker.limit", { count: maxCount }) });
  }

  const newestFirst = [...selection].reverse();
  const headerWithSelection = (
    <>
      {props.header}
      <ChipRow>
        {newestFirst.map((person) => (
          <SelectedPersonChip key={person.id} person={person} onRemove={togglePerson} />
        ))}
      </ChipRow>
    </>
  );

  return (
    <PeoplePicker
      onSelect={togglePerson}
      selectedIds={selectedIds}
      excludedIds={props.excludedIds}
      header={selection.length > 0 ? headerWithSelection : props.header}
    />
  );
}

function SelectedPersonChip(props: { person: Profile; onRemove: (person: Profile) => void }) {
  const { t } = useTranslation("people");
  const { displayName, photoUrl } = props.person;
  return (
    <Pressable
      role="button"
      aria-label={t("picker.remove", { name: displayName })}
      onPress={() => props.onRemove(props.person)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-surface py-1 pl-1 pr-2.5">
        <Avatar name={displayName} photoUrl={photoUrl} size={28} />
        <Text variant="small" bold numberOfLines={1} className="max-w-36">
          {displayName}
        </Text>
        <Icon name="close" size={16} color="text-muted" />
      </View>
    </Pressable>
  );
}
