import { groupGradesByTerm } from "@quadmate/common/grades/gradeTerms";
import { listReplaceableGrades } from "@quadmate/common/grades/retakes";
import { isSameName } from "@quadmate/common/text/normalizeName";
import { useMemo } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { SelectField } from "../../components/inputs/SelectField";
import { joinDetails } from "../../components/text/joinDetails";
import { useRecords } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import type { GradeFormInput, GradeFormOutput } from "./gradeFormSchemas";

interface RetakeFieldProps {
  control: Control<GradeFormInput, unknown, GradeFormOutput>;
  gradeId: string;
}

/** Picks the attempt that this grade replaces, and suggests one with the same course name. */
export function RetakeField({ control, gradeId }: RetakeFieldProps) {
  const { t } = useTranslation("grades");
  const { showMenu } = useDialogs();
  const grades = useRecords("courseGrades");
  const { field } = useController({ control, name: "replacedGradeId" });
  const courseName = useWatch({ control, name: "name" });
  const attempts = useMemo(
    () => groupGradesByTerm(listReplaceableGrades(grades, gradeId)).flatMap((term) => term.grades),
    [gradeId, grades],
  );
  const replacedGrade = grades.find(({ id }) => id === field.value);
  const isNewGrade = !grades.some(({ id }) => id === gradeId);
  const suggestedGrade = attempts.find(({ name }) => isSameName(name, courseName));
  if (attempts.length === 0 && !replacedGrade) return null;

  function showAttemptMenu() {
    showMenu({
      title: t("form.retake"),
      message: t("form.retakeMessage"),
      items: [
        {
          label: t("form.notRetake"),
          isSelected: !replacedGrade,
          onPress: () => field.onChange(null),
        },
        ...attempts.map((attempt) => ({
          label: attempt.name,
          description: attempt.term,
          isSelected: attempt.id === field.value,
          onPress: () => field.onChange(attempt.id),
        })),
      ],
    });
  }

  return (
    <>
      <SelectField
        label={t("form.retake")}
        placeholder={t("form.notRetake")}
        valueLabel={replacedGrade ? joinDetails(replacedGrade.name, replacedGrade.term) : null}
        hint={replacedGrade && t("form.retakeMessage")}
        onPress={showAttemptMenu}
      />
      {isNewGrade && !replacedGrade && suggestedGrade && (
        <Banner
          tone="accent"
          icon="repeat"
          message={t("form.retakeSuggestion", { term: suggestedGrade.term })}
          action={{
            label: t("form.replaceAttempt"),
            onPress: () => field.onChange(suggestedGrade.id),
          }}
        />
      )}
    </>
  );
}
