import { getCurrencyName } from "@quadmate/common/money/currencies";
import { groupNameSchema } from "@quadmate/common/splits/splitGroup";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import { StatusBanner } from "../../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../../components/feedback/SuspendedBanner";
import { Icon } from "../../../components/icons/Icon";
import { IconTile } from "../../../components/icons/IconTile";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import { NameSheet } from "../../../components/sheets/NameSheet";
import { useIsSuspended } from "../../../hooks/useIsSuspended";
import { useDialogs } from "../../../providers/DialogProvider";
import { useServices } from "../../../providers/ServicesProvider";
import { useTheme } from "../../../providers/ThemeProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { GroupLoader } from "../GroupLoader";
import { useGroup, type GroupPerson } from "../GroupProvider";
import { PersonAvatar } from "../PersonAvatar";
import { BudgetSwitch } from "./BudgetSwitch";
import { GroupIcon } from "./GroupIcon";
import { useParticipantRemoval } from "./useParticipantRemoval";

export function SplitGroupSettingsScreen({ route }: ScreenProps<"SplitGroupSettings">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <GroupSettings />
    </GroupLoader>
  );
}

function GroupSettings() {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const { group, ownParticipant, people, getPerson } = useGroup();
  const { tones } = useTheme();
  const [removePerson, isRemoving] = useParticipantRemoval();

  return (
    <Screen title={t("group.settings")}>
      <StatusBanner offlineMessage={t("settings.offlineMessage")} />
      <ScrollContent>
        <SuspendedBanner />
        <GroupNameCard />
        <BudgetSwitch />
        <ListCard title={t("peopleCount", { count: people.length })}>
          <ListRow
            leading={<IconTile icon="account-plus-outline" colors={tones.accent} />}
            title={t("settings.addPeople")}
            isDisabled={isSuspended}
            onPress={() => navigation.navigate("AddSplitPeople", { groupId: group.id })}
          />
          <ListRow
            leading={<IconTile icon="qrcode" colors={tones.accent} />}
            title={t("invite.title")}
            isDisabled={isSuspended}
            onPress={() => navigation.navigate("SplitInvite", { groupId: group.id })}
          />
          {people.map((person) => (
            <ParticipantRow key={person.id} person={person} onRemove={() => removePerson(person)} />
          ))}
        </ListCard>
        <ListCard>
          <ListRow
            icon="logout"
            title={t("settings.leave")}
            trailing={null}
            isDestructive
            isDisabled={isRemoving}
            onPress={() => removePerson(getPerson(ownParticipant.id))}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

function GroupNameCard() {
  const { t } = useTranslation(["splits", "common"]);
  const { backend } = useServices();
  const { group } = useGroup();
  const isSuspended = useIsSuspended();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          title={group.name}
          subtitle={getCurrencyName(group.currency)}
          leading={<GroupIcon groupName={group.name} />}
          action={
            <IconButton
              icon="pencil-outline"
              color="accent"
              label={t("groupForm.rename")}
              isDisabled={isSuspended}
              onPress={() => setIsRenaming(true)}
            />
          }
        />
      </ListCard>
      {isRenaming && (
        <NameSheet
          title={t("groupForm.rename")}
          label={t("groupForm.name")}
          submitLabel={t("common:actions.save")}
          initialName={group.name}
          nameSchema={groupNameSchema}
          onSubmit={(name) => backend.callApi("renameSplitGroup", { groupId: group.id, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function ParticipantRow({ person, onRemove }: { person: GroupPerson; onRemove: () => void }) {
  const { t } = useTranslation("splits");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { fullName, profileId } = person;
  const avatar = <PersonAvatar person={person} />;

  function openMenu() {
    showMenu({
      title: fullName,
      items: [
        profileId !== null && {
          label: t("settings.viewProfile"),
          icon: "account-outline",
          onPress: () => navigation.navigate("Profile", { userId: profileId }),
        },
        {
          label: t("settings.remove"),
          icon: "account-remove-outline",
          isDestructive: true,
          onPress: onRemove,
        },
      ],
    });
  }

  if (person.isCurrentUser) return <ListRow title={person.shortName} leading={avatar} />;
  return (
    <ListRow
      title={fullName}
      subtitle={person.isGuest && t("guest")}
      leading={avatar}
      trailing={<Icon name="dots-horizontal" size={22} color="text-muted" />}
      onPress={openMenu}
    />
  );
}
