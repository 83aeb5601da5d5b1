import { activateTerm } from "@quadmate/common/terms/activateTerm";
import { createEdit, EMPTY_SCHEDULE } from "@quadmate/common/timetable/schedule";
import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { IconButton } from "../../components/buttons/IconButton";
import { MissingRecordScreen } from "../../components/feedback/MissingRecordScreen";
import { showUndoToast } from "../../components/feedback/showToast";
import { Screen } from "../../components/layout/Screen";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useRecord, useRecordGroup, useRecords } from "../../hooks/useRecords";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { WeekBrowser } from "../timetable/grid/WeekBrowser";

export function PastTermScreen({ route, navigation }: ScreenProps<"PastTerm">) {
  const { t } = useTranslation("timetable");
  const { records } = useSession();
  const { showMenu } = useDialogs();
  const { readSchedule, commitEdit } = useScheduleEditor();
  const { termId } = route.params;
  const pastTerm = useRecord("terms", termId);
  const subjects = useRecordGroup("subjects", termId);
  const allSlots = useRecords("classSlots");
  const slots = useMemo(
    () => allSlots.filter((slot) => subjects.some(({ id }) => id === slot.subjectId)),
    [allSlots, subjects],
  );

  function restoreTerm(term: Term) {
    const undo = records.applyChanges(activateTerm(records.listRecords("terms"), term));
    showUndoToast(t("terms.restored", { name: term.name }), undo);
    navigation.goBack();
  }

  const [deleteTerm] = useAsyncAction(async (term: Term) => {
    const edit = createEdit(readSchedule(subjects), EMPTY_SCHEDULE, {
      terms: { removeIds: [term.id] },
      subjects: { removeIds: subjects.map(({ id }) => id) },
    });
    const isDeleted = await commitEdit(edit, t("terms.deleted", { name: term.name }), {
      title: t("clearMarks.deleteTitle", { name: term.name }),
      confirmLabel: t("terms.delete"),
    });
    if (isDeleted) navigation.goBack();
  });

  function showOptions(term: Term) {
    showMenu({
      title: term.name,
      items: [
        {
          icon: "archive-arrow-up-outline",
          label: t("terms.restore"),
          description: t("terms.restoreDescription"),
          onPress: () => restoreTerm(term),
        },
        {
          icon: "trash-can-outline",
          label: t("terms.delete"),
          description: t("terms.deleteDescription"),
          isDestructive: true,
          onPress: () => deleteTerm(term),
        },
      ],
    });
  }

  if (!pastTerm) {
    return (
      <MissingRecordScreen
        icon="archive-remove-outline"
        title={t("terms.missingTitle")}
        message={t("terms.missingMessage")}
      />
    );
  }

  return (
    <Screen
      title={pastTerm.name}
      actions={
        <IconButton
          icon="dots-vertical"
          label={t("terms.options")}
          onPress={() => showOptions(pastTerm)}
        />
      }
    >
      <WeekBrowser term={pastTerm} slots={slots} />
      <FloatingButton
        icon="percent-circle-outline"
        label={t("terms.viewAttendance")}
        onPress={() => navigation.navigate("TermAttendance", { termId })}
      />
    </Screen>
  );
}
