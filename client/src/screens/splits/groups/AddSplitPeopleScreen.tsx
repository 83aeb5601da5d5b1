import type { Profile } from "@quadmate/common/people/profile";
import { guestNameSchema, MAX_PARTICIPANT_COUNT } from "@quadmate/common/splits/splitGroup";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/showToast";
import { StatusBanner } from "../../../components/feedback/StatusBanner";
import { Screen } from "../../../components/layout/Screen";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import { MultiPeoplePicker } from "../../../components/people/MultiPeoplePicker";
import { NameSheet } from "../../../components/sheets/NameSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useServices } from "../../../providers/ServicesProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { GroupLoader } from "../GroupLoader";
import { useGroup } from "../GroupProvider";

export function AddSplitPeopleScreen({ route }: ScreenProps<"AddSplitPeople">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <PeopleSelection />
    </GroupLoader>
  );
}

function PeopleSelection() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { backend } = useServices();
  const { group, people } = useGroup();
  const [selection, setSelection] = useState<Profile[]>([]);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const leaveForm = useDiscardGuard(selection.length > 0);
  const groupId = group.id;

  const [addSelection, isAdding] = useAsyncAction(async () => {
    if (selection.length > 0) {
      const userIds = selection.map(({ id }) => id);
      await backend.callApi("addSplitParticipants", { groupId, userIds, guestNames: [] });
    }
    leaveForm();
  });

  return (
    <Screen
      title={t("settings.addPeople")}
      footer={
        <Button
          variant={selection.length > 0 ? "primary" : "secondary"}
          label={t("addPeople.add", { count: selection.length })}
          isLoading={isAdding}
          onPress={addSelection}
        />
      }
    >
      <StatusBanner offlineMessage={t("needsConnection")} />
      <MultiPeoplePicker
        selection={selection}
        onChange={setSelection}
        maxCount={MAX_PARTICIPANT_COUNT - people.length}
        excludedIds={group.memberIds}
        header={
          <ListCard>
            <ListRow
              icon="account-edit-outline"
              title={t("addPeople.byName")}
              subtitle={t("addPeople.byNameHint")}
              onPress={() => setIsAddingGuest(true)}
            />
            <ListRow
              icon="qrcode"
              title={t("invite.title")}
              subtitle={t("invite.hint")}
              onPress={() => navigation.navigate("SplitInvite", { groupId })}
            />
          </ListCard>
        }
      />
      {isAddingGuest && <GuestSheet onClose={() => setIsAddingGuest(false)} />}
    </Screen>
  );
}

function GuestSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("splits");
  const { backend } = useServices();
  const { group, people } = useGroup();

  function isNameAvailable(name: string): boolean {
    return !people.some(({ fullName }) => fullName.toLowerCase() === name.toLowerCase());
  }

  async function addGuest(name: string) {
    const request = { groupId: group.id, userIds: [], guestNames: [name] };
    await backend.callApi("addSplitParticipants", request);
    showToast({ message: t("addPeople.added", { name }), icon: "check" });
  }

  return (
    <NameSheet
      title={t("addPeople.byName")}
      message={t("addPeople.guestMessage")}
      label={t("addPeople.guestName")}
      submitLabel={t("addPeople.addGuest")}
      nameSchema={guestNameSchema.refine(isNameAvailable, t("addPeople.nameTaken"))}
      onSubmit={addGuest}
      onClose={onClose}
    />
  );
}
