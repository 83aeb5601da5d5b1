import { DELETION_CONFIRMATION } from "@quadmate/common/dataRights/dataRightsOperations";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAccountController } from "../../providers/AccountProvider";
import { useSession } from "../../providers/SessionProvider";
import { useFormSubmit } from "../account/useFormSubmit";

/** Keyboards add spaces and change case, so neither counts. */
function createFormSchema(mismatchMessage: string) {
  const wordSchema = z.literal(DELETION_CONFIRMATION, mismatchMessage);
  return z.object({ confirmation: z.string().trim().toUpperCase().pipe(wordSchema) });
}

export function useDeletionForm() {
  const { t } = useTranslation("dataRights");
  const { backend } = useSession();
  const accountController = useAccountController();
  const word = DELETION_CONFIRMATION;
  const form = useSchemaForm(createFormSchema(t("delete.confirmationMismatch", { word })), {
    confirmation: "",
  });

  const [deleteAccount, isDeleting] = useFormSubmit(form, async (request) => {
    await backend.callApi("deleteAccount", request);
    await accountController.signOut("deleted");
  });

  return { form, deleteAccount, isDeleting };
}
