import { chatOperations } from "@quadmate/common/chats/chatOperations";
import type { Conversation } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/inputs/TextField";
import { Sheet } from "../../components/sheets/Sheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";
import { getErrorMessage } from "../../translations/getErrorMessage";

export function RenameGroupSheet({ group, onClose }: { group: Conversation; onClose: () => void }) {
  const { t } = useTranslation(["chats", "common"]);
  const { backend } = useSession();
  const { control, handleSubmit, setError, formState } = useSchemaForm(
    chatOperations.renameGroupChat.request,
    {
      conversationId: group.id,
      name: group.name ?? "",
    },
  );

  const submitForm = handleSubmit((request) =>
    backend
      .callApi("renameGroupChat", request)
      .then(onClose, (error: unknown) => setError("name", { message: getErrorMessage(error) })),
  );

  return (
    <Sheet title={t("group.rename")} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t("group.name")}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t("common:actions.save")}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
