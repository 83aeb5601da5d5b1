import { sumInitialCounts, type InitialCounts } from "@quadmate/common/attendance/initialCounts";
import { normalizeNumerals } from "@quadmate/common/text/normalizeNumerals";
import { MAX_INITIAL_COUNT } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/inputs/TextField";
import { FormSheet } from "../../components/sheets/FormSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { i18n } from "../../translations/i18n";

/** An empty field counts as 0. */
const countSchema = z
  .string()
  .overwrite(normalizeNumerals)
  .trim()
  .refine((text) => /^\d*$/.test(text) && Number(text) <= MAX_INITIAL_COUNT, {
    error: () => i18n.t("attendance:initialCounts.notWholeNumber", { limit: MAX_INITIAL_COUNT }),
  })
  .transform(Number);

const formSchema = z
  .object({ attendedCount: countSchema, totalCount: countSchema })
  .refine(({ attendedCount, totalCount }) => attendedCount <= totalCount, {
    path: ["attendedCount"],
    error: () => i18n.t("attendance:initialCounts.exceedsTotal"),
  });

interface InitialCountsSheetProps {
  counts: InitialCounts;
  onSave: (counts: InitialCounts) => void;
  onClose: () => void;
}

export function InitialCountsSheet({ counts, onSave, onClose }: InitialCountsSheetProps) {
  const { t } = useTranslation(["attendance", "common"]);
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    attendedCount: String(counts.initialAttendedCount),
    totalCount: String(sumInitialCounts(counts)),
  });
  const fieldProps = {
    control,
    inputMode: "numeric",
    selectTextOnFocus: true,
    className: "flex-1",
  } as const;

  const saveCounts = handleSubmit(({ attendedCount, totalCount }) => {
    onSave({
      initialAttendedCount: attendedCount,
      initialSkippedCount: totalCount - attendedCount,
    });
    onClose();
  });

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t("initialCounts.title")}
      message={t("initialCounts.message")}
      onClose={onClose}
      footer={
        <Button
          label={t("common:actions.save")}
          onPress={formState.isDirty ? saveCounts : onClose}
        />
      }
    >
      <View className="flex-row gap-3">
        <TextField {...fieldProps} name="attendedCount" label={t("initialCounts.attended")} />
        <TextField {...fieldProps} name="totalCount" label={t("initialCounts.total")} />
      </View>
    </FormSheet>
  );
}
