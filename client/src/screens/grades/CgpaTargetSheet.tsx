import { sumGradedCredits, type CgpaTarget } from "@quadmate/common/grades/calculateGpa";
import type { GradeSummary } from "@quadmate/common/grades/summarizeGrades";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { TextField } from "../../components/inputs/TextField";
import { FormSheet } from "../../components/sheets/FormSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { createTargetFormSchema } from "./gradeFormSchemas";
import { useCgpaTarget } from "./useCgpaTarget";
import { useGradeFormatter } from "./useGradeFormatter";

interface CgpaTargetSheetProps {
  summary: GradeSummary;
  onClose: () => void;
}

export function CgpaTargetSheet({ summary, onClose }: CgpaTargetSheetProps) {
  const { t } = useTranslation(["grades", "common"]);
  const { formatGpa, formatCredits } = useGradeFormatter();
  const { target, scaleMax, saveTarget, describeTarget } = useCgpaTarget(summary);
  const latestTerm = summary.terms.findLast((term) => term.gpa !== null);
  const defaultCredits = latestTerm && sumGradedCredits(latestTerm.grades);
  const schema = createTargetFormSchema(scaleMax);
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    targetCgpa: String(target?.targetCgpa ?? ""),
    upcomingCredits: String(target?.upcomingCredits ?? defaultCredits ?? ""),
  });
  const draftTarget = schema.safeParse(useWatch({ control })).data;

  function saveAndClose(nextTarget: CgpaTarget | null) {
    saveTarget(nextTarget);
    onClose();
  }

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={t("target.question")}
      message={t("target.current", {
        cgpa: formatGpa(summary.cgpa),
        credits: formatCredits(summary.gradedCredits),
      })}
      footer={
        <>
          {" "}
          <Button label={t("common:actions.save")} onPress={handleSubmit(saveAndClose)} />
          {target && (
            <Button variant="link" label={t("target.remove")} onPress={() => saveAndClose(null)} />
          )}
        </>
      }
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="targetCgpa"
          label={t("target.title")}
          inputMode="decimal"
          className="flex-1"
        />
        <TextField
          control={control}
          name="upcomingCredits"
          label={t("target.upcomingCredits")}
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      {draftTarget && <Banner icon="bullseye-arrow" {...describeTarget(draftTarget)} />}
    </FormSheet>
  );
}
