import type { TaskDraft } from "@quadmate/common/tasks/taskDraft";
import { resolveSubjectIcon } from "@quadmate/common/timetable/subjectAppearance";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/inputs/SelectField";
import { useRecord } from "../../hooks/useRecords";
import { useTimetable } from "../../hooks/useTimetable";
import { useDialogs } from "../../providers/DialogProvider";

/** Renders nothing until the timetable has a subject to choose. */
export function SubjectField({ control }: { control: Control<TaskDraft> }) {
  const { t } = useTranslation("tasks");
  const { showMenu } = useDialogs();
  const { subjects } = useTimetable();
  const { field } = useController({ control, name: "subjectId" });
  const selectedSubject = useRecord("subjects", field.value);
  if (subjects.length === 0 && !selectedSubject) return null;

  function showSubjectMenu() {
    showMenu({
      title: t("form.subject"),
      items: [
        ...subjects.map((subject) => ({
          label: subject.name,
          icon: resolveSubjectIcon(subject.iconName),
          isSelected: subject.id === field.value,
          onPress: () => field.onChange(subject.id),
        })),
        {
          label: t("form.noSubject"),
          icon: "minus-circle-outline",
          isSelected: !selectedSubject,
          onPress: () => field.onChange(null),
        },
      ],
    });
  }

  return (
    <SelectField
      label={t("form.subject")}
      placeholder={t("form.noSubject")}
      valueLabel={selectedSubject?.name ?? null}
      onPress={showSubjectMenu}
    />
  );
}
