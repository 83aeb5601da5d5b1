import { DELETION_CONFIRMATION } from "@quadmate/common/dataRights/dataRightsOperations";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { FieldError } from "../../components/inputs/Field";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SummaryCard } from "../../components/layout/SummaryCard";
import { useIsConnected } from "../../hooks/useIsConnected";
import type { ScreenProps } from "../../routes/routeParams";
import { useAccountEmail } from "../account/useAccountEmail";
import { DeletionScope } from "./DeletionScope";
import { DeletionWarnings } from "./DeletionWarnings";
import { useDeletionForm } from "./useDeletionForm";

export function DeleteDataScreen({ navigation }: ScreenProps<"DeleteData">) {
  const { t } = useTranslation("dataRights");
  const email = useAccountEmail();
  const isConnected = useIsConnected();
  const { form, deleteAccount, isDeleting } = useDeletionForm();

  return (
    <Screen
      title={t("delete.title")}
      footer={
        <>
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
      }
    >
      <StatusBanner offlineMessage={t("delete.offline")} />
      <ScrollContent>
        <SummaryCard title={t("delete.heading")} message={t("delete.message", { email })}>
          <Button
            variant="hero"
            isCompact
            icon="tray-arrow-down"
            label={t("delete.exportFirst")}
            onPress={() => navigation.navigate("ExportData")}
          />
        </SummaryCard>
        <DeletionWarnings />
        <DeletionScope />
        {/* Not in the footer, so that a small phone shows the consequences first. */}
        <TextField
          control={form.control}
          name="confirmation"
          label={t("delete.confirmationLabel", { word: DELETION_CONFIRMATION })}
          hint={t("delete.note")}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
        />
      </ScrollContent>
    </Screen>
  );
}
