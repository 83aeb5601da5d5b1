import { MAX_REPORT_NOTE_LENGTH, reportReasonSchema } from "@quadmate/common/moderation/report";
import { createLengthCheck } from "@quadmate/common/validation/fieldSchemas";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { showToast } from "../../components/feedback/showToast";
import { Field } from "../../components/inputs/Field";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow, SwitchRow } from "../../components/lists/SelectionRows";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsConnected } from "../../hooks/useIsConnected";
import { useProfile } from "../../hooks/useProfiles";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { enqueueBlockChange } from "../../services/people/blocks";
import { enqueueReport } from "../../services/people/reports";
import { i18n } from "../../translations/i18n";

const formSchema = z.object({
  reason: z.enum(reportReasonSchema.options, {
    error: () => i18n.t("people:report.reasonRequired"),
  }),
  note: z.string().trim().check(createLengthCheck(MAX_REPORT_NOTE_LENGTH)),
  blocksAuthor: z.boolean(),
});

export function ReportScreen({ route }: ScreenProps<"Report">) {
  const { target, authorId } = route.params;
  const { t } = useTranslation("people");
  const session = useSession();
  const isConnected = useIsConnected();
  const author = useProfile(authorId);
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    note: "",
    blocksAuthor: false,
  });
  const reasonController = useController({ control, name: "reason" });
  const blockField = useController({ control, name: "blocksAuthor" }).field;
  const leaveForm = useDiscardGuard(formState.dirtyFields.note === true);

  const submitReport = handleSubmit(({ reason, note, blocksAuthor }) => {
    enqueueReport(session, { target, reason, note: note || null });
    if (blocksAuthor) {
      enqueueBlockChange(session, {
        userId: authorId,
        displayName: author.displayName,
        isBlocked: true,
      });
    }
    showToast({ message: t(isConnected ? "report.sent" : "report.queued"), icon: "flag-outline" });
    leaveForm();
  });

  return (
    <Screen
      isModal
      title={t(`report.titles.${target.type}`)}
      footer={
        <Button
          label={t("report.submit")}
          isDisabled={formState.isSubmitSuccessful}
          onPress={submitReport}
        />
      }
    >
      <ScrollContent>
        <Field label={t("report.question")} error={reasonController.fieldState.error?.message}>
          <ListCard>
            {reportReasonSchema.options.map((reason) => (
              <CheckRow
                key={reason}
                role="radio"
                title={t(`report.reasons.${reason}`)}
                subtitle={t(`report.reasonHints.${reason}`)}
                isChecked={reason === reasonController.field.value}
                onChange={() => reasonController.field.onChange(reason)}
              />
            ))}
          </ListCard>
        </Field>
        <TextField
          multiline
          control={control}
          name="note"
          label={t("report.note")}
          placeholder={t("report.notePlaceholder")}
        />
        {author.status === "available" && (
          <ListCard>
            <SwitchRow
              title={t("report.alsoBlock", { name: author.displayName })}
              isChecked={blockField.value}
              onChange={blockField.onChange}
            />
          </ListCard>
        )}
        <Banner
          tone="accent"
          icon="shield-lock-outline"
          message={t(`report.privacy.${target.type}`)}
        />
      </ScrollContent>
    </Screen>
  );
}
