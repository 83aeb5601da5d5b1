import { DELETION_CONFIRMATION } from "@quadmate/common/dataRights/dataRightsOperations";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { FieldError } from "../../components/inputs/Field";
import { TextField } from "../../components/inputs/TextField";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAccountController } from "../../providers/AccountProvider";
import { useSession } from "../../providers/SessionProvider";
import { useFormSubmit } from "../account/useFormSubmit";

/** Keyboards add spaces and change case, so neither counts. */
function createFormSchema(mismatchMessage: string) {
  const wordSchema = z.literal(DELETION_CONFIRMATION, mismatchMessage);
  return z.object({ confirmation: z.string().trim().toUpperCase().pipe(wordSchema) });
}

export function DeletionForm() {
  const { t } = useTranslation("dataRights");
  const { backend } = useSession();
  const accountController = useAccountController();
  const isConnected = useIsConnected();
  const word = DELETION_CONFIRMATION;
  const form = useSchemaForm(createFormSchema(t("delete.confirmationMismatch", { word })), {
    confirmation: "",
  });

  const [deleteAccount, isDeleting] = useFormSubmit(form, async (request) => {
    await backend.callApi("deleteAccount", request);
    await accountController.signOut("deleted");
  });

  return (
    <>
      <TextField
        control={form.control}
        name="confirmation"
        label={t("delete.confirmationLabel", { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t("delete.submit")}
        isLoading={isDeleting}
        isDisabled={!isConnected}
        onPress={deleteAccount}
      />
    </>
  );
}
