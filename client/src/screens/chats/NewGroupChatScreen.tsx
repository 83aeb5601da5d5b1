import { groupNameSchema, MAX_GROUP_SIZE } from "@quadmate/common/chats/conversation";
import type { Profile } from "@quadmate/common/people/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { MultiPeoplePicker } from "../../components/people/MultiPeoplePicker";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";

const formSchema = z.object({ name: groupNameSchema });

export function NewGroupChatScreen({ navigation }: ScreenProps<"NewGroupChat">) {
  const { t } = useTranslation("chats");
  const { backend, services } = useSession();
  const [requestId] = useState(() => services.generateId());
  const [selection, setSelection] = useState<Profile[]>([]);
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, { name: "" });
  const leaveForm = useDiscardGuard(formState.isDirty || selection.length > 0);

  const [createGroup, isCreating] = useAsyncAction(async ({ name }: z.infer<typeof formSchema>) => {
    if (selection.length === 0) {
      showToast({ message: t("group.noMembers") });
      return;
    }
    const userIds = selection.map(({ id }) => id);
    const { conversationId } = await backend.callApi("createGroupChat", {
      requestId,
      name,
      userIds,
    });
    leaveForm(() => navigation.replace("Conversation", { conversationId }));
  });

  return (
    <Screen
      isModal
      title={t("group.new")}
      footer={
        <Button
          label={t("group.create")}
          isLoading={isCreating}
          onPress={handleSubmit(createGroup)}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t("group.name")}
        placeholder={t("group.namePlaceholder")}
        returnKeyType="done"
        className="px-4 pb-3"
      />
      <MultiPeoplePicker
        selection={selection}
        onChange={setSelection}
        maxCount={MAX_GROUP_SIZE - 1}
      />
    </Screen>
  );
}
