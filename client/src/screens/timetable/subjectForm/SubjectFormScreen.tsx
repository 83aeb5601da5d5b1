import { findSubjectByName } from "@quadmate/common/timetable/entrySuggestions";
import { createEdit, EMPTY_SCHEDULE } from "@quadmate/common/timetable/schedule";
import { suggestSubjectIcon } from "@quadmate/common/timetable/subjectAppearance";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { DeleteButton } from "../../../components/buttons/DeleteButton";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useRecordGroup } from "../../../hooks/useRecords";
import { useScheduleEditor } from "../../../hooks/useScheduleEditor";
import { useSession } from "../../../providers/SessionProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { SubjectCodeFields } from "./SubjectCodeFields";
import { SubjectNameField } from "./SubjectNameField";
import { SubjectTimesField } from "./SubjectTimesField";
import { TermAndTargetCard } from "./TermAndTargetCard";
import { useSubjectForm } from "./useSubjectForm";

export function SubjectFormScreen({ route, navigation }: ScreenProps<"SubjectForm">) {
  const { t } = useTranslation(["timetable", "common"]);
  const { records } = useSession();
  const { readSchedule, commitEdit } = useScheduleEditor();
  const { subjectId, cell } = route.params ?? {};
  // Read once, so that the form keeps its mode while it closes after a deletion.
  const [editedSubject] = useState(() =>
    subjectId ? records.getRecord("subjects", subjectId) : undefined,
  );
  const { form, term, startDateDialog, leaveForm, saveAndClose, saveAndAddNext } = useSubjectForm(
    editedSubject,
    cell,
  );

  const [name, colorIndex, iconName] = useWatch({
    control: form.control,
    name: ["name", "colorIndex", "iconName"],
  });
  const termSubjects = useRecordGroup("subjects", term.id);
  const selectableSubjects = editedSubject ? [] : termSubjects;
  const namedSubject = findSubjectByName(selectableSubjects, name);
  const appearance = namedSubject ?? { colorIndex, iconName: iconName ?? suggestSubjectIcon(name) };

  const [deleteSubject] = useAsyncAction(async (subject: Subject) => {
    const edit = createEdit(readSchedule([subject]), EMPTY_SCHEDULE, {
      subjects: { removeIds: [subject.id] },
    });
    const isDeleted = await commitEdit(edit, t("subjectForm.deleted", { name: subject.name }), {
      title: t("clearMarks.deleteTitle", { name: subject.name }),
      confirmLabel: t("common:actions.delete"),
    });
    if (isDeleted) leaveForm(() => navigation.popToTop());
  });

  return (
    <Screen
      isModal
      title={t(editedSubject ? "subjectForm.editTitle" : "subjectForm.addTitle")}
      actions={
        editedSubject && (
          <DeleteButton
            label={t("subjectForm.delete")}
            onPress={() => deleteSubject(editedSubject)}
          />
        )
      }
      footer={
        <View className="flex-row gap-2">
          {!editedSubject && (
            <Button
              variant="secondary"
              className="min-w-[48%] shrink"
              label={t("subjectForm.saveAndAddNext")}
              onPress={saveAndAddNext}
            />
          )}
          <Button className="grow" label={t("common:actions.save")} onPress={saveAndClose} />
        </View>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>
          <SubjectNameField
            subjects={selectableSubjects}
            namedSubject={namedSubject}
            appearance={appearance}
          />
          {!namedSubject && <SubjectCodeFields />}
          <SubjectTimesField term={term} colorIndex={appearance.colorIndex} />
          <TermAndTargetCard term={term} showsTarget={!namedSubject} />
        </FormProvider>
      </ScrollContent>
      {startDateDialog}
    </Screen>
  );
}
