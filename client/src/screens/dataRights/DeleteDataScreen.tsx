import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import type { ScreenProps } from "../../routes/routeParams";
import { useAccountEmail } from "../account/useAccountEmail";
import { DeletionForm } from "./DeletionForm";
import { DeletionScope } from "./DeletionScope";
import { DeletionWarnings } from "./DeletionWarnings";
import { SummaryCard } from "./SummaryCard";

export function DeleteDataScreen({ navigation }: ScreenProps<"DeleteData">) {
  const { t } = useTranslation("dataRights");
  const email = useAccountEmail();

  return (
    <Screen title={t("delete.title")} footer={<DeletionForm />}>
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
      </ScrollContent>
    </Screen>
  );
}
