import { MAX_GROUP_SIZE } from "@quadmate/common/chats/conversation";
import type { Profile } from "@quadmate/common/people/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { MultiPeoplePicker } from "../../components/people/MultiPeoplePicker";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { ConversationLoader } from "./ConversationLoader";

export function AddChatMembersScreen({ route }: ScreenProps<"AddChatMembers">) {
  const { conversationId } = route.params;
  const { t } = useTranslation("chats");
  const { backend } = useSession();
  const [selection, setSelection] = useState<Profile[]>([]);
  const count = selection.length;
  const leaveForm = useDiscardGuard(count > 0);

  const [addMembers, isAdding] = useAsyncAction(async () => {
    const userIds = selection.map(({ id }) => id);
    await backend.callApi("addGroupChatMembers", { conversationId, userIds });
    leaveForm();
  });

  return (
    <ConversationLoader conversationId={conversationId}>
      {({ memberIds }) => (
        <Screen
          isModal
          title={t("group.addPeople")}
          footer={
            count > 0 && (
              <Button label={t("group.add", { count })} isLoading={isAdding} onPress={addMembers} />
            )
          }
        >
          <MultiPeoplePicker
            selection={selection}
            onChange={setSelection}
            excludedIds={memberIds}
            maxCount={MAX_GROUP_SIZE - memberIds.length}
          />
        </Screen>
      )}
    </ConversationLoader>
  );
}
