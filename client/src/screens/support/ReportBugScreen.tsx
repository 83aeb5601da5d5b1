import { bugReportSchema } from "@quadmate/common/support/bugReport";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { showToast } from "../../components/feedback/showToast";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { SwitchRow } from "../../components/lists/SelectionRows";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { LocalImage } from "../../interfaces/MediaServices";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { enqueueBugReport } from "../../services/support/bugReports";
import { ScreenshotField } from "./ScreenshotField";
import { UnsentBugReports } from "./UnsentBugReports";
import { useCrashRecords } from "./useCrashRecords";

const formSchema = bugReportSchema.pick({ text: true }).extend({
  screenshot: z.custom<LocalImage | null>(),
  includesCrashes: z.boolean(),
});

export function ReportBugScreen({ navigation }: ScreenProps<"ReportBug">) {
  const { t } = useTranslation("settings");
  const session = useSession();
  const { appVersion, systemVersion } = session.services;
  const isConnected = useIsConnected();
  const canUpload = !useIsSuspended();
  const { crashRecords = [] } = useCrashRecords();
  const form = useSchemaForm(formSchema, { text: "", screenshot: null, includesCrashes: false });
  const { text, screenshot, includesCrashes } = form.watch();
  const leaveForm = useDiscardGuard(text.trim() !== "" || screenshot !== null);

  const [attachScreenshot, isAttaching] = useAsyncAction(
    async (loadImage: () => Promise<LocalImage | null>) => {
      form.setValue("screenshot", await loadImage());
    },
  );
  const [submitReport, isSubmitting] = useAsyncAction(
    form.handleSubmit(async (values) => {
      await enqueueBugReport(session, {
        text: values.text,
        screenshot: canUpload ? values.screenshot : null,
        crashRecords: values.includesCrashes ? crashRecords : [],
      });
      const message = t(isConnected ? "bugReport.thanks" : "bugReport.thanksOffline");
      showToast({ message, icon: "check-circle-outline" });
      leaveForm();
    }),
  );

  return (
    <Screen
      isModal
      title={t("bugReport.title")}
      footer={
        <Button
          label={t("bugReport.submit")}
          isLoading={isSubmitting}
          isDisabled={isAttaching}
          onPress={submitReport}
        />
      }
    >
      <StatusBanner offlineMessage={t("bugReport.offline")} />
      <ScrollContent>
        {/* Hidden while the screen closes, so that the new report does not push the form down. */}
        {!isSubmitting && !form.formState.isSubmitSuccessful && <UnsentBugReports />}
        <TextField
          control={form.control}
          name="text"
          multiline
          label={t("bugReport.label")}
          placeholder={t("bugReport.placeholder")}
        />
        {canUpload && (
          <ScreenshotField
            screenshot={screenshot}
            onPick={attachScreenshot}
            onRemove={() => form.setValue("screenshot", null)}
          />
        )}
        {crashRecords.length > 0 && (
          <ListCard>
            <SwitchRow
              title={t("bugReport.includeCrashes", { count: crashRecords.length })}
              subtitle={t("bugReport.crashesHint")}
              isChecked={includesCrashes}
              onChange={(isChecked) => form.setValue("includesCrashes", isChecked)}
            />
            <ListRow
              title={t("bugReport.viewCrashes")}
              onPress={() => navigation.navigate("CrashRecords")}
            />
          </ListCard>
        )}
        <Text variant="small" color="text-muted" className="px-1.5">
          {t("bugReport.disclosure", { appVersion, systemVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
