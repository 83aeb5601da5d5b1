import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import { removeGrade, saveGrade } from "@quadmate/common/grades/editGrades";
import { GRADE_SCALE_SETTING } from "@quadmate/common/grades/gradeSettings";
import { groupGradesByTerm } from "@quadmate/common/grades/gradeTerms";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast, showUndoToast } from "../../components/feedback/showToast";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRecords } from "../../hooks/useRecords";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSetting } from "../../hooks/useSetting";
import { useSession } from "../../providers/SessionProvider";
import type { RouteParams } from "../../routes/routeParams";
import {
  createGradeFormSchema,
  type GradeFormInput,
  type GradeFormOutput,
} from "./gradeFormSchemas";

function createEmptyInput(term: string): GradeFormInput {
  return { name: "", term, credits: "", result: "graded", gradePoint: "", replacedGradeId: null };
}

function toFormInput({
  name,
  term,
  credits,
  gradePoint,
  replacedGradeId,
}: CourseGrade): GradeFormInput {
  const fields = { name, term, replacedGradeId, credits: String(credits) };
  return typeof gradePoint === "number"
    ? { ...fields, result: "graded", gradePoint: String(gradePoint) }
    : { ...fields, result: gradePoint, gradePoint: "" };
}

export function useGradeForm(params: RouteParams["GradeForm"]) {
  const { t } = useTranslation("grades");
  const { records, services } = useSession();
  const grades = useRecords("courseGrades");
  const [scaleMax] = useSetting(GRADE_SCALE_SETTING);
  const [savedGrade] = useState(() => grades.find(({ id }) => id === params?.gradeId));
  // Generated ahead of saving, so that a double tap on Save writes one grade.
  const [gradeId, setGradeId] = useState(() => savedGrade?.id ?? services.generateId());
  const termNames = useMemo(
    () =>
      groupGradesByTerm(grades)
        .map(({ name }) => name)
        .reverse(),
    [grades],
  );

  const defaultTerm = params?.term ?? termNames[0] ?? t("form.defaultTerm");
  const form = useSchemaForm(
    createGradeFormSchema(scaleMax),
    savedGrade ? toFormInput(savedGrade) : createEmptyInput(defaultTerm),
  );
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const { clearErrors } = form;
  // An error about the previous scale no longer applies.
  useEffect(() => clearErrors("gradePoint"), [clearErrors, scaleMax]);

  function saveValues(values: GradeFormOutput) {
    const { name, term, credits, replacedGradeId } = values;
    const gradePoint = values.result === "graded" ? values.gradePoint : values.result;
    const grade = { id: gradeId, name, term, credits, gradePoint, replacedGradeId };
    records.applyChanges(saveGrade(grades, grade));
  }

  const saveAndLeave = form.handleSubmit((values) => {
    saveValues(values);
    leaveForm();
  });

  const saveAndReset = form.handleSubmit((values) => {
    saveValues(values);
    showToast({ message: t("saved", { name: values.name }), icon: "check" }, "top");
    setGradeId(services.generateId());
    form.setFocus("name");
    form.reset(createEmptyInput(values.term));
  });

  function deleteGrade(grade: CourseGrade) {
    const undo = records.applyChanges(removeGrade(grades, grade));
    showUndoToast(t("deleted", { name: grade.name }), undo);
    leaveForm();
  }

  return {
    form,
    gradeId,
    savedGrade,
    scaleMax,
    termNames,
    saveAndLeave,
    saveAndReset,
    deleteGrade,
  };
}
