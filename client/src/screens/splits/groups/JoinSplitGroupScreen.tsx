import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../../components/buttons/Button";
import { StatusBanner } from "../../../components/feedback/StatusBanner";
import { ShortCodeField, shortCodeFieldSchema } from "../../../components/inputs/ShortCodeField";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useServices } from "../../../providers/ServicesProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { getErrorMessage } from "../../../translations/getErrorMessage";
import { ScannerCard } from "../../imports/ScannerCard";
import { InvitePreview, type FoundInvite } from "./InvitePreview";

const codeFormSchema = z.object({ code: shortCodeFieldSchema });

export function JoinSplitGroupScreen({ navigation }: ScreenProps<"JoinSplitGroup">) {
  const { t } = useTranslation("splits");
  const { backend } = useServices();
  const form = useSchemaForm(codeFormSchema, { code: "" });
  const [invite, setInvite] = useState<FoundInvite | null>(null);
  const [isScanning, setIsScanning] = useState(false);

  const findGroup = form.handleSubmit(async ({ code }) => {
    try {
      setInvite({ ...(await backend.callApi("previewSplitInvite", { code })), code });
    } catch (error) {
      form.setError("code", { message: getErrorMessage(error) });
    }
  });

  function handleScan(text: string) {
    setIsScanning(false);
    form.setValue("code", text);
    void findGroup();
  }

  if (isScanning) {
    return (
      <Screen
        title={t("join.title")}
        footer={
          <Button variant="secondary" label={t("join.type")} onPress={() => setIsScanning(false)} />
        }
      >
        <ScannerCard onScan={handleScan} />
      </Screen>
    );
  }
  if (invite) {
    return (
      <InvitePreview
        invite={invite}
        onBack={() => setInvite(null)}
        onJoined={(groupId) => navigation.replace("SplitGroup", { groupId })}
      />
    );
  }
  return (
    <Screen
      title={t("join.title")}
      footer={
        <Button
          label={t("join.find")}
          isLoading={form.formState.isSubmitting}
          onPress={findGroup}
        />
      }
    >
      <StatusBanner offlineMessage={t("needsConnection")} />
      <ScrollContent>
        <ShortCodeField
          control={form.control}
          name="code"
          label={t("join.code")}
          hint={t("join.codeHint")}
          onSubmitEditing={findGroup}
        />
        <Button
          variant="secondary"
          icon="qrcode-scan"
          label={t("join.scan")}
          onPress={() => setIsScanning(true)}
        />
      </ScrollContent>
    </Screen>
  );
}
