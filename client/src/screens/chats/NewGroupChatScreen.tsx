import { groupNameSchema, MAX_GROUP_SIZE } from "@quadmate/common/chats/conversation";
import type { Profile } from "@quadmate/common/people/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { MultiPeoplePicker } from "../../components/people/MultiPeoplePicker";
import { NameSheet } from "../../components/sheets/NameSheet";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";

export function NewGroupChatScreen({ navigation }: ScreenProps<"NewGroupChat">) {
  const { t } = useTranslation(["chats", "common"]);
  const { backend, services } = useSession();
  const [requestId] = useState(() => services.generateId());
  const [selection, setSelection] = useState<Profile[]>([]);
  const [isNaming, setIsNaming] = useState(false);
  const leaveForm = useDiscardGuard(selection.length > 0);

  async function createGroup(name: string) {
    const request = { requestId, name, userIds: selection.map(({ id }) => id) };
    const { conversationId } = await backend.callApi("createGroupChat", request);
    leaveForm(() => navigation.replace("Conversation", { conversationId }));
  }

  return (
    <Screen
      isModal
      title={t("group.new")}
      footer={
        <Button
          label={t("common:actions.continue")}
          isDisabled={selection.length === 0}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <MultiPeoplePicker
        selection={selection}
        onChange={setSelection}
        maxCount={MAX_GROUP_SIZE - 1}
      />
      {isNaming && (
        <NameSheet
          title={t("group.nameTitle")}
          label={t("group.name")}
          nameSchema={groupNameSchema}
          submitLabel={t("group.create")}
          placeholder={t("group.namePlaceholder")}
          onSubmit={createGroup}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
