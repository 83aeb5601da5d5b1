import { groupNameSchema } from "@quadmate/common/chats/conversation";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/inputs/TextField";
import { Sheet } from "../../components/sheets/Sheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { getErrorMessage } from "../../translations/getErrorMessage";

const formSchema = z.object({ name: groupNameSchema });

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** A rejection is shown under the field, and the sheet stays open. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function GroupNameSheet({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
}: GroupNameSheetProps) {
  const { t } = useTranslation("chats");
  const { control, handleSubmit, setError, formState } = useSchemaForm(formSchema, {
    name: initialName,
  });

  const submitForm = handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, (error: unknown) =>
      setError("name", { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t("group.name")}
        placeholder={t("group.namePlaceholder")}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
